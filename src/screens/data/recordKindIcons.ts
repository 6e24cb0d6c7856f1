import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Syringe from 'lucide-react-native/icons/syringe';

import type { RecordKind } from '@/domain/import/importRecord';

export const RECORD_KIND_ICONS: Record<RecordKind, LucideIcon> = {
  protocol: CalendarClock,
  dose: Syringe,
  biometric: Activity,
  lab: FlaskConical,
};
