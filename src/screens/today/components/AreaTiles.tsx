import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Package from 'lucide-react-native/icons/package';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import { View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/lib/formatText';
import { useStockWarningCount } from '@/screens/inventory/useStockWarningCount';

interface TileProps {
  icon: LucideIcon;
  label: string;
  warningCount?: number;
  onPress: () => void;
}

function Tile({ icon, label, warningCount = 0, onPress }: TileProps) {
  return (
    <Touchable
      aria-label={warningCount > 0 ? `${label}, ${formatCount(warningCount, 'warning')}` : label}
      onPress={onPress}
      className="grow items-center gap-1.5 rounded-3xl bg-surface px-1 py-3"
    >
      <View>
        <IconBadge icon={icon} size={38} />
        {warningCount > 0 && (
          <View className="absolute -top-1 -right-3 min-w-5 items-center rounded-full bg-warning px-1">
            <Text
              maxFontSizeMultiplier={1.2}
              className="font-bold text-warning-foreground text-xs leading-5"
            >
              {warningCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="label" className="min-w-20 text-center text-[13px]">
        {label}
      </Text>
    </Touchable>
  );
}

export function AreaTiles() {
  const navigation = useNavigation();
  const stockWarningCount = useStockWarningCount();
  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        icon={FlaskConical}
        label="Compounds"
        onPress={() => navigation.navigate('Compounds')}
      />
      <Tile
        icon={Package}
        label="Inventory"
        warningCount={stockWarningCount}
        onPress={() => navigation.navigate('Inventory')}
      />
      <Tile icon={TestTubes} label="Labs" onPress={() => navigation.navigate('Labs')} />
    </View>
  );
}
