import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import { QueryContent } from '@/components/QueryContent';
import type { Consent } from '@/domain/advisor/consent';
import type { Destination } from '@/domain/advisor/providerConfig';
import { toLocalDate } from '@/domain/time/localDate';
import { Page } from '@/layouts/Page.layout';
import { describeProvider } from '@/lib/advisorLabels';
import { formatShortDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import { useTodayDate } from '@/store/hooks';
import {
  useGetProviderStatusQuery,
  useGrantConsentMutation,
  useWithdrawConsentMutation,
} from '@/store/provider.api';

import { CategoryList } from './components/CategoryList';
import { SetupPrompt } from './components/SetupPrompt';
import { ConsentSheet } from './Consent.sheet';

function CurrentConsent({ consent }: { consent: Consent }) {
  const navigation = useNavigation();
  const today = useTodayDate();
  const { showError } = useToasts();
  const [grantConsent] = useGrantConsentMutation();
  const { providerId, hostname, categories, grantedAt } = consent;
  const grantedDate = formatShortDate(toLocalDate(new Date(grantedAt)), today);
  return (
    <>
      <ListSection>
        <ListRow
          icon={ShieldCheck}
          title={`Sharing with ${describeProvider(providerId)}`}
          description={joinDetails(hostname, `allowed ${grantedDate}`)}
        />
        <ListRow
          icon={Eye}
          title="See what is sent"
          onPress={() => navigation.navigate('AdvisorContext', { categories })}
        />
      </ListSection>
      <CategoryList
        categories={categories}
        onChange={(changedCategories) =>
          grantConsent({ destination: consent, categories: changedCategories })
            .unwrap()
            .catch(showError)
        }
      />
    </>
  );
}

function NoConsent({ destination }: { destination: Destination }) {
  const openSheet = useOpenSheet();
  return (
    <EmptyState
      icon={ShieldOff}
      title="Nothing is shared"
      message={`The advisor asks before it sends anything to ${destination.hostname}.`}
    >
      <Button
        label="Choose what to share"
        onPress={() =>
          openSheet(<ConsentSheet destination={destination} purpose={{ type: 'chat' }} />)
        }
      />
    </EmptyState>
  );
}

export function DataSharingScreen() {
  const query = useGetProviderStatusQuery();
  const { showToast, showError } = useToasts();
  const [withdrawConsent] = useWithdrawConsentMutation();

  async function withdraw() {
    const { error } = await withdrawConsent();
    if (error) return showError(error);
    showToast({
      message: 'Permission withdrawn',
      description: 'Your conversations and memory are kept.',
    });
  }

  return (
    <Page
      title="AI data sharing"
      footer={
        query.data?.consent && (
          <Button label="Withdraw permission" variant="dangerText" onPress={withdraw} />
        )
      }
    >
      <QueryContent query={query}>
        {({ config, consent }) => {
          if (!config) return <SetupPrompt />;
          return consent ? (
            <CurrentConsent consent={consent} />
          ) : (
            <NoConsent destination={config} />
          );
        }}
      </QueryContent>
    </Page>
  );
}
