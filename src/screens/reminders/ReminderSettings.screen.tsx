import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { SwitchRow } from '@/components/list/SwitchRow';
import { useToasts } from '@/components/overlays/ToastProvider';
import { usePickers } from '@/components/overlays/usePickers';
import { SLOT_ICONS } from '@/components/slotIcons';
import type { Preferences } from '@/domain/preferences/preferences';
import { SLOTS, type Slot } from '@/domain/schedule/slot';
import { Page } from '@/layouts/Page.layout';
import { formatCount, SLOT_LABELS } from '@/lib/formatText';
import { useFormatter, usePreferences } from '@/store/hooks';
import { useUpdatePreferencesMutation } from '@/store/preferences.api';

import { ReminderNotice } from './components/ReminderNotice';
import { ReminderStatusCard } from './components/ReminderStatusCard';

const FOLLOW_UP_MINUTES = [null, 15, 30, 60, 120];
const SNOOZE_MINUTES = [5, 10, 15, 30, 60];

function formatMinutes(minutes: number): string {
  return minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute');
}

function formatFollowUp(minutes: number | null): string {
  return minutes === null ? 'Off' : `After ${formatMinutes(minutes)}`;
}

export function ReminderSettingsScreen() {
  const {
    areRemindersEnabled,
    showsNamesInNotifications,
    slotTimes,
    followUpMinutes,
    snoozeMinutes,
  } = usePreferences();
  const formatter = useFormatter();
  const { pickTime, pickOption } = usePickers();
  const { showError } = useToasts();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const saveChanges = (changes: Partial<Preferences>) =>
    updatePreferences(changes).unwrap().catch(showError);

  async function editSlotTime(slot: Slot) {
    const time = await pickTime({ title: `${SLOT_LABELS[slot]} time`, value: slotTimes[slot] });
    if (time) await saveChanges({ slotTimes: { ...slotTimes, [slot]: time } });
  }

  async function editFollowUp() {
    const options = FOLLOW_UP_MINUTES.map((value) => ({ value, label: formatFollowUp(value) }));
    const minutes = await pickOption({ title: 'Follow-up', options, value: followUpMinutes });
    if (minutes !== undefined) await saveChanges({ followUpMinutes: minutes });
  }

  async function editSnooze() {
    const options = SNOOZE_MINUTES.map((value) => ({ value, label: formatMinutes(value) }));
    const minutes = await pickOption({ title: 'Snooze length', options, value: snoozeMinutes });
    if (minutes !== undefined) await saveChanges({ snoozeMinutes: minutes });
  }

  return (
    <Page title="Reminders">
      <ReminderNotice />
      <ListSection>
        <SwitchRow
          title="Remind me on this phone"
          description="Doses and stock alerts"
          isOn={areRemindersEnabled}
          onChange={(isOn) => saveChanges({ areRemindersEnabled: isOn })}
        />
      </ListSection>
      <ListSection title="Times" footer="A schedule with its own exact time keeps it.">
        {SLOTS.map((slot) => (
          <ListRow
            key={slot}
            icon={SLOT_ICONS[slot]}
            title={SLOT_LABELS[slot]}
            value={formatter.formatTime(slotTimes[slot])}
            onPress={() => editSlotTime(slot)}
          />
        ))}
      </ListSection>
      {areRemindersEnabled && (
        <>
          <ListSection title="Notifications">
            <SwitchRow
              title="Show names and amounts"
              description={
                showsNamesInNotifications
                  ? 'Anyone who sees your lock screen may read them'
                  : 'Reminders say only “Time for your night dose”'
              }
              isOn={showsNamesInNotifications}
              onChange={(isOn) => saveChanges({ showsNamesInNotifications: isOn })}
            />
            <ListRow
              title="Follow-up"
              description="Once more, if not logged"
              value={formatFollowUp(followUpMinutes)}
              onPress={editFollowUp}
            />
            <ListRow
              title="Snooze length"
              value={formatMinutes(snoozeMinutes)}
              onPress={editSnooze}
            />
          </ListSection>
          <ReminderStatusCard />
        </>
      )}
    </Page>
  );
}
