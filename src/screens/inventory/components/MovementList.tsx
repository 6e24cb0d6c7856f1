import PackageOpen from 'lucide-react-native/icons/package-open';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Scale from 'lucide-react-native/icons/scale';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CompoundBadge } from '@/components/CompoundBadge';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Text } from '@/components/Text';
import type { Compound } from '@/domain/compound/compound';
import type { Vial } from '@/domain/stock/vial';
import type { VialMovement } from '@/domain/stock/vialLedger';
import { getAddedDate } from '@/domain/stock/vialOrder';
import { formatRelativeDate } from '@/lib/formatDate';
import { useDoseSheet } from '@/screens/doses/useDoseSheet';
import { useFormatter, useTodayDate } from '@/store/hooks';

const PAGE_SIZE = 30;

const MOVEMENT_KINDS = {
  dose: { title: 'Dose' },
  activated: { title: 'Put in use', icon: PackageOpen },
  corrected: { title: 'Corrected', icon: Scale },
  discarded: { title: 'Discarded', icon: Trash2 },
};

interface MovementListProps {
  vial: Vial;
  compound: Compound;
  /** Newest first. */
  movements: VialMovement[];
}

export function MovementList({ vial, compound, movements }: MovementListProps) {
  const { formatAmount } = useFormatter();
  const today = useTodayDate();
  const openDoseSheet = useDoseSheet();
  const [limit, setLimit] = useState(PAGE_SIZE);

  const renderChange = (changeMicros: number, balanceMicros: number) => (
    <View className="shrink items-end">
      {changeMicros !== 0 && (
        <Text variant="strong" className="text-right tabular-nums">
          {`${changeMicros > 0 ? '+' : ''}${formatAmount(changeMicros, compound.unit)}`}
        </Text>
      )}
      <Text variant="secondary" className="text-right tabular-nums">
        {`${formatAmount(balanceMicros, compound.unit)} left`}
      </Text>
    </View>
  );

  return (
    <ListSection title="Movements">
      {movements.slice(0, limit).map(({ id, type, localDate, changeMicros, balanceMicros }) => (
        <ListRow
          key={id}
          {...MOVEMENT_KINDS[type]}
          iconColor="muted"
          leading={type === 'dose' ? <CompoundBadge compound={compound} /> : undefined}
          description={formatRelativeDate(localDate, today)}
          trailing={renderChange(changeMicros, balanceMicros)}
          onPress={type === 'dose' ? () => openDoseSheet({ type: 'log', logId: id }) : undefined}
        />
      ))}
      {movements.length > limit ? (
        <Button label="Show more" variant="text" onPress={() => setLimit(limit + PAGE_SIZE)} />
      ) : (
        <ListRow
          icon={PackagePlus}
          iconColor="muted"
          title="Added"
          description={formatRelativeDate(getAddedDate(vial), today)}
          trailing={renderChange(vial.totalMicros, vial.totalMicros)}
        />
      )}
    </ListSection>
  );
}
