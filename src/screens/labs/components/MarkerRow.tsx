import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { ROW_CLASSES } from '@/components/list/RowContent';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ParsedLabRow } from '@/domain/labs/labReport';
import { getQualifiedName } from '@/domain/labs/markerNames';
import { formatLabResult, LAB_FLAG_LABELS } from '@/lib/formatLab';

import { RangeBar } from './RangeBar';

const FLAG_TONES = { low: 'warning', normal: 'muted', high: 'danger' } as const;
/** With less room beside it, the range bar moves below the text. */
const MIN_TEXT_WIDTH = 128;

interface MarkerRowProps {
  title: string;
  result: ParsedLabRow;
  /** A third line. */
  detail?: string;
}

/** A result with its flag and range bar. Pressing it opens the marker. */
export function MarkerRow({ title, result, detail }: MarkerRowProps) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { flag } = result;
  return (
    <Touchable
      className={`${ROW_CLASSES} flex-wrap gap-y-1`}
      onPress={() => navigation.navigate('LabMarker', { qualifiedName: getQualifiedName(result) })}
    >
      <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">
          {formatLabResult(result)}
          {flag !== 'unknown' && ' · '}
          {flag !== 'unknown' && (
            <Text variant="secondary" tone={FLAG_TONES[flag]}>
              {LAB_FLAG_LABELS[flag]}
            </Text>
          )}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <RangeBar result={result} />
    </Touchable>
  );
}
