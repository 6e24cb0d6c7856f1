import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';

import type { Slot } from '@/domain/schedule/slot';

export const SLOT_ICONS: Record<Slot, LucideIcon> = { morning: Sunrise, noon: Sun, night: Moon };
