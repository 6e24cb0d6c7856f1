import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/list/ListRow';
import type { Compound } from '@/domain/compound/compound';
import { isExpired, isInStock, type Vial } from '@/domain/stock/vial';
import { describeExpiry, describeVialDates, describeVialState } from '@/lib/describeStock';
import { joinDetails } from '@/lib/formatText';
import { useFormatter, useTodayDate } from '@/store/hooks';

import { VialGauge } from './VialGauge';

export function VialRow({ vial, compound }: { vial: Vial; compound: Compound }) {
  const navigation = useNavigation();
  const { formatAmount } = useFormatter();
  const today = useTodayDate();
  const hasStock = isInStock(vial);
  const amount = formatAmount(hasStock ? vial.remainingMicros : vial.totalMicros, compound.unit);
  const title = joinDetails(describeVialState(vial, today), hasStock ? amount : `${amount} vial`);
  const description = joinDetails(
    hasStock && vial.firstUsedDate === null
      ? describeExpiry(vial, today)
      : describeVialDates(vial, today),
    vial.lotNumber && `Lot ${vial.lotNumber}`,
  );
  return (
    <ListRow
      leading={<VialGauge vial={vial} color={compound.color} height={44} />}
      title={title}
      description={description}
      descriptionTone={hasStock && isExpired(vial, today) ? 'danger' : undefined}
      accessibilityLabel={joinDetails(title, description)}
      onPress={() => navigation.navigate('VialDetail', { vialId: vial.id })}
    />
  );
}
