import Archive from 'lucide-react-native/icons/archive';

import { Chip, ChipGroup } from '@/components/Chip';
import type { Compound } from '@/domain/compound/compound';

interface CompoundFilterProps {
  compounds: Compound[];
  /** All compounds when undefined. */
  compoundId: string | undefined;
  onChange: (compoundId: string | undefined) => void;
}

export function CompoundFilter({ compounds, compoundId, onChange }: CompoundFilterProps) {
  const sortedCompounds = [...compounds].sort(
    (left, right) => Number(left.isArchived) - Number(right.isArchived),
  );
  return (
    <ChipGroup isScrollable>
      <Chip label="All" isSelected={compoundId === undefined} onPress={() => onChange(undefined)} />
      {sortedCompounds.map(({ id, name, isArchived }) => (
        <Chip
          key={id}
          label={name}
          icon={isArchived ? Archive : undefined}
          accessibilityLabel={isArchived ? `${name}, archived` : undefined}
          isSelected={id === compoundId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipGroup>
  );
}
