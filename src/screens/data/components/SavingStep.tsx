import { usePreventRemove } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';
import { formatEntryCount } from '@/lib/describeImport';
import { useFormatter } from '@/store/hooks';

import type { ImportSession, StepNamed } from '../hooks/useImportSession';
import { ImportPage } from './ImportPage';

interface SavingStepProps {
  session: ImportSession;
  step: StepNamed<'saving'>;
}

export function SavingStep({ session, step }: SavingStepProps) {
  const formatter = useFormatter();
  const { savedCount, totalCount } = step.progress;
  // Going back cancels, so that the user sees how much was saved.
  usePreventRemove(true, session.cancelSaving);

  return (
    <ImportPage
      session={session}
      footer={<Button variant="secondary" label="Cancel" onPress={session.cancelSaving} />}
    >
      <EmptyState
        icon={FileDown}
        title="Importing"
        message={`${formatter.formatNumber(savedCount)} of ${formatEntryCount(totalCount, formatter)}`}
      >
        <ProgressBar label="Import progress" progress={savedCount / totalCount} />
      </EmptyState>
    </ImportPage>
  );
}
