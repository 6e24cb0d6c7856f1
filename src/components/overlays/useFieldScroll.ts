import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, useRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

const FIELD_MARGIN = 12;

/** Inside a sheet, takes the field that gained focus, or null on blur. */
export const SetFocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

/**
 * Keeps a sheet's focused field above its footer. A tall sheet shrinks when the keyboard opens, and
 * the library leaves the scroll position unchanged.
 */
export function useFieldScroll(footerHeight: number) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToField() {
    if (!contentRef.current) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + FIELD_MARGIN + footerHeight - viewportHeightRef.current;
      scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }

  return {
    contentRef,
    setFocusedField(field: View | null) {
      fieldRef.current = field;
    },
    scrollProps: {
      ref: scrollRef,
      onContentSizeChange: scrollToField,
      onLayout({ nativeEvent }: LayoutChangeEvent) {
        viewportHeightRef.current = nativeEvent.layout.height;
        scrollToField();
      },
    },
  };
}
