import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { PageHeader } from '@/layouts/PageHeader';

import type { DevEnvironment } from '../DevEnvironment';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { NotificationsSection } from './NotificationsSection';
import { ProviderSection } from './ProviderSection';
import { SampleDataSection } from './SampleDataSection';
import { SyncSection } from './SyncSection';

export function DevPanel(environment: DevEnvironment) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  if (!isOpen) {
    return (
      <Touchable
        testID="dev-panel-button"
        aria-label="Open the dev panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        className="absolute top-1/2 left-0 h-11 w-4 items-center justify-center rounded-r-lg bg-warning-tint"
      >
        <Icon icon={Wrench} color="warning" size={12} />
      </Touchable>
    );
  }
  return (
    <View className="absolute inset-0 bg-background">
      <PageHeader title="Dev panel" onBack={closePanel} />
      <ScrollView contentContainerClassName="gap-4 p-4 pb-12">
        <SampleDataSection {...environment} />
        <ClockSection {...environment} />
        <NotificationsSection {...environment} />
        <BillingSection {...environment} />
        <ProviderSection {...environment} />
        <SyncSection {...environment} />
      </ScrollView>
    </View>
  );
}
