import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionTitle } from '@/components/SectionTitle';
import { Touchable } from '@/components/Touchable';
import { useColor } from '@/components/useColor';
import { COMPOUND_COLORS, type CompoundColor } from '@/domain/compound/compound';

const COLOR_LABELS: Record<CompoundColor, string> = {
  violet: 'Violet',
  blue: 'Blue',
  pink: 'Pink',
  orange: 'Orange',
  green: 'Green',
  yellow: 'Yellow',
  cyan: 'Cyan',
  slate: 'Grey',
};

interface ColorPickerProps {
  value: CompoundColor;
  onChange: (color: CompoundColor) => void;
}

function ColorOption({ color, value, onChange }: ColorPickerProps & { color: CompoundColor }) {
  const backgroundColor = useColor(`compound-${color}`);
  return (
    <Touchable
      role="radio"
      aria-label={COLOR_LABELS[color]}
      aria-checked={color === value}
      onPress={() => onChange(color)}
      className="h-11 min-w-11 flex-1 items-center justify-center"
    >
      <View className="size-8 items-center justify-center rounded-full" style={{ backgroundColor }}>
        {color === value && <Icon icon={Check} color="surface" size={18} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

export function ColorPicker(props: ColorPickerProps) {
  // Two groups, so that a narrow screen wraps them into two even rows.
  const groups = [COMPOUND_COLORS.slice(0, 4), COMPOUND_COLORS.slice(4)];
  return (
    <View className="gap-1.5">
      <SectionTitle title="Colour" />
      <Card role="radiogroup" aria-label="Colour" className="flex-row flex-wrap gap-0 px-0.5 py-2">
        {groups.map((colors) => (
          <View key={colors[0]} className="min-w-44 flex-1 flex-row">
            {colors.map((color) => (
              <ColorOption key={color} color={color} {...props} />
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}
