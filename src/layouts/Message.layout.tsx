import { use, useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReportFooterHeightContext } from '@/components/overlays/ToastProvider';
import { Text } from '@/components/Text';

interface MessageLayoutProps {
  picture: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** A full screen without a header: onboarding, recovery and the app lock. */
export function MessageLayout({ picture, title, message, footer, children }: MessageLayoutProps) {
  const insets = useSafeAreaInsets();
  const reportFooterHeight = use(ReportFooterHeightContext);
  useEffect(() => () => reportFooterHeight(0), [reportFooterHeight]);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScrollView contentContainerClassName="grow justify-center gap-3 p-4">
        <View className="items-center gap-2 px-2 pb-3">
          {picture}
          <Text variant="title" role="heading" className="mt-3 text-center">
            {title}
          </Text>
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View
        className="gap-2 px-4 pt-2"
        style={{ paddingBottom: insets.bottom + 8 }}
        onLayout={(event) => reportFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  );
}
