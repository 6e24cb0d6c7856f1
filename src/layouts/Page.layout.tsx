import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { use, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReportFooterHeightContext } from '@/components/overlays/ToastProvider';

import { PageHeader, type PageHeaderProps } from './PageHeader';

const PAGE_PADDING = 16;

/** For the `contentContainerStyle` of a list that scrolls in place of the page. */
export const PAGE_CONTENT_STYLE = { padding: PAGE_PADDING, paddingTop: 14 };

interface PageProps extends Omit<PageHeaderProps, 'onBack'> {
  /** Stays between the header and the scrolling content. */
  pinned?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** false gives `children` the whole area without padding, for a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen. A tab has the large header; a pushed screen has a Back button. */
export function Page({ pinned, footer, isScrollable = true, children, ...headerProps }: PageProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const reportFooterHeight = use(ReportFooterHeightContext);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  useFocusEffect(
    useCallback(() => {
      reportFooterHeight(footerHeight);
      return () => reportFooterHeight(0);
    }, [reportFooterHeight, footerHeight]),
  );

  return (
    <View className="flex-1 bg-background">
      <PageHeader {...headerProps} onBack={isTab ? undefined : navigation.goBack} />
      {pinned}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 2 * PAGE_PADDING}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
          contentContainerStyle={[
            PAGE_CONTENT_STYLE,
            { gap: 12, paddingBottom: PAGE_PADDING + contentInset },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1" style={{ paddingBottom: contentInset }}>
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 bg-background px-4 pt-2"
            style={{ paddingBottom: bottomInset + 8 }}
            onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
