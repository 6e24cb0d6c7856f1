import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Wraps the content below an overlay, and hides it from screen readers while `isCovered`. */
export function Underlay({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  // A collapsable view exists natively only while it is hidden, so each change would detach and
  // reattach its children, which resets their focus and remounts Android's screen fragments.
  return (
    <View className="flex-1" collapsable={false} aria-hidden={isCovered}>
      {children}
    </View>
  );
}
