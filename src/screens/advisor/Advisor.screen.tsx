import { useNavigation } from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';

import { LockedArea } from '@/components/billing/LockedArea';
import { LockedNotice } from '@/components/billing/LockedNotice';
import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { isProviderReady } from '@/domain/advisor/providerConfig';
import { PROVIDERS } from '@/domain/advisor/providers';
import { Page } from '@/layouts/Page.layout';
import { formatCategories } from '@/lib/advisorLabels';
import { formatCount, joinDetails } from '@/lib/formatText';
import { useListConversationsQuery, useListMemoryItemsQuery } from '@/store/advisor.api';
import { useGetProviderStatusQuery } from '@/store/provider.api';

import { ConversationRow } from './components/ConversationRow';
import { SetupPrompt } from './components/SetupPrompt';
import { StarterQuestions } from './components/StarterQuestions';

const PAGE_SIZE = 25;

function MemoryAndSharing() {
  const navigation = useNavigation();
  const { config, consent } = useGetProviderStatusQuery().data ?? {};
  const memoryCount = useListMemoryItemsQuery().data?.length ?? 0;
  if (!config && memoryCount === 0) return null;
  return (
    <ListSection>
      <ListRow
        icon={Brain}
        title="Memory"
        description={memoryCount > 0 ? formatCount(memoryCount, 'item') : 'Nothing saved yet'}
        onPress={() => navigation.navigate('Memory')}
      />
      {config && (
        <ListRow
          icon={consent ? ShieldCheck : ShieldOff}
          title="What you share"
          description={
            consent?.categories.length
              ? joinDetails(config.hostname, formatCategories(consent.categories))
              : 'Nothing until you allow it'
          }
          onPress={() => navigation.navigate('DataSharing')}
        />
      )}
    </ListSection>
  );
}

export function AdvisorScreen() {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const conversationsQuery = useListConversationsQuery(limit);
  const statusQuery = useGetProviderStatusQuery();
  const isUnlocked = useFeatureAccess().isAllowed('advisor');
  const config = statusQuery.data?.config;
  const isReady = isUnlocked && Boolean(config && isProviderReady(config));
  const startChat = (draft?: string) => navigation.navigate('Chat', { draft });

  function renderIntroduction(hasConversations: boolean) {
    if (!isUnlocked) {
      const Locked = hasConversations ? LockedNotice : LockedArea;
      return <Locked feature="advisor" />;
    }
    if (!isReady) return <QueryContent query={statusQuery}>{() => <SetupPrompt />}</QueryContent>;
    if (hasConversations) return null;
    return (
      <>
        <EmptyState
          icon={MessageCircle}
          title="Ask about your log"
          message="The advisor helps you review your own records. It gives no medical advice."
        >
          <Button label="Start a conversation" onPress={startChat} />
        </EmptyState>
        <StarterQuestions onSelect={startChat} />
      </>
    );
  }

  return (
    <Page
      title="Advisor"
      subtitle={
        config && isReady
          ? joinDetails(PROVIDERS[config.providerId].label, config.model)
          : undefined
      }
      action={
        isReady ? { icon: SquarePen, label: 'New conversation', onPress: startChat } : undefined
      }
    >
      <QueryContent query={conversationsQuery}>
        {({ summaries, hasMore }) => (
          <>
            {renderIntroduction(summaries.length > 0)}
            <MemoryAndSharing />
            {summaries.length > 0 && (
              <ListSection title="Conversations">
                {summaries.map((summary) => (
                  <ConversationRow key={summary.id} conversation={summary} />
                ))}
              </ListSection>
            )}
            {hasMore && (
              <Button
                label="Show older"
                variant="text"
                onPress={() => setLimit(limit + PAGE_SIZE)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Page>
  );
}
