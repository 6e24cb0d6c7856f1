import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDiscardGuard } from '../form/useDiscardGuard';
import { IconButton } from '../IconButton';
import { IsOnSurfaceContext } from '../surfaceLevel';
import { Text } from '../Text';
import { useBackButton } from '../useBackButton';
import { DISCARD_CONFIRMATION, useDialogs } from './DialogProvider';
import { SHEET_ANIMATION_MS } from './sheetAnimation';
import { useSheet } from './SheetHost';
import { SetFocusedFieldContext, useFieldScroll } from './useFieldScroll';

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
/** Leaves horizontal drags to the rows that scroll sideways. */
const DRAG_THRESHOLD_Y: [number, number] = [-8, 8];

// The library takes the footer as a component type, which must keep its identity between renders.
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-[28px] bg-surface" />;
}

function SheetHandle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-separator" />;
}

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an `IconBadge`. */
  leading?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Asks before the user dismisses the sheet. */
  isDirty?: boolean;
  /** false leaves vertical drags to the content, such as a picker wheel. */
  isContentDraggable?: boolean;
  children?: ReactNode;
}

/** The frame of a bottom sheet opened with `useOpenSheet`. It is as tall as its content. */
export function Sheet({
  title,
  subtitle,
  leading,
  footer,
  isDirty = false,
  isContentDraggable = true,
  children,
}: SheetProps) {
  const { isClosing, close } = useSheet();
  const { confirm } = useDialogs();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const { contentRef, scrollProps, setFocusedField } = useFieldScroll(footerHeight);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  const requestClose = async () => {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) close();
  };
  useBackButton(requestClose, useIsFocused() && !isClosing);
  // The iOS back swipe and a tapped notification remove the screen together with its sheets.
  useDiscardGuard(isDirty && !isClosing);

  useEffect(() => {
    if (isClosing) sheetRef.current?.close();
  }, [isClosing]);

  const bottomPadding = Math.max(insets.bottom, 16);
  const footerView = (
    <View
      className="gap-2 bg-surface px-4 pt-2"
      style={{ paddingBottom: bottomPadding }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={!isClosing}
      collapsable={false}
      onAccessibilityEscape={requestClose}
      className="flex-1"
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          className="flex-1 bg-backdrop"
        />
      </Animated.View>
      <IsOnSurfaceContext value>
        <FooterContext value={footerView}>
          <BottomSheet
            ref={sheetRef}
            // By default the whole sheet is one accessibility element, which hides its controls.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            activeOffsetY={DRAG_THRESHOLD_Y}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            enableContentPanningGesture={isContentDraggable}
            enablePanDownToClose={!isDirty}
            keyboardBlurBehavior="restore"
            topInset={insets.top + 8}
            onClose={close}
          >
            <BottomSheetScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
              <View
                ref={contentRef}
                collapsable={false}
                className="gap-3 px-4"
                style={{ paddingBottom: footer ? footerHeight + 4 : bottomPadding }}
              >
                <View className="flex-row items-center gap-3">
                  {leading}
                  <View className={leading ? 'flex-1' : 'flex-1 pl-1'}>
                    <Text variant={subtitle ? 'strong' : 'headline'} role="heading">
                      {title}
                    </Text>
                    {subtitle && <Text variant="secondary">{subtitle}</Text>}
                  </View>
                  <IconButton icon={X} label="Close" onPress={requestClose} />
                </View>
                <SetFocusedFieldContext value={setFocusedField}>{children}</SetFocusedFieldContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </IsOnSurfaceContext>
    </View>
  );
}
