import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** A pressable area that dims while pressed. Its role defaults to `button`. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={twMerge('active:opacity-60', props.disabled && 'opacity-50', className)}
      {...props}
    />
  );
}
