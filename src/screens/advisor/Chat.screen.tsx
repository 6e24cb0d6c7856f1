import { skipToken } from '@reduxjs/toolkit/query/react';
import Brain from 'lucide-react-native/icons/brain';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LockedNotice } from '@/components/billing/LockedNotice';
import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { Notice } from '@/components/Notice';
import { useToasts } from '@/components/overlays/ToastProvider';
import { QueryContent } from '@/components/QueryContent';
import { isProviderReady } from '@/domain/advisor/providerConfig';
import { Page, PAGE_CONTENT_STYLE } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/routes';
import {
  useGetConversationQuery,
  useSendMessageMutation,
  useStopReplyMutation,
} from '@/store/advisor.api';
import { getErrorMessage } from '@/store/errors';
import { useGetProviderStatusQuery } from '@/store/provider.api';

import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { STARTER_QUESTIONS, StarterQuestions } from './components/StarterQuestions';
import { useFollowEnd } from './hooks/useFollowEnd';
import { useRunWithConsent } from './hooks/useRunWithConsent';

const PAGE_SIZE = 30;

export function ChatScreen({ navigation, route: { params } }: ScreenProps<'Chat'>) {
  const conversationId = params?.conversationId;
  const [draft, setDraft] = useState(params?.draft ?? '');
  // A second tap can arrive before the render that empties the composer.
  const isDraftSubmittedRef = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useGetConversationQuery(conversationId ? { conversationId, limit } : skipToken);
  const { config, consent } = useGetProviderStatusQuery().data ?? {};
  const [sendMessage] = useSendMessageMutation();
  const [stopReply] = useStopReplyMutation();
  const runWithConsent = useRunWithConsent({ type: 'chat', conversationId });
  const { isAllowed } = useFeatureAccess();
  const { showError } = useToasts();
  const { scrollProps, followEnd } = useFollowEnd();
  const insets = useSafeAreaInsets();
  useDiscardGuard(draft.trim() !== '' && !STARTER_QUESTIONS.some(({ text }) => text === draft));

  async function sendDraft() {
    const sentConversationId = await sendMessage({ conversationId, text: draft }).unwrap();
    setDraft('');
    navigation.setParams({ conversationId: sentConversationId });
    Keyboard.dismiss();
    followEnd();
    return true;
  }

  async function send() {
    if (isDraftSubmittedRef.current) return;
    isDraftSubmittedRef.current = true;
    setErrorMessage(undefined);
    const isSent = await runWithConsent(sendDraft).catch((error) =>
      setErrorMessage(getErrorMessage(error)),
    );
    if (!isSent) isDraftSubmittedRef.current = false;
  }

  function changeDraft(text: string) {
    isDraftSubmittedRef.current = false;
    setErrorMessage(undefined);
    setDraft(text);
  }

  function renderFooter() {
    if (!isAllowed('advisor')) return <LockedNotice feature="advisor" />;
    if (config === null || (config && !isProviderReady(config))) {
      return (
        <Button label="Set up a provider" onPress={() => navigation.navigate('ProviderSettings')} />
      );
    }
    return (
      <Composer
        draft={draft}
        errorMessage={errorMessage}
        isReplying={query.data?.messages.at(-1)?.status === 'streaming'}
        onChangeDraft={changeDraft}
        onSend={send}
        onStop={() => conversationId && stopReply(conversationId).unwrap().catch(showError)}
      />
    );
  }

  return (
    <Page
      title={query.data?.title ?? (conversationId ? 'Conversation' : 'New conversation')}
      action={{ icon: Brain, label: 'Memory', onPress: () => navigation.navigate('Memory') }}
      footer={renderFooter()}
      isScrollable={false}
    >
      <KeyboardChatScrollView
        {...scrollProps}
        offset={insets.bottom}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[PAGE_CONTENT_STYLE, { gap: 16 }]}
      >
        {conversationId ? (
          <QueryContent query={query}>
            {({ messages, hasEarlierMessages }) => (
              <>
                {hasEarlierMessages && (
                  <Button
                    label="Show earlier messages"
                    variant="text"
                    onPress={() => setLimit(limit + PAGE_SIZE)}
                  />
                )}
                <MessageList messages={messages} />
              </>
            )}
          </QueryContent>
        ) : (
          <>
            {consent?.categories.every((category) => category === 'messages') && (
              <Notice
                message="The advisor cannot see your log until you share it."
                action={{
                  label: 'Choose what to share',
                  onPress: () => navigation.navigate('DataSharing'),
                }}
              />
            )}
            <StarterQuestions onSelect={changeDraft} />
          </>
        )}
      </KeyboardChatScrollView>
    </Page>
  );
}
