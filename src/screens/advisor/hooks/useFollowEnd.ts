import { useRef, type ComponentRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { KeyboardChatScrollView } from 'react-native-keyboard-controller';

const END_THRESHOLD = 48;

/** Keeps a scroll view at its end as the content grows, until the user scrolls up. */
export function useFollowEnd() {
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardChatScrollView>>(null);
  const isFollowingRef = useRef(true);
  const offsetRef = useRef(0);

  function scrollIfFollowing() {
    if (isFollowingRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Growing content also moves the end away, so only an upward scroll stops following.
    if (endDistance <= END_THRESHOLD) isFollowingRef.current = true;
    else if (contentOffset.y < offsetRef.current) isFollowingRef.current = false;
    offsetRef.current = contentOffset.y;
  }

  return {
    scrollProps: {
      ref: scrollViewRef,
      onScroll: trackScroll,
      onContentSizeChange: scrollIfFollowing,
      onLayout: scrollIfFollowing,
    },
    followEnd() {
      isFollowingRef.current = true;
      scrollIfFollowing();
    },
  };
}
