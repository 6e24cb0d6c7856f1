import { ActiveCompoundList } from '@/components/billing/ActiveCompoundList';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useToasts } from '@/components/overlays/ToastProvider';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenSubscriptionManagementMutation } from '@/store/billing.api';
import { useAdapters } from '@/store/hooks';
import { useEntitlement } from '@/store/useEntitlement';

import { CurrentPlanCard } from './components/CurrentPlanCard';
import { StoreNoticeCard } from './components/StoreNoticeCard';
import { StoreWait } from './components/StoreWait';
import { useStoreRequests } from './hooks/useStoreRequests';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>) {
  const { storeName } = useAdapters().billing;
  const entitlement = useEntitlement();
  const { isWaiting, notice, restore, stopWaiting } = useStoreRequests();
  const [openSubscriptionManagement] = useOpenSubscriptionManagementMutation();
  const { showError } = useToasts();
  const isSubscriber = entitlement.tier === 'pro' && entitlement.source !== 'lifetime';

  return (
    <Page
      title="Subscription"
      footer={
        isWaiting ? (
          <StoreWait onCancel={stopWaiting} />
        ) : (
          notice && <StoreNoticeCard notice={notice} />
        )
      }
    >
      <CurrentPlanCard />
      <ActiveCompoundList title="Active compound" />
      <ListSection>
        {isSubscriber && (
          <ListRow
            title="Switch to lifetime"
            description="Pay once, with no renewal"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {/* On every plan: a lifetime or lapsed user can still have a subscription to cancel or fix. */}
        <ListRow
          title="Manage subscription"
          description={`Change or cancel in ${storeName}`}
          onPress={() => openSubscriptionManagement().unwrap().catch(showError)}
        />
        <ListRow
          title="Restore purchases"
          description="For a new phone or a reinstall"
          isDisabled={isWaiting}
          onPress={restore}
        />
      </ListSection>
      <ListSection>
        <ListRow title="Terms of use" onPress={() => navigation.navigate('Terms')} />
        <ListRow title="Privacy policy" onPress={() => navigation.navigate('PrivacyPolicy')} />
      </ListSection>
    </Page>
  );
}
