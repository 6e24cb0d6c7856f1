import { ListSection } from '@/components/list/ListSection';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { RECORD_KINDS, type RecordKind } from '@/domain/import/importRecord';
import { RECORD_KIND_LABELS } from '@/lib/describeImport';
import { getErrorMessage } from '@/store/errors';
import { useShareSampleSpreadsheetMutation } from '@/store/export.api';

import { ShareRow } from './components/ShareRow';

const DESCRIPTIONS: Record<RecordKind, string> = {
  protocol: 'Compounds and their schedules',
  dose: 'Taken and skipped, with sites',
  biometric: 'Weight, glucose, pressure, notes',
  lab: 'Results with their ranges',
};

export function SamplePackSheet() {
  const [shareSample, { isLoading, originalArgs, error }] = useShareSampleSpreadsheetMutation();
  return (
    <Sheet title="Sample pack">
      <Text tone="muted">
        Each file shows the columns with a few made-up rows. Replace the rows with your own, then
        import it.
      </Text>
      <ListSection>
        {RECORD_KINDS.map((kind) => (
          <ShareRow
            key={kind}
            kind={kind}
            description={DESCRIPTIONS[kind]}
            accessibilityLabel={`Save the ${RECORD_KIND_LABELS[kind].toLowerCase()} sample`}
            isSharing={isLoading && originalArgs === kind}
            isDisabled={isLoading}
            onPress={() => shareSample(kind)}
          />
        ))}
      </ListSection>
      {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
    </Sheet>
  );
}
