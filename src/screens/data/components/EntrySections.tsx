import { ChoiceRow } from '@/components/list/ChoiceRow';
import { ListRow } from '@/components/list/ListRow';
import type { RejectedRow } from '@/domain/import/importRecord';
import type { PlannedEntry } from '@/domain/import/plan/importPlan';
import { describeRecord, describeSkippedEntry } from '@/lib/describeImport';
import { useFormatter } from '@/store/hooks';

import { PagedSection } from './PagedSection';

export function RejectedSection({ rejectedRows }: { rejectedRows: readonly RejectedRow[] }) {
  return (
    <PagedSection
      title="Rejected"
      footer="Correct these lines and import the file again. Nothing is added twice."
      items={rejectedRows}
      renderItem={({ lineNumber, reason }, index) => (
        <ListRow key={index} title={`Line ${lineNumber}`} titleTone="danger" description={reason} />
      )}
    />
  );
}

interface EntrySectionProps {
  title: string;
  footer?: string;
  entries: readonly PlannedEntry[];
}

export function EntrySection({ entries, ...sectionProps }: EntrySectionProps) {
  const formatter = useFormatter();
  return (
    <PagedSection
      {...sectionProps}
      items={entries}
      renderItem={(entry, index) => {
        const { title, detail } = describeRecord(entry.record, formatter);
        return (
          <ListRow
            key={index}
            title={title}
            description={
              entry.status === 'new' ? detail : `${detail}\n${describeSkippedEntry(entry)}`
            }
            value={`Line ${entry.record.lineNumber}`}
          />
        );
      }}
    />
  );
}

interface ProbableSectionProps {
  entries: readonly PlannedEntry[];
  includedLineNumbers: ReadonlySet<number>;
  onChange: (includedLineNumbers: ReadonlySet<number>) => void;
}

export function ProbableSection({ entries, includedLineNumbers, onChange }: ProbableSectionProps) {
  const formatter = useFormatter();

  function toggleLine(lineNumber: number) {
    const lineNumbers = new Set(includedLineNumbers);
    if (!lineNumbers.delete(lineNumber)) lineNumbers.add(lineNumber);
    onChange(lineNumbers);
  }

  return (
    <PagedSection
      title="Probably logged already"
      footer="You logged the same dose at about that time, or on that day. Tick one to import it anyway."
      items={entries}
      renderItem={({ record }) => {
        const { title, detail } = describeRecord(record, formatter);
        return (
          <ChoiceRow
            key={record.lineNumber}
            role="checkbox"
            title={title}
            description={detail}
            isSelected={includedLineNumbers.has(record.lineNumber)}
            onPress={() => toggleLine(record.lineNumber)}
          />
        );
      }}
    />
  );
}
