import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { AppMark } from '@/components/AppMark';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useDialogs } from '@/components/overlays/DialogProvider';
import { MessageLayout } from '@/layouts/Message.layout';

/** The screen to open above Today once onboarding ends. */
export type FirstScreen = 'Import' | 'Restore';

export function WelcomeStep({ onContinue }: { onContinue: (firstScreen?: FirstScreen) => void }) {
  const { choose } = useDialogs();

  async function chooseExistingData() {
    const firstScreen = await choose<FirstScreen>({
      title: 'Bring your log with you',
      message: 'You will pick the file after two short steps.',
      options: [
        { value: 'Restore', label: 'Restore a backup' },
        { value: 'Import', label: 'Import a spreadsheet' },
      ],
    });
    if (firstScreen) onContinue(firstScreen);
  }

  return (
    <MessageLayout
      picture={<AppMark size={96} />}
      title="Welcome to Vialnote"
      message="A private log for GLP-1s, peptides and hormones."
      footer={
        <>
          <Button label="Get started" onPress={() => onContinue()} />
          <Button label="Import or restore" variant="text" onPress={chooseExistingData} />
        </>
      }
    >
      <ListSection>
        <ListRow
          icon={BellRing}
          title="Stay on schedule"
          description="A reminder for every dose, and one tap to log it."
        />
        <ListRow
          icon={ChartLine}
          title="See the whole picture"
          description="Doses beside your weight, glucose and blood pressure."
        />
        <ListRow
          icon={ShieldCheck}
          title="Yours alone"
          description="No account, no ads. Your log stays on your phone."
        />
      </ListSection>
    </MessageLayout>
  );
}
