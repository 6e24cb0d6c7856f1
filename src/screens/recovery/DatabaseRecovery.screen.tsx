import DatabaseZap from 'lucide-react-native/icons/database-zap';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { MessageLayout } from '@/layouts/Message.layout';
import { useSaveDatabaseCopyMutation } from '@/store/app.api';
import { getErrorMessage, toErrorDescription } from '@/store/errors';

interface DatabaseRecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseRecoveryScreen({ error, onRetry }: DatabaseRecoveryScreenProps) {
  const [saveCopy, saveState] = useSaveDatabaseCopyMutation();
  const { code, userMessage } = toErrorDescription(error);
  return (
    <MessageLayout
      picture={<IconBadge icon={DatabaseZap} color="warning" size={88} />}
      title="Your log could not be opened"
      message="Nothing has been deleted or reset. Try again, and save a copy of the file before you reinstall the app."
      footer={
        <>
          <Button label="Retry" onPress={onRetry} />
          <Button
            label="Save a copy"
            variant="secondary"
            isLoading={saveState.isLoading}
            onPress={() => saveCopy()}
          />
        </>
      }
    >
      {code !== 'unexpected' && <Notice tone="warning" message={userMessage} />}
      <Notice message="Reminders that are already set will still arrive, but no new ones can be added until the log opens." />
      {saveState.error && <Notice tone="danger" message={getErrorMessage(saveState.error)} />}
    </MessageLayout>
  );
}
