import BellRing from 'lucide-react-native/icons/bell-ring';

import { AppMark } from '@/components/AppMark';
import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { SwitchRow } from '@/components/list/SwitchRow';
import { useSavePreferences } from '@/components/useSavePreferences';
import { MessageLayout } from '@/layouts/Message.layout';
import { usePreferences } from '@/store/hooks';
import { useRequestNotificationPermissionMutation } from '@/store/reminders.api';

export function NotificationsStep({ onContinue }: { onContinue: () => void }) {
  const { showsNamesInNotifications } = usePreferences();
  const savePreferences = useSavePreferences();
  const [requestPermission, { isLoading }] = useRequestNotificationPermissionMutation();

  async function allowNotifications() {
    // Whatever the outcome, Today reports a missing permission.
    await requestPermission();
    onContinue();
  }

  return (
    <MessageLayout
      picture={<IconBadge icon={BellRing} size={72} />}
      title="Never miss a dose"
      message="Vialnote needs notifications to remind you when a dose is due. They are set on this phone and work offline."
      footer={
        <>
          <Button label="Allow notifications" isLoading={isLoading} onPress={allowNotifications} />
          <Button label="Not now" variant="text" onPress={onContinue} />
        </>
      }
    >
      <ListSection title="What you will see">
        <ListRow
          leading={<AppMark size={40} />}
          title="Time for your night dose"
          description={
            showsNamesInNotifications ? 'The compound’s name and amount' : 'No name, no amount'
          }
        />
      </ListSection>
      <ListSection footer="Anyone who can see your lock screen can read a notification.">
        <SwitchRow
          title="Show names and amounts"
          isOn={showsNamesInNotifications}
          onChange={(isOn) => savePreferences({ showsNamesInNotifications: isOn })}
        />
      </ListSection>
    </MessageLayout>
  );
}
