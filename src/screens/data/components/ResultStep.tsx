import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { formatEntryCount } from '@/lib/describeImport';
import { useFormatter } from '@/store/hooks';

import type { ImportSession, StepNamed } from '../hooks/useImportSession';
import { RejectedSection } from './EntrySections';
import { ImportPage } from './ImportPage';

interface ResultStepProps {
  session: ImportSession;
  step: StepNamed<'result'>;
}

export function ResultStep({ session, step }: ResultStepProps) {
  const { file, options, result, rejectedRows } = step;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const totalText = formatEntryCount(result.totalCount, formatter);

  if (result.outcome === 'completed') {
    return (
      <ImportPage
        session={session}
        footer={
          <>
            <Button label="Done" onPress={navigation.goBack} />
            <Button
              variant="text"
              label="Import another file"
              isLoading={session.isBusy}
              onPress={session.chooseFile}
            />
          </>
        }
      >
        <EmptyState
          icon={CircleCheck}
          title={`${totalText} imported`}
          message="Everything you had logged before is unchanged."
        />
        <RejectedSection rejectedRows={rejectedRows} />
      </ImportPage>
    );
  }

  const isFailed = result.outcome === 'failed';
  const savedText = `Saved so far: ${formatter.formatNumber(result.savedCount)} of ${totalText}.`;
  const adviceText =
    isFailed && result.errorCode === 'diskFull'
      ? 'Your phone is out of storage. Free up some space, then continue.'
      : 'Continue now, or import the file again later. Nothing is added twice.';
  return (
    <ImportPage
      session={session}
      footer={
        <>
          <Button
            label="Continue importing"
            isLoading={session.isBusy}
            onPress={() => session.reviewFile(file, options)}
          />
          <Button variant="text" label="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState
        icon={isFailed ? CircleAlert : CirclePause}
        color={isFailed ? 'danger' : 'warning'}
        title={isFailed ? 'The import did not finish' : 'Import stopped'}
        message={`${savedText} ${adviceText}`}
      />
    </ImportPage>
  );
}
