import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon } from './Icon';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
}

/** Decorative: the enclosing control carries the role and the state. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps) {
  return (
    <View
      className={twMerge(
        'size-6 items-center justify-center',
        shape === 'radio' ? 'rounded-full' : 'rounded-lg',
        isSelected ? 'bg-accent' : 'border-[1.5px] border-muted',
      )}
    >
      {isSelected && <Icon icon={Check} color="accent-foreground" size={16} strokeWidth={3} />}
    </View>
  );
}
