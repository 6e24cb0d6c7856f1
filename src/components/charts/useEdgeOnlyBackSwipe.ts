import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * For a stack screen that has a chart. From iOS 26, a swipe to the right anywhere on a screen goes
 * back, and would compete with a drag on the chart. The swipe from the left edge is unaffected.
 */
export function useEdgeOnlyBackSwipe(): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
}
