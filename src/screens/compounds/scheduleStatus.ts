import Archive from 'lucide-react-native/icons/archive';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';

import type { CompoundOverview } from '@/services/compoundOverview.service';

export const STATUS_BADGES = {
  archived: { label: 'Archived', icon: Archive, tone: 'muted' },
  locked: { label: 'Locked', icon: Lock, tone: 'warning' },
  paused: { label: 'Paused', icon: Pause, tone: 'warning' },
  finished: { label: 'Finished', icon: Flag, tone: 'muted' },
} as const;

type ScheduleStatus = keyof typeof STATUS_BADGES;

/** Why no dose is coming up. Null while the schedule runs, and for an as-needed compound. */
export function getScheduleStatus(overview: CompoundOverview): ScheduleStatus | null {
  if (overview.compound.isArchived) return 'archived';
  if (overview.isLocked) return 'locked';
  if (overview.currentVersion?.isPaused) return 'paused';
  return overview.currentVersion && !overview.nextDose ? 'finished' : null;
}
