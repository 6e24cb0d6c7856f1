import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ChangeSide } from '@/lib/describeCardChange';

/** In points at the default text size. Below it, an amount would wrap away from its unit. */
const MIN_SIDE_BY_SIDE_WIDTH = 350;

function SideBox({ label, side }: { label: string; side: ChangeSide }) {
  return (
    <View accessible className="grow rounded-2xl bg-surface-secondary px-3.5 py-2">
      <Text variant="secondary">{label}</Text>
      <Text variant="strong">{side.value}</Text>
      {side.detail && <Text variant="secondary">{side.detail}</Text>}
    </View>
  );
}

interface ChangeComparisonProps {
  beforeLabel: string;
  before: ChangeSide;
  after: ChangeSide | null;
  /** Takes the place of a null `after`. */
  amountField: ReactNode;
}

export function ChangeComparison({
  beforeLabel,
  before,
  after,
  amountField,
}: ChangeComparisonProps) {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  const sideClassName = isSideBySide ? 'flex-1' : '';
  return (
    <View className={isSideBySide ? 'flex-row gap-2' : 'gap-1'}>
      <View className={sideClassName}>
        <SideBox label={beforeLabel} side={before} />
      </View>
      <View className="self-center">
        <Icon icon={isSideBySide ? ArrowRight : ArrowDown} color="muted" size={18} />
      </View>
      <View className={sideClassName}>
        {after ? <SideBox label="After" side={after} /> : amountField}
      </View>
    </View>
  );
}
