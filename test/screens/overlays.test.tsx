import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';

import { mockBackButton } from '../support/mockBackButton';
import { flushUpdates, navigateTo, press, renderApp, typeText } from '../support/renderApp';

const DISCARD_TITLE = 'Discard your changes?';

async function openNameSheet() {
  await renderApp();
  await navigateTo('SiteRotation');
  await press(/Add a site/);
}

/** The navigator turns the iOS back swipe into this action. */
async function swipeBack() {
  act(() => navigationRef.goBack());
  await flushUpdates();
}

describe('the back button', () => {
  it('closes an unchanged sheet and stays on the screen', async () => {
    const pressBackButton = mockBackButton();
    await openNameSheet();
    await pressBackButton();
    expect(screen.queryByLabelText('Name')).toBeNull();
    expect(navigationRef.getCurrentRoute()?.name).toBe('SiteRotation');
  });

  it('asks before it closes a changed sheet', async () => {
    const pressBackButton = mockBackButton();
    await openNameSheet();
    await typeText('Name', 'Left calf');
    await pressBackButton();
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  });
});

describe('the back swipe', () => {
  it('keeps the text of a changed sheet after Keep editing', async () => {
    await openNameSheet();
    await typeText('Name', 'Left calf');
    await swipeBack();
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Left calf');
  });

  it('leaves the screen after Discard', async () => {
    await openNameSheet();
    await typeText('Name', 'Left calf');
    await swipeBack();
    await press('Discard');
    expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
  });

  it('does not ask once the sheet is saved', async () => {
    await openNameSheet();
    await typeText('Name', 'Left calf');
    await press('Add site');
    await swipeBack();
    expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
  });
});

it('scrolls the focused field into view when the keyboard shrinks the sheet', async () => {
  await openNameSheet();
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 500, 358, 60));
  const field = screen.getByLabelText('Name');
  fireEvent(field, 'focus', { nativeEvent: { target: 1 } });
  fireEvent(field, 'layout', { nativeEvent: { layout: { height: 300 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 272, animated: false });
});

describe('a toast with Undo', () => {
  it.each([
    ['a sheet', () => press(/Add a site/)],
    ['the paywall', () => navigateTo('Paywall')],
  ])('is dismissed when %s opens', async (_overlayName, openOverlay) => {
    await openNameSheet();
    await typeText('Name', 'Left calf');
    await press('Add site');
    await press('Remove Left calf');
    await screen.findByRole('button', { name: 'Undo' });
    await openOverlay();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

it('opens the time picker on a date that follows the current UTC offset', async () => {
  const { context } = await renderApp();
  await navigateTo('ReminderSettings');
  await press(/^Morning/);
  const { value } = screen.UNSAFE_getByType(context.dateTimePicker.Picker).props;
  expect(value.getTime()).toBeGreaterThan(context.clock.getNow().getTime());
});
