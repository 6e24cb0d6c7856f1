import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColor } from '@/components/useColor';
import { formatFullDate } from '@/lib/formatFullDate';
import {
  describeConvertedResult,
  describePrintedRange,
  formatElapsedTime,
  formatLabResult,
} from '@/lib/formatLab';
import { joinDetails } from '@/lib/formatText';
import type { MarkerDetail, PrecedingDose } from '@/services/labMarkers.service';
import { useFormatter } from '@/store/hooks';

import { FlagBadge } from './FlagBadge';

function PrecedingDoseLine({ dose }: { dose: PrecedingDose }) {
  const { formatAmount } = useFormatter();
  const backgroundColor = useColor(`compound-${dose.color}`);
  return (
    <View className="flex-row items-center gap-2">
      <View className="size-2 rounded-full" style={{ backgroundColor }} />
      <Text variant="secondary" tone="foreground" className="shrink">
        {formatElapsedTime(dose.elapsedMs)} after {dose.compoundName}{' '}
        {formatAmount(dose.amountMicros, dose.unit)}
      </Text>
    </View>
  );
}

interface ResultRowProps {
  result: MarkerDetail['results'][number];
  trends: MarkerDetail['trends'];
}

/** One result of a marker, with the doses before its draw. Pressing it opens its report. */
export function ResultRow({ result, trends }: ResultRowProps) {
  const navigation = useNavigation();
  const convertedResult = describeConvertedResult(result.id, trends, useFormatter());
  return (
    <Touchable
      className="gap-1.5 px-4 py-3"
      onPress={() => navigation.navigate('LabReport', { reportId: result.reportId })}
    >
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {formatLabResult(result)}
          </Text>
          <FlagBadge flag={result.flag} />
        </View>
        {convertedResult && (
          <Text variant="secondary" tone="foreground">
            {convertedResult}
          </Text>
        )}
        <Text variant="secondary">{joinDetails(formatFullDate(result.date), result.labName)}</Text>
        <Text variant="secondary">{describePrintedRange(result, result.decimalSeparator)}</Text>
      </View>
      {result.precedingDoses.length > 0 && (
        <View className="gap-0.5">
          {result.precedingDoses.map((dose) => (
            <PrecedingDoseLine key={dose.compoundId} dose={dose} />
          ))}
        </View>
      )}
    </Touchable>
  );
}
