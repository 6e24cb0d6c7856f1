import ArchiveIcon from 'lucide-react-native/icons/archive';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FigureRow } from '@/components/FigureRow';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { RestorePreview } from '@/domain/backup/backup';
import { RECORD_TABLE_NAMES } from '@/domain/backup/recordFormat';
import { toLocalDate } from '@/domain/time/localDate';
import { formatMediumDate } from '@/lib/formatDate';
import { capitalize, RECORD_LABELS } from '@/lib/recordLabels';
import { useFormatter, useTodayDate } from '@/store/hooks';

export function BackupSummary({ preview }: { preview: RestorePreview }) {
  const { newCounts, newFileCount, existingCount, deletedRecords } = preview;
  const { formatNumber, formatTimeOfInstant } = useFormatter();
  const today = useTodayDate();
  const createdAt = new Date(preview.createdAt);
  const additions = [
    ...RECORD_TABLE_NAMES.map((name) => ({ label: RECORD_LABELS[name], count: newCounts[name] })),
    { label: 'lab original', count: newFileCount },
  ].filter(({ count }) => count > 0);
  const newCount = additions.reduce((sum, { count }) => sum + count, 0);

  return (
    <Card className="gap-4">
      <View accessible className="flex-row items-center gap-3">
        <IconBadge icon={ArchiveIcon} size={48} />
        <View className="flex-1">
          <Text variant="secondary">Backup made at {formatTimeOfInstant(createdAt)} on</Text>
          <Text variant="headline">{formatMediumDate(toLocalDate(createdAt), today)}</Text>
        </View>
      </View>
      <FigureRow
        figures={[
          { label: 'New', value: formatNumber(newCount), tone: 'accent' },
          { label: 'Already here', value: formatNumber(existingCount) },
          { label: 'Deleted since', value: formatNumber(deletedRecords.length) },
        ]}
      />
      {additions.length > 0 && (
        <View className="gap-2 border-t border-separator pt-4">
          {additions.map(({ label, count }) => (
            <View key={label} accessible className="flex-row gap-3">
              <Text tone="muted" className="flex-1">
                {capitalize(label)}s
              </Text>
              <Text variant="strong" className="tabular-nums">
                {formatNumber(count)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
