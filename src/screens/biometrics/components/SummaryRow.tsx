import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';

import { Sparkline } from '@/components/charts/Sparkline';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/list/ListRow';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import type { BiometricType } from '@/domain/biometrics/biometric';
import { getDisplayValues } from '@/domain/biometrics/biometricUnits';
import { BIOMETRIC_LABELS, formatBiometric, formatRecentDate } from '@/lib/formatBiometric';
import { joinDetails } from '@/lib/formatText';
import type { BiometricSummary } from '@/services/biometrics.service';
import { useFormatter, usePreferences, useTodayDate } from '@/store/hooks';

import { BiometricEditorSheet } from '../BiometricEditor.sheet';
import { BIOMETRIC_ICONS } from '../biometricIcons';

const NOTE_PREVIEW_LENGTH = 60;

/** A type's latest value and sparkline. Without entries, it offers to add the first. */
export function SummaryRow({ type, summary }: { type: BiometricType; summary?: BiometricSummary }) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const preferences = usePreferences();
  const formatter = useFormatter();
  const today = useTodayDate();
  const icon = BIOMETRIC_ICONS[type];
  const label = type === 'note' ? 'Notes' : BIOMETRIC_LABELS[type];

  if (!summary) {
    return (
      <ListRow
        icon={icon}
        title={label}
        description="Nothing recorded yet"
        trailing={<Icon icon={Plus} color="muted" />}
        onPress={() => openSheet(<BiometricEditorSheet initialType={type} />)}
      />
    );
  }

  const { latestEntry, recentEntries } = summary;
  const openDetail = () => navigation.navigate('BiometricDetail', { type });
  if (latestEntry.type === 'note') {
    const characters = [...latestEntry.text.replace(/\s+/g, ' ')];
    const ellipsis = characters.length > NOTE_PREVIEW_LENGTH ? '…' : '';
    const preview = characters.slice(0, NOTE_PREVIEW_LENGTH).join('') + ellipsis;
    return <ListRow icon={icon} title={label} description={preview} onPress={openDetail} />;
  }

  const points = recentEntries.toReversed().flatMap((entry) =>
    entry.type === 'note'
      ? []
      : {
          timeMs: Date.parse(entry.recordedAt),
          value: getDisplayValues(entry, preferences)[0] ?? 0,
        },
  );
  return (
    <ListRow
      icon={icon}
      title={formatBiometric(latestEntry, preferences, formatter)}
      description={joinDetails(
        type === 'bp' ? 'Pressure' : label,
        formatRecentDate(latestEntry.localDate, today),
      )}
      trailing={points.length > 1 ? <Sparkline points={points} /> : undefined}
      onPress={openDetail}
    />
  );
}
