import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FigureRow } from '@/components/FigureRow';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { RecordKind } from '@/domain/import/importRecord';
import type { PlannedEntry } from '@/domain/import/plan/importPlan';
import { describeDateSpan, RECORD_KIND_LABELS } from '@/lib/describeImport';
import { formatList } from '@/lib/formatText';
import { useFormatter } from '@/store/hooks';

import { RECORD_KIND_ICONS } from '../recordKindIcons';

interface PreviewSummaryProps {
  layoutKind: RecordKind;
  entries: readonly PlannedEntry[];
  newCount: number;
  rejectedCount: number;
}

export function PreviewSummary({
  layoutKind,
  entries,
  newCount,
  rejectedCount,
}: PreviewSummaryProps) {
  const { formatNumber } = useFormatter();
  const records = entries.map(({ record }) => record);
  const kinds = records.length > 0 ? [...new Set(records.map(({ kind }) => kind))] : [layoutKind];
  const kindLabels = kinds.map((kind, index) =>
    index === 0 ? RECORD_KIND_LABELS[kind] : RECORD_KIND_LABELS[kind].toLowerCase(),
  );
  const dateSpan = describeDateSpan(records);

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconBadge icon={RECORD_KIND_ICONS[kinds[0] ?? layoutKind]} size={48} />
        <View className="flex-1">
          <Text variant="headline" role="heading">
            {formatList(kindLabels)}
          </Text>
          {dateSpan && <Text variant="secondary">{dateSpan}</Text>}
        </View>
      </View>
      <FigureRow
        figures={[
          { label: 'New', value: formatNumber(newCount), tone: newCount ? 'accent' : undefined },
          { label: 'Duplicate', value: formatNumber(entries.length - newCount) },
          {
            label: 'Rejected',
            value: formatNumber(rejectedCount),
            tone: rejectedCount ? 'danger' : undefined,
          },
        ]}
      />
    </Card>
  );
}
