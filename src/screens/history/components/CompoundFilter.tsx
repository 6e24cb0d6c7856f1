import Archive from 'lucide-react-native/icons/archive';
import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';

import { Chip, ChipGroup } from '@/components/Chip';
import type { Compound } from '@/domain/compound/compound';

import { StatusMark } from './StatusMark';

/** Keeps part of the previous chip visible beside the selected one. */
const SCROLL_MARGIN = 96;

interface CompoundFilterProps {
  compounds: Compound[];
  /** All compounds when undefined. */
  compoundId: string | undefined;
  onChange: (compoundId: string | undefined) => void;
}

/** Also the key to the calendar's colours. */
export function CompoundFilter({ compounds, compoundId, onChange }: CompoundFilterProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = compoundId === undefined ? 0 : (offsetsById[compoundId] ?? 0);
  const sortedCompounds = [...compounds].sort(
    (left, right) => Number(left.isArchived) - Number(right.isArchived),
  );

  // A compound's page can set the filter to a chip that is out of view.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <ChipGroup isScrollable scrollRef={scrollRef}>
      <Chip label="All" isSelected={compoundId === undefined} onPress={() => onChange(undefined)} />
      {sortedCompounds.map(({ id, name, color, isArchived }) => (
        <View
          key={id}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsById((offsets) => ({ ...offsets, [id]: layout.x }))
          }
        >
          <Chip
            label={name}
            leading={
              <StatusMark
                status="taken"
                color={id === compoundId ? 'accent-foreground' : `compound-${color}`}
              />
            }
            icon={isArchived ? Archive : undefined}
            accessibilityLabel={isArchived ? `${name}, archived` : undefined}
            isSelected={id === compoundId}
            onPress={() => onChange(id)}
          />
        </View>
      ))}
    </ChipGroup>
  );
}
