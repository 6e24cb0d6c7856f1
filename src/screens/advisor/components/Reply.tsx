import Brain from 'lucide-react-native/icons/brain';
import Copy from 'lucide-react-native/icons/copy';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useToasts } from '@/components/overlays/ToastProvider';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColor } from '@/components/useColor';
import type { MemoryItem } from '@/domain/advisor/memoryItem';
import type { MessageDetail } from '@/services/advisor/conversation.service';
import { selectStreamedText } from '@/store/advisorStream.slice';
import { useAdapters, useAppSelector } from '@/store/hooks';

import { useDeleteMemoryItem } from '../hooks/useDeleteMemoryItem';
import { ReplyFailure } from './ReplyFailure';
import { ReplyMarkdown } from './ReplyMarkdown';
import { SuggestionCardView } from './SuggestionCardView';

/** The only component that subscribes to the stream, so the only one that renders for a token. */
function StreamingReply({ message: { id, conversationId } }: { message: MessageDetail }) {
  const text = useAppSelector((state) => selectStreamedText(state, conversationId, id));
  const accentColor = useColor('accent');
  return (
    <View className="gap-2.5 px-1">
      {text ? <ReplyMarkdown text={text} /> : null}
      <View className="min-h-11 flex-row items-center gap-2">
        <ActivityIndicator aria-hidden color={accentColor} />
        <Text variant="secondary" aria-live="polite">
          {text ? 'Writing…' : 'Thinking…'}
        </Text>
      </View>
    </View>
  );
}

function SavedMemory({ item }: { item: MemoryItem }) {
  const deleteItem = useDeleteMemoryItem();
  return (
    <View className="flex-row items-center gap-2 rounded-3xl bg-accent-tint pl-3">
      <Icon icon={Brain} color="accent" size={16} />
      <Text variant="secondary" tone="foreground" className="flex-1 py-2">
        Remembered: {item.text}
      </Text>
      <Touchable
        aria-label={`Undo remembering ${item.text}`}
        onPress={() => deleteItem(item)}
        className="min-h-11 justify-center pr-4 pl-2"
      >
        <Text variant="label" tone="accent">
          Undo
        </Text>
      </Touchable>
    </View>
  );
}

function CopyButton({ text }: { text: string }) {
  const { clipboard } = useAdapters();
  const { showToast, showError } = useToasts();
  const copy = () =>
    clipboard.setText(text).then(() => showToast({ message: 'Copied' }), showError);
  return (
    <View className="-my-2 self-end">
      <IconButton icon={Copy} variant="plain" label="Copy reply" onPress={copy} />
    </View>
  );
}

export function Reply({ message, isLast }: { message: MessageDetail; isLast: boolean }) {
  const { conversationId, text, status, failure, cards, memoryItems } = message;
  if (status === 'streaming') return <StreamingReply message={message} />;
  return (
    <View className="gap-3">
      {text ? (
        <View className="px-1">
          <ReplyMarkdown text={text} />
          <CopyButton text={text} />
        </View>
      ) : null}
      {cards.map((card) => (
        <SuggestionCardView key={card.id} card={card} />
      ))}
      {memoryItems.map((item) => (
        <SavedMemory key={item.id} item={item} />
      ))}
      {failure && (
        <ReplyFailure conversationId={conversationId} failure={failure} isLast={isLast} />
      )}
      {!text && !failure && cards.length + memoryItems.length === 0 && (
        <Text variant="secondary">The advisor had nothing to add.</Text>
      )}
    </View>
  );
}
