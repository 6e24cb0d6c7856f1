import { CompoundBadge } from '@/components/CompoundBadge';
import { ListRow } from '@/components/list/ListRow';
import type { TextTone } from '@/components/Text';
import type { Compound } from '@/domain/compound/compound';
import type { HistoryEntry } from '@/domain/history/historyEntry';
import { describeEntry } from '@/lib/describeHistory';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';
import { useFormatter, useTodayDate } from '@/store/hooks';

function getEntryTone(entry: HistoryEntry): TextTone | undefined {
  if (entry.kind === 'log') return entry.isDuplicate ? 'warning' : undefined;
  return entry.dose.state === 'missed' || entry.dose.state === 'overdue' ? 'danger' : undefined;
}

export function EntryRow({ entry, compounds }: { entry: HistoryEntry; compounds: Compound[] }) {
  const today = useTodayDate();
  const formatter = useFormatter();
  const openDoseSheet = useDoseSheet();
  const compound = compounds.find(({ id }) => id === entry.compoundId);
  if (!compound) return null;

  function openEntry() {
    if (entry.kind === 'log') return openDoseSheet({ type: 'log', logId: entry.log.id });
    const { log, compoundId, date, slot } = entry.dose;
    return openDoseSheet(
      log ? { type: 'log', logId: log.id } : { type: 'expected', compoundId, date, slot },
    );
  }

  return (
    <ListRow
      leading={<CompoundBadge compound={compound} />}
      title={compound.name}
      description={describeEntry(entry, { unit: compound.unit, formatter, today })}
      descriptionTone={getEntryTone(entry)}
      onPress={openEntry}
    />
  );
}
