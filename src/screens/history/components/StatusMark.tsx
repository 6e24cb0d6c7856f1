import { View } from 'react-native';

import { useColor, type ColorName } from '@/components/useColor';
import type { EntryStatus } from '@/domain/history/historyEntry';

/** The colour tells the compound, and the shape the status: dot, ring, dash or cross. */
export function StatusMark({ status, color }: { status: EntryStatus; color: ColorName }) {
  const backgroundColor = useColor(color);
  const renderBar = (rotate: string) => (
    <View
      className="absolute h-0.5 w-2 rounded-full"
      style={{ backgroundColor, transform: [{ rotate }] }}
    />
  );

  switch (status) {
    case 'taken':
      return <View className="size-[7px] rounded-full" style={{ backgroundColor }} />;
    case 'takenOtherDay':
      return <View className="size-[7px] rounded-full opacity-40" style={{ backgroundColor }} />;
    case 'planned':
      return (
        <View
          className="size-[7px] rounded-full border-[1.25px]"
          style={{ borderColor: backgroundColor }}
        />
      );
    case 'skipped':
      return <View className="size-[7px] items-center justify-center">{renderBar('0deg')}</View>;
    case 'missed':
      return (
        <View className="size-[7px] items-center justify-center">
          {renderBar('45deg')}
          {renderBar('-45deg')}
        </View>
      );
  }
}
