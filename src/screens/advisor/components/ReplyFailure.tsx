import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { useFeatureAccess } from '@/components/billing/useFeatureAccess';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useToasts } from '@/components/overlays/ToastProvider';
import { Text } from '@/components/Text';
import type { MessageFailure } from '@/domain/advisor/conversation';
import { isSettingsFailure } from '@/domain/advisor/providerFailure';
import { useRetryReplyMutation } from '@/store/advisor.api';

import { useRunWithConsent } from '../hooks/useRunWithConsent';

interface ReplyFailureProps {
  conversationId: string;
  failure: MessageFailure;
  /** Only the last reply of a conversation can be retried. */
  isLast: boolean;
}

export function ReplyFailure({ conversationId, failure, isLast }: ReplyFailureProps) {
  const navigation = useNavigation();
  const { requireAccess } = useFeatureAccess();
  const { showError } = useToasts();
  const runWithConsent = useRunWithConsent({ type: 'chat', conversationId });
  const [retryReply] = useRetryReplyMutation();

  if (!isLast) return <Text variant="secondary">This reply did not finish.</Text>;

  async function retry() {
    if (!requireAccess('advisor')) return;
    await runWithConsent(() => retryReply(conversationId).unwrap()).catch(showError);
  }

  return (
    <View className="gap-2">
      <Notice
        tone={failure.code === 'cancelled' ? 'muted' : 'danger'}
        message={failure.userMessage}
      />
      <View className="flex-row flex-wrap gap-2">
        {isSettingsFailure(failure.code) && (
          <Button
            label="Open Settings"
            size="small"
            onPress={() => navigation.navigate('ProviderSettings')}
          />
        )}
        <Button label="Retry" variant="secondary" size="small" icon={RotateCw} onPress={retry} />
      </View>
    </View>
  );
}
