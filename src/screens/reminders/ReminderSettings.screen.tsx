import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { PreferenceRow } from '@/components/list/PreferenceRow';
import { SwitchRow } from '@/components/list/SwitchRow';
import { usePickers } from '@/components/overlays/usePickers';
import { SLOT_ICONS } from '@/components/slotIcons';
import { useSavePreferences } from '@/components/useSavePreferences';
import { SLOTS, type Slot } from '@/domain/schedule/slot';
import { Page } from '@/layouts/Page.layout';
import { formatCount, SLOT_LABELS } from '@/lib/formatText';
import { useFormatter, usePreferences } from '@/store/hooks';

import { ReminderNotice } from './components/ReminderNotice';
import { ReminderStatusCard } from './components/ReminderStatusCard';

function formatMinutes(minutes: number): string {
  return minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute');
}

const FOLLOW_UP_OPTIONS = [
  { value: null, label: 'Off' },
  ...[15, 30, 60, 120].map((value) => ({ value, label: `After ${formatMinutes(value)}` })),
];
const SNOOZE_OPTIONS = [5, 10, 15, 30, 60].map((value) => ({ value, label: formatMinutes(value) }));

export function ReminderSettingsScreen() {
  const { areRemindersEnabled, showsNamesInNotifications, slotTimes } = usePreferences();
  const formatter = useFormatter();
  const { pickTime } = usePickers();
  const savePreferences = useSavePreferences();

  async function editSlotTime(slot: Slot) {
    const time = await pickTime({ title: `${SLOT_LABELS[slot]} time`, value: slotTimes[slot] });
    if (time) await savePreferences({ slotTimes: { ...slotTimes, [slot]: time } });
  }

  return (
    <Page title="Reminders">
      <ReminderNotice />
      <ListSection>
        <SwitchRow
          title="Remind me on this phone"
          description="Doses and stock alerts"
          isOn={areRemindersEnabled}
          onChange={(isOn) => savePreferences({ areRemindersEnabled: isOn })}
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
          <ListSection
            title="Notifications"
            footer="A follow-up reminds you once more if a dose is still not logged."
          >
            <SwitchRow
              title="Show names and amounts"
              description={
                showsNamesInNotifications
                  ? 'Anyone who sees your lock screen may read them'
                  : 'Hidden: “Time for your night dose”'
              }
              isOn={showsNamesInNotifications}
              onChange={(isOn) => savePreferences({ showsNamesInNotifications: isOn })}
            />
            <PreferenceRow name="followUpMinutes" title="Follow-up" options={FOLLOW_UP_OPTIONS} />
            <PreferenceRow name="snoozeMinutes" title="Snooze length" options={SNOOZE_OPTIONS} />
          </ListSection>
          <ReminderStatusCard />
        </>
      )}
    </Page>
  );
}
