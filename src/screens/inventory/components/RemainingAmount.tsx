import { View } from 'react-native';

import { Text } from '@/components/Text';
import { fromMicros } from '@/domain/amount/micros';
import type { DoseUnit } from '@/domain/compound/compound';
import type { Vial } from '@/domain/stock/vial';
import { useFormatter } from '@/store/hooks';

/** "0.5 of 2 mg", with the remaining amount as a large figure. */
export function RemainingAmount({ vial, unit }: { vial: Vial | null; unit: DoseUnit }) {
  const { formatNumber, formatAmount } = useFormatter();
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant="figure">{formatNumber(fromMicros(vial?.remainingMicros ?? 0))}</Text>
      <Text tone="muted">{vial ? `of ${formatAmount(vial.totalMicros, unit)}` : unit}</Text>
    </View>
  );
}
