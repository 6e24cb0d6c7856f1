import { screen } from '@testing-library/react-native';

import { logDose } from '@/services/dose.service';

import { navigateTo, pickValue, press, renderApp, typeText } from '../support/renderApp';
import { seedCompound, seedVersion } from '../support/scheduleBuilders';

async function addCompound() {
  await navigateTo('CompoundEditor');
  await typeText('Name', 'BPC-157');
  await typeText('Default dose', '1');
  await press('Save and set schedule');
}

const findDay = (name: string) => screen.findByRole('radio', { name });

it('acceptance check 3: 5 on, 2 off from Monday skips the weekend and returns on Monday', async () => {
  await renderApp({ isPaid: true, now: '2027-01-04T07:00:00' });
  await addCompound();
  await press('On / off', 'radio');
  await typeText('Days on', '5');
  await typeText('Days off', '2');
  await press('Save schedule');
  await press('History', 'tab');

  expect(await findDay('Friday 8 January, 1 planned')).toBeOnTheScreen();
  expect(await findDay('Saturday 9 January, no doses')).toBeOnTheScreen();
  expect(await findDay('Sunday 10 January, no doses')).toBeOnTheScreen();
  expect(await findDay('Monday 11 January, 1 planned')).toBeOnTheScreen();
});

it('acceptance check 4: a single run of 20 days from the 1st has no dose on the 21st', async () => {
  await renderApp({ isPaid: true, now: '2027-01-25T07:00:00' });
  await addCompound();
  await press('Single run', 'radio');
  await typeText('Length in days', '20');
  await press(/^Starts/);
  await pickValue('2027-02-01');
  await press('Save schedule');
  await press('History', 'tab');
  await press('Next month');

  expect(await findDay('Monday 1 February, 1 planned')).toBeOnTheScreen();
  expect(await findDay('Saturday 20 February, 1 planned')).toBeOnTheScreen();
  expect(await findDay('Sunday 21 February, no doses')).toBeOnTheScreen();
});

it('acceptance check 7: old logs still show 1 mg after the dose changes to 2 mg', async () => {
  await renderApp({
    now: '2027-01-05T07:00:00',
    seed(context) {
      const compoundId = seedCompound(context).id;
      seedVersion(context, compoundId, { doseMicros: 1_000_000 });
      logDose(context, {
        compoundId,
        expectedDose: { date: '2027-01-04', slot: 'morning' },
        takenAt: new Date('2027-01-04T08:00:00').toISOString(),
      });
    },
  });
  await navigateTo('Compounds');
  await press(/Semaglutide/);
  await press('Edit schedule');
  await typeText('Dose', '2');
  await press('Save schedule');
  await press('Show in History');

  expect(await screen.findByText(/^2 mg · .* · Planned$/)).toBeOnTheScreen();
  await press('Monday 4 January, 1 taken', 'radio');
  expect(await screen.findByText(/^1 mg · /)).toBeOnTheScreen();
});
