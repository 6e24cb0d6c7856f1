import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useColor } from '@/components/useColor';
import type { LabPage } from '@/domain/labImport/labPage';
import { THUMBNAIL_LONG_EDGE } from '@/domain/labImport/pageImage';
import { Page } from '@/layouts/Page.layout';

import { PagePicture } from './PagePicture';

interface ProgressStepProps {
  pages: LabPage[];
  completedCount: number;
  hostname: string;
  onCancel: () => void;
}

export function ProgressStep({ pages, completedCount, hostname, onCancel }: ProgressStepProps) {
  const spinnerColor = useColor('accent');
  const page = pages[completedCount];
  return (
    <Page
      title="Reading your report"
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <Card className="items-center gap-4 p-6">
        <View className="w-52 overflow-hidden rounded-2xl border border-separator">
          {page && <PagePicture page={page} longEdge={THUMBNAIL_LONG_EDGE} frameRatio={3 / 4} />}
        </View>
        <View className="flex-row items-center gap-3">
          <ActivityIndicator aria-hidden color={spinnerColor} />
          <Text variant="headline" aria-live="polite" className="shrink">
            Page {completedCount + 1} of {pages.length}
          </Text>
        </View>
        {pages.length > 1 && (
          <ProgressBar label="Pages read" progress={completedCount / pages.length} />
        )}
        <Text variant="secondary" className="text-center">
          Waiting for {hostname}. Keep Vialnote open. You check every result before it is saved.
        </Text>
      </Card>
    </Page>
  );
}
