import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Siren from 'lucide-react-native/icons/siren';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';

export function DisclaimerList() {
  return (
    <ListSection>
      <ListRow
        icon={NotebookPen}
        title="A logging tool only"
        description="Vialnote is not a medical device. It gives no medical advice, diagnosis, treatment or dosing instructions."
      />
      <ListRow
        icon={Stethoscope}
        title="Your clinician decides"
        description="Ask them before you start, change or stop anything."
      />
      <ListRow
        icon={Sparkles}
        title="AI can be wrong"
        description="The optional advisor only helps you review your own log."
      />
      <ListRow
        icon={Siren}
        iconColor="danger"
        title="In an emergency"
        description="Call your local emergency number."
      />
    </ListSection>
  );
}
