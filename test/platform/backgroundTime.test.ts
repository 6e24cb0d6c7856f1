import { AppState, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import { createBackgroundTime } from '@/platform/phone/createBackgroundTime';

jest.mock('react-native-background-actions', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  return Object.assign(new EventEmitter(), { start: jest.fn(), stop: jest.fn() });
});

const actions = jest.mocked(BackgroundActions);

beforeEach(() => {
  jest.useFakeTimers();
  actions.start.mockReset().mockImplementation(async (task) => void task());
  actions.stop.mockReset();
});
afterEach(() => jest.useRealTimers());

describe('createBackgroundTime', () => {
  it('runs a short service until the last lease is released', async () => {
    const backgroundTime = createBackgroundTime();
    const [first, second] = [backgroundTime.acquire(), backgroundTime.acquire()];
    await jest.advanceTimersByTimeAsync(0);
    expect(actions.start.mock.lastCall?.[1].foregroundServiceType).toEqual(['shortService']);
    actions.stop.mockClear();

    first.release();
    await jest.advanceTimersByTimeAsync(0);
    expect(actions.stop).not.toHaveBeenCalled();
    second.release();
    await jest.advanceTimersByTimeAsync(0);
    expect(actions.stop).toHaveBeenCalledTimes(1);
  });

  it('starts new background time while an expired lease is still held', async () => {
    const backgroundTime = createBackgroundTime();
    const expiredLease = backgroundTime.acquire();
    actions.emit('expiration');
    const lease = backgroundTime.acquire();
    await jest.advanceTimersByTimeAsync(0);
    expect(actions.start).toHaveBeenCalledTimes(2);
    expiredLease.release();
    lease.release();
    await jest.advanceTimersByTimeAsync(0);
  });

  it.each([
    ['its task runs', () => void actions.start.mock.lastCall?.[0]()],
    ['the start times out', () => jest.advanceTimersByTime(10_000)],
  ])('does not stop the service until %s', async (_name, finishStart) => {
    actions.start.mockResolvedValue();
    createBackgroundTime().acquire().release();
    await jest.advanceTimersByTimeAsync(0);
    expect(actions.stop).not.toHaveBeenCalled();
    finishStart();
    await jest.advanceTimersByTimeAsync(0);
    expect(actions.stop).toHaveBeenCalledTimes(1);
  });

  it('starts again after the system refused a start', async () => {
    actions.start.mockRejectedValueOnce(new Error('Not allowed to start a service'));
    const backgroundTime = createBackgroundTime();
    backgroundTime.acquire().release();
    backgroundTime.acquire().release();
    await jest.advanceTimersByTimeAsync(0);
    expect(actions.start).toHaveBeenCalledTimes(2);
  });

  it('expires on the expiration event', () => {
    const lease = createBackgroundTime().acquire();
    expect(lease.hasExpired()).toBe(false);
    actions.emit('expiration');
    expect(lease.hasExpired()).toBe(true);
    lease.release();
  });

  it.each([
    ['background', Platform.OS === 'android'],
    ['active', false],
  ] as const)('after three minutes in state %s, hasExpired is %s', (state, expected) => {
    const lease = createBackgroundTime().acquire();
    AppState.currentState = state;
    jest.advanceTimersByTime(180_000);
    expect(lease.hasExpired()).toBe(expected);
    lease.release();
  });
});
