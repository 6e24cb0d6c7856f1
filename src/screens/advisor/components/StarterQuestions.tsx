import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';

export const STARTER_QUESTIONS = [
  { icon: CalendarCheck, text: 'Which doses do I miss most often?' },
  { icon: ChartLine, text: 'How has my weight changed?' },
  { icon: FlaskConical, text: 'Which lab results are flagged?' },
  { icon: Stethoscope, text: 'Summarize my log for my next appointment' },
];

export function StarterQuestions({ onSelect }: { onSelect: (question: string) => void }) {
  return (
    <ListSection title="Try asking">
      {STARTER_QUESTIONS.map(({ icon, text }) => (
        <ListRow key={text} icon={icon} title={text} onPress={() => onSelect(text)} />
      ))}
    </ListSection>
  );
}
