import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { ChangeSide } from '@/lib/describeCardChange';

function SideBox({ label, side }: { label: string; side: ChangeSide }) {
  return (
    <View accessible className="flex-1 rounded-2xl bg-surface-secondary px-3.5 py-2">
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
  return (
    <View className="flex-row gap-2">
      <SideBox label={beforeLabel} side={before} />
      <View className="justify-center">
        <Icon icon={ArrowRight} color="muted" size={18} />
      </View>
      {after ? <SideBox label="After" side={after} /> : amountField}
    </View>
  );
}
