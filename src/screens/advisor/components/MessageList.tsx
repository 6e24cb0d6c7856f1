import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatCategories } from '@/lib/advisorLabels';
import { joinDetails } from '@/lib/formatText';
import type { MessageDetail } from '@/services/advisor/conversation.service';

import { Reply } from './Reply';

function describeRequest(reply: MessageDetail | undefined): string | null {
  if (!reply?.hostname) return null;
  return joinDetails(`Sent to ${reply.hostname}`, formatCategories(reply.categories));
}

interface MessageRowProps {
  message: MessageDetail;
  isLast: boolean;
  requestNote: string | null;
}

const MessageRow = memo(function MessageRow({ message, isLast, requestNote }: MessageRowProps) {
  if (message.role === 'assistant') return <Reply message={message} isLast={isLast} />;
  return (
    <View className="gap-3">
      {requestNote && (
        <View className="flex-row items-center justify-center gap-1.5 px-2">
          <Icon icon={ShieldCheck} color="muted" size={14} />
          <Text variant="caption" className="shrink">
            {requestNote}
          </Text>
        </View>
      )}
      <View className="max-w-[85%] self-end rounded-3xl rounded-br-md bg-accent px-4 py-3">
        <Text tone="accent-foreground" selectable>
          {message.text}
        </Text>
      </View>
    </View>
  );
});

/** Notes the host and categories above the first question, and wherever they change. */
export function MessageList({ messages }: { messages: MessageDetail[] }) {
  return messages.map((message, index) => {
    const requestNote = describeRequest(messages[index + 1]);
    return (
      <MessageRow
        key={message.id}
        message={message}
        isLast={index === messages.length - 1}
        requestNote={requestNote === describeRequest(messages[index - 1]) ? null : requestNote}
      />
    );
  });
}
