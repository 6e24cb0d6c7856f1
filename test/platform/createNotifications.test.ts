import { startActivityAsync } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationRequest } from '@/domain/reminders/notificationRequest';
import { createNotifications } from '@/platform/phone/createNotifications';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ canScheduleExactAlarms: () => false }),
}));
jest.mock('expo-application', () => ({ applicationId: 'app.vialnote' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
    .SchedulableTriggerInputTypes,
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const isAndroid = Platform.OS === 'android';

const DOSE = {
  compoundId: 'compound-1',
  date: '2027-03-29',
  slot: 'night',
  scheduleVersionId: 'version-1',
} as const;
const REQUEST: NotificationRequest = {
  id: 'dose-1',
  kind: 'dose',
  fireAt: '2027-03-29T18:00:00.000Z',
  trigger: 'wallClock',
  title: 'Time for your night dose',
  body: 'Open Vialnote to log it.',
  showsNames: false,
  doses: [DOSE],
};

async function getScheduledInput(overrides: Partial<NotificationRequest> = {}) {
  await createNotifications().schedule({ ...REQUEST, ...overrides });
  return library.scheduleNotificationAsync.mock.calls[0]?.[0];
}

beforeEach(() => jest.resetAllMocks());

describe('scheduling', () => {
  it('uses a zoneless calendar trigger on iOS and a date trigger on Android', async () => {
    setTimeZone('Europe/Stockholm');
    expect((await getScheduledInput())?.trigger).toEqual(
      isAndroid
        ? { type: 'date', date: new Date(REQUEST.fireAt), channelId: 'doses' }
        : { type: 'calendar', year: 2027, month: 3, day: 29, hour: 20, minute: 0 },
    );
  });

  it('uses a date trigger for a snooze', async () => {
    expect((await getScheduledInput({ trigger: 'instant' }))?.trigger).toMatchObject({
      type: 'date',
    });
  });

  it('makes a single dose time-sensitive, with Log, Skip and Snooze that open the app', async () => {
    expect(await getScheduledInput()).toMatchObject({
      identifier: 'dose-1',
      content: {
        title: REQUEST.title,
        body: REQUEST.body,
        sound: true,
        interruptionLevel: 'timeSensitive',
        categoryIdentifier: 'singleDose',
      },
    });
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith(
      'singleDose',
      ['Log', 'Skip', 'Snooze'].map((buttonTitle) => ({
        identifier: buttonTitle.toLowerCase(),
        buttonTitle,
        options: { opensAppToForeground: true },
      })),
    );
  });

  it('gives several doses only Snooze', async () => {
    const input = await getScheduledInput({ doses: [DOSE, { ...DOSE, compoundId: 'compound-2' }] });
    expect(input?.content.categoryIdentifier).toBe('multipleDoses');
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('multipleDoses', [
      expect.objectContaining({ identifier: 'snooze' }),
    ]);
  });

  it('sends a stock alert on its own channel, without actions or urgency', async () => {
    const input = await getScheduledInput({ kind: 'stock', trigger: 'instant', doses: [] });
    expect(input).toMatchObject({
      content: { interruptionLevel: 'active' },
      trigger: { channelId: 'stock' },
    });
    expect(input?.content).not.toHaveProperty('categoryIdentifier');
  });

  it('registers each category once for concurrent requests', async () => {
    const notifications = createNotifications();
    await Promise.all([notifications.schedule(REQUEST), notifications.schedule(REQUEST)]);
    expect(library.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
  });

  it('registers the categories again after a failure', async () => {
    const notifications = createNotifications();
    library.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('native call failed'));
    await expect(notifications.schedule(REQUEST)).rejects.toThrow('native call failed');
    await notifications.schedule(REQUEST);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('reads back its own requests and ignores others', async () => {
    const input = await getScheduledInput();
    const nativeRequests = JSON.parse(JSON.stringify([input, { content: {} }]));
    library.getAllScheduledNotificationsAsync.mockResolvedValue(nativeRequests);
    expect(await createNotifications().listPending()).toEqual([REQUEST]);
  });
});

describe('permissions', () => {
  it.each([
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('reports %s for %j', async (expectedPermission, response) => {
    library.getPermissionsAsync.mockResolvedValue(response as never);
    expect(await createNotifications().getPermission()).toBe(expectedPermission);
  });

  it('reports denied on Android while the dose channel is switched off', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'granted' } as never);
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: ExpoNotifications.AndroidImportance.NONE,
    } as never);
    expect(await createNotifications().getPermission()).toBe(isAndroid ? 'denied' : 'granted');
  });

  it('creates the Android channels before it prompts', async () => {
    let channelIds: string[] | undefined;
    library.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = library.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
      return { status: 'granted' } as never;
    });
    await createNotifications().requestPermission();
    expect(channelIds).toEqual(isAndroid ? ['doses', 'stock'] : []);
  });

  it('reads the exact-alarm permission on Android only', () => {
    expect(createNotifications().canScheduleExactAlarms()).toBe(!isAndroid);
  });

  it('opens the exact-alarm setting of this app', async () => {
    await createNotifications().openExactAlarmSettings();
    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.vialnote' },
    );
  });
});

describe('responses', () => {
  it.each([
    ['log', 'log'],
    ['expo.modules.notifications.actions.DEFAULT', 'open'],
  ])('delivers and clears the %s response that launched the app', (actionIdentifier, action) => {
    const notification = { request: { content: { data: REQUEST } } };
    library.getLastNotificationResponse.mockReturnValue({
      actionIdentifier,
      notification,
    } as never);
    const listener = jest.fn();
    createNotifications().addResponseListener(listener);
    expect(listener.mock.calls).toEqual([[{ action, request: REQUEST }]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('delivers a response once when it also arrives as an event', () => {
    const notification = {
      date: 1,
      request: { identifier: REQUEST.id, content: { data: REQUEST } },
    };
    const response = { actionIdentifier: 'log', notification } as never;
    library.getLastNotificationResponse.mockReturnValue(response);
    const listener = jest.fn();
    createNotifications().addResponseListener(listener);
    library.addNotificationResponseReceivedListener.mock.calls[0]?.[0](response);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
