import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/list/ListRow';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { NameSheet } from '@/components/overlays/NameSheet';
import { useOpenSheet } from '@/components/overlays/SheetHost';
import { useToasts } from '@/components/overlays/ToastProvider';
import { toLocalDate } from '@/domain/time/localDate';
import { formatRelativeDate } from '@/lib/formatDate';
import { joinDetails } from '@/lib/formatText';
import type { ConversationSummary } from '@/services/advisor/conversation.service';
import { useDeleteConversationMutation, useRenameConversationMutation } from '@/store/advisor.api';
import { useFormatter, useTodayDate } from '@/store/hooks';

const STATUS_LABELS = { streaming: 'Replying…', failed: 'Reply not finished', done: null };

export function ConversationRow({ conversation }: { conversation: ConversationSummary }) {
  const { id, title, lastMessageAt, lastMessageStatus } = conversation;
  const navigation = useNavigation();
  const { choose, confirm } = useDialogs();
  const openSheet = useOpenSheet();
  const { showError } = useToasts();
  const [deleteConversation] = useDeleteConversationMutation();
  const [renameConversation] = useRenameConversationMutation();
  const instant = new Date(lastMessageAt);
  const date = formatRelativeDate(toLocalDate(instant), useTodayDate());
  const time = useFormatter().formatTimeOfInstant(instant);

  function openRenameSheet() {
    return openSheet(
      <NameSheet
        title="Rename conversation"
        submitLabel="Save"
        initialName={title}
        onSubmit={(name) => renameConversation({ conversationId: id, title: name })}
      />,
    );
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this conversation?',
      message: 'This cannot be undone. Saved memory and changes that you applied stay.',
      confirmLabel: 'Delete conversation',
      isDestructive: true,
    });
    if (isConfirmed) await deleteConversation(id).unwrap().catch(showError);
  }

  async function showOptions() {
    const choice = await choose({
      title,
      options: [
        { value: 'rename', label: 'Rename', variant: 'secondary' },
        { value: 'delete', label: 'Delete', variant: 'dangerText' },
      ],
    });
    if (choice === 'rename') await openRenameSheet();
    if (choice === 'delete') await confirmDeletion();
  }

  return (
    <ListRow
      title={title}
      description={joinDetails(date, time, STATUS_LABELS[lastMessageStatus])}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      onLongPress={showOptions}
      control={
        <IconButton
          icon={Ellipsis}
          variant="plain"
          label={`Options for ${title}`}
          onPress={showOptions}
        />
      }
    />
  );
}
