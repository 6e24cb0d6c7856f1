import BellRing from 'lucide-react-native/icons/bell-ring';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useToasts } from '@/components/overlays/ToastProvider';
import { toLocalDate } from '@/domain/time/localDate';
import { formatRelativeDate } from '@/lib/formatDate';
import { useFormatter, useTodayDate } from '@/store/hooks';
import { useGetReminderStatusQuery, useSendTestReminderMutation } from '@/store/reminders.api';

export function ReminderStatusCard() {
  const today = useTodayDate();
  const formatter = useFormatter();
  const { showToast, showError } = useToasts();
  const { data: status, isError } = useGetReminderStatusQuery();
  const [sendTestReminder] = useSendTestReminderMutation();
  const formatDay = (instant: string) => formatRelativeDate(toLocalDate(new Date(instant)), today);

  function describeNextReminder() {
    if (!status) return isError ? 'Unknown' : undefined;
    if (!status.nextReminderAt) return 'None set';
    return `${formatDay(status.nextReminderAt)}, ${formatter.formatTimeOfInstant(new Date(status.nextReminderAt))}`;
  }

  async function sendTest() {
    const { error } = await sendTestReminder();
    if (error) showError(error);
    else showToast({ message: 'A test reminder arrives in 5 seconds' });
  }

  return (
    <ListSection
      title="Status"
      footer="More are set each time you open Vialnote. A notification warns you before they run out."
    >
      <ListRow title="Next reminder" value={describeNextReminder()} />
      {status?.lastReminderAt ? (
        <ListRow title="Set ahead until" value={formatDay(status.lastReminderAt)} />
      ) : null}
      <ListRow
        title="Send a test reminder"
        titleTone="accent"
        trailing={<Icon icon={BellRing} color="accent" />}
        onPress={sendTest}
      />
    </ListSection>
  );
}
