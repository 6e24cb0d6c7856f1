import FileDown from 'lucide-react-native/icons/file-down';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';

import type { ImportSession, StepNamed } from '../hooks/useImportSession';
import { ImportPage } from './ImportPage';
import { SamplePackRow } from './SamplePackRow';

interface StartStepProps {
  session: ImportSession;
  step: StepNamed<'start'>;
}

export function StartStep({ session, step }: StartStepProps) {
  return (
    <ImportPage
      session={session}
      footer={
        <Button label="Choose a CSV file" isLoading={session.isBusy} onPress={session.chooseFile} />
      }
    >
      {step.fileErrorMessage ? (
        <Notice
          tone="danger"
          title="That file cannot be imported"
          message={step.fileErrorMessage}
        />
      ) : (
        <EmptyState
          icon={FileDown}
          title="Bring your history"
          message="Import your protocol, doses, biometrics or labs. You see a preview first, and nothing you have logged is overwritten."
        />
      )}
      <ListSection title="Works with">
        <ListRow icon={Smartphone} title="Other apps" description="Shotsy, MedTimer and Vialnote" />
        <ListRow
          icon={HeartPulse}
          title="Devices"
          description="Scales, pressure cuffs and glucose meters"
        />
      </ListSection>
      <ListSection
        title="Your own spreadsheet"
        footer="Save it as CSV. If Vialnote does not know a column, you tell it what is in it."
      >
        <SamplePackRow />
      </ListSection>
    </ImportPage>
  );
}
