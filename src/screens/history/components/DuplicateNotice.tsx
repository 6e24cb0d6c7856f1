import { Notice } from '@/components/Notice';
import type { HistoryEntry } from '@/domain/history/historyEntry';

export function DuplicateNotice({ entries }: { entries: readonly HistoryEntry[] }) {
  if (!entries.some((entry) => entry.kind === 'log' && entry.isDuplicate)) return null;
  return (
    <Notice
      tone="warning"
      title="One dose has two logs"
      message="Open the log marked “Logged twice”. Delete it if you took the dose once, or mark it as extra if you took both."
    />
  );
}
