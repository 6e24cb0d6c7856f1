import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';

import type { Compound } from '@/domain/compound/compound';
import { isInjectionRoute } from '@/domain/compound/route';

import { IconBadge } from './IconBadge';

interface CompoundBadgeProps {
  compound: Pick<Compound, 'color' | 'route'>;
  size?: number;
}

export function CompoundBadge({ compound: { color, route }, size }: CompoundBadgeProps) {
  const icon = isInjectionRoute(route) ? Syringe : Pill;
  return <IconBadge icon={icon} color={`compound-${color}`} size={size} />;
}
