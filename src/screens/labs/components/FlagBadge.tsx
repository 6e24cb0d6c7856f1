import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { Badge } from '@/components/Badge';
import type { LabFlag } from '@/domain/labs/labReport';
import { LAB_FLAG_LABELS } from '@/lib/formatLab';

const BADGE_PROPS = {
  low: { tone: 'warning', icon: ArrowDown },
  normal: { tone: 'accent' },
  high: { tone: 'danger', icon: ArrowUp },
  unknown: { tone: 'muted' },
} as const;

export function FlagBadge({ flag }: { flag: LabFlag }) {
  return <Badge label={LAB_FLAG_LABELS[flag]} {...BADGE_PROPS[flag]} />;
}
