import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePlus from 'lucide-react-native/icons/circle-plus';

import { ListSection } from '@/components/list/ListSection';
import { SLOT_ICONS } from '@/components/slotIcons';
import { getDoseKey } from '@/domain/dose/matchDoseLogs';
import { SLOTS } from '@/domain/schedule/slot';
import type { ListedDose, TodayOverview } from '@/domain/today/todayOverview';
import { SLOT_LABELS } from '@/lib/formatText';

import { LoggedDoseRow } from './LoggedDoseRow';
import { OpenDoseRow } from './OpenDoseRow';

interface DoseSectionProps {
  title: string;
  icon?: LucideIcon;
  doses: ListedDose[];
  now: Date;
}

export function DoseSection({ title, icon, doses, now }: DoseSectionProps) {
  if (doses.length === 0) return null;
  return (
    <ListSection title={title} icon={icon}>
      {doses.map((dose) =>
        dose.log ? (
          <LoggedDoseRow key={getDoseKey(dose)} log={dose.log} compound={dose.compound} now={now} />
        ) : (
          <OpenDoseRow key={getDoseKey(dose)} dose={dose} now={now} />
        ),
      )}
    </ListSection>
  );
}

/** The doses carried over from earlier days, today's by slot, and today's other logs. */
export function DaySections({ overview, now }: { overview: TodayOverview; now: Date }) {
  const { earlierDoses, todayDoses, otherLogs } = overview;
  return (
    <>
      <DoseSection title="Earlier" icon={CalendarClock} doses={earlierDoses} now={now} />
      {SLOTS.map((slot) => (
        <DoseSection
          key={slot}
          title={SLOT_LABELS[slot]}
          icon={SLOT_ICONS[slot]}
          doses={todayDoses.filter((dose) => dose.slot === slot)}
          now={now}
        />
      ))}
      {otherLogs.length > 0 && (
        <ListSection
          title={earlierDoses.length + todayDoses.length > 0 ? 'Also logged today' : 'Logged today'}
          icon={CirclePlus}
        >
          {otherLogs.map((log) => (
            <LoggedDoseRow key={log.id} log={log} compound={log.compound} now={now} />
          ))}
        </ListSection>
      )}
    </>
  );
}
