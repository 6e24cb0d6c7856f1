import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Text } from '@/components/Text';
import { useColor } from '@/components/useColor';
import { MAX_PDF_BYTES, MAX_PDF_PAGES } from '@/domain/limits';
import { Page } from '@/layouts/Page.layout';

import type { LabPages } from '../hooks/useLabPages';
import { SourceErrorNotice } from './SourceErrorNotice';

interface SourceStepProps {
  labPages: LabPages;
  onEnterByHand: () => void;
}

export function SourceStep({
  labPages: { addFrom, isPicking, error },
  onEnterByHand,
}: SourceStepProps) {
  const spinnerColor = useColor('accent');
  return (
    <Page title="Import lab report">
      <SourceErrorNotice error={error} />
      {isPicking ? (
        <Card className="items-center py-10">
          <ActivityIndicator aria-hidden color={spinnerColor} />
          <Text tone="muted">Preparing pages…</Text>
        </Card>
      ) : (
        <>
          <ListSection footer="You choose the pages, and nothing is sent until you allow it.">
            <ListRow
              icon={Camera}
              title="Take photos"
              description={`Up to ${MAX_PDF_PAGES} pages`}
              onPress={() => addFrom('camera')}
            />
            <ListRow
              icon={Images}
              title="Choose photos"
              description="From your library, screenshots too"
              onPress={() => addFrom('library')}
            />
            <ListRow
              icon={FileText}
              title="Choose a PDF"
              description={`Up to ${MAX_PDF_BYTES / 1e6} MB`}
              onPress={() => addFrom('pdf')}
            />
          </ListSection>
          <ListSection>
            <ListRow icon={Pencil} title="Enter by hand" onPress={onEnterByHand} />
          </ListSection>
        </>
      )}
    </Page>
  );
}
