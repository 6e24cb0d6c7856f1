import Activity from 'lucide-react-native/icons/activity';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Package from 'lucide-react-native/icons/package';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Syringe from 'lucide-react-native/icons/syringe';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FigureRow } from '@/components/FigureRow';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import type { RestorePreview } from '@/domain/backup/backup';
import { toLocalDate } from '@/domain/time/localDate';
import { formatMediumDate } from '@/lib/formatDate';
import { pluralize } from '@/lib/formatText';
import { RECORD_LABELS } from '@/lib/recordLabels';
import { useFormatter, useTodayDate } from '@/store/hooks';

/** The tables that users think of as their data. The others are only counted in the total. */
const MAIN_TABLES = [
  { name: 'compounds', icon: FlaskConical },
  { name: 'dose_logs', icon: Syringe },
  { name: 'vials', icon: Package },
  { name: 'biometrics', icon: Activity },
  { name: 'lab_reports', icon: TestTubes },
  { name: 'conversations', icon: Sparkles },
] as const;

export function BackupSummary({ preview }: { preview: RestorePreview }) {
  const { newCounts, newFileCount, existingCount, deletedRecords } = preview;
  const { formatNumber, formatTimeOfInstant } = useFormatter();
  const today = useTodayDate();
  const createdAt = new Date(preview.createdAt);
  const newCount = Object.values(newCounts).reduce((sum, count) => sum + count, newFileCount);
  const additions = MAIN_TABLES.filter(({ name }) => newCounts[name] > 0);

  return (
    <Card className="gap-4">
      <View accessible className="flex-row items-center gap-3">
        <IconBadge icon={ArchiveIcon} size={48} />
        <View className="flex-1">
          <Text variant="secondary">Backup · {formatTimeOfInstant(createdAt)}</Text>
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
        <View className="flex-row flex-wrap gap-y-3 border-t border-separator pt-4">
          {additions.map(({ name, icon }) => (
            <View key={name} accessible className="min-w-1/2 flex-row items-center gap-2 pr-2">
              <Icon icon={icon} color="accent" size={18} />
              <Text variant="label" className="shrink">
                {formatNumber(newCounts[name])} {pluralize(newCounts[name], RECORD_LABELS[name])}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
