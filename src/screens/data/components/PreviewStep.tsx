import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { groupBy } from '@/domain/groupBy';
import {
  listEntries,
  type EntryStatus,
  type ImportMappings,
} from '@/domain/import/plan/importPlan';
import { formatEntryCount } from '@/lib/describeImport';
import { useFormatter } from '@/store/hooks';

import type { ImportSession, StepNamed } from '../hooks/useImportSession';
import { EntrySection, ProbableSection, RejectedSection } from './EntrySections';
import { ImportPage } from './ImportPage';
import { LockedCompoundsNotice } from './LockedCompoundsNotice';
import { CompoundMappingSection, SiteMappingSection } from './NameMappingSections';
import { PreviewSummary } from './PreviewSummary';
import { ReadingOptionsSection } from './ReadingOptionsSection';

interface PreviewStepProps {
  session: ImportSession;
  step: StepNamed<'review'>;
}

export function PreviewStep({ session, step }: PreviewStepProps) {
  const { file, options, plan } = step;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [includedLineNumbers, setIncludedLineNumbers] = useState<ReadonlySet<number>>(new Set());
  const entries = useMemo(() => listEntries(plan), [plan]);
  const entriesByStatus = useMemo(() => groupBy(entries, ({ status }) => status), [entries]);
  const getEntries = (status: EntryStatus) => entriesByStatus.get(status) ?? [];
  const newCount =
    getEntries('new').length +
    getEntries('probable').filter(({ record }) => includedLineNumbers.has(record.lineNumber))
      .length;
  const isAllDuplicates = entries.length > 0 && getEntries('duplicate').length === entries.length;
  const mappingProps = {
    plan,
    mappings: options.mappings,
    onChange: (mappings: ImportMappings) => session.reviewFile(file, { ...options, mappings }),
  };

  return (
    <ImportPage
      session={session}
      footer={
        <Button
          label={newCount > 0 ? `Import ${formatEntryCount(newCount, formatter)}` : 'Done'}
          isLoading={session.isBusy}
          onPress={
            newCount > 0 ? () => session.saveEntries(step, includedLineNumbers) : navigation.goBack
          }
        />
      }
    >
      <PreviewSummary
        layoutKind={options.layout.kind}
        entries={entries}
        newCount={newCount}
        rejectedCount={plan.rejectedRows.length}
      />
      {isAllDuplicates && plan.rejectedRows.length === 0 && (
        <Notice
          tone="accent"
          icon={CircleCheck}
          message="Everything in this file is already in Vialnote."
        />
      )}
      <LockedCompoundsNotice newCompounds={plan.newCompounds} />
      <RejectedSection rejectedRows={plan.rejectedRows} />
      <EntrySection
        title="Worth checking"
        footer="These have an unusual number or a date in the future. They are imported as they are."
        entries={plan.unusualEntries}
      />
      <ProbableSection
        entries={getEntries('probable')}
        includedLineNumbers={includedLineNumbers}
        onChange={setIncludedLineNumbers}
      />
      <CompoundMappingSection {...mappingProps} />
      <SiteMappingSection {...mappingProps} />
      <EntrySection title="New entries" entries={getEntries('new')} />
      <EntrySection title="Duplicates with different details" entries={getEntries('conflict')} />
      <EntrySection title="Duplicates" entries={getEntries('duplicate')} />
      <ReadingOptionsSection session={session} step={step} />
    </ImportPage>
  );
}
