import type { LucideIcon } from 'lucide-react-native';

import { useColor, type ColorName } from './useColor';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ icon: Glyph, color = 'foreground', size = 20, strokeWidth = 2 }: IconProps) {
  return <Glyph aria-hidden color={useColor(color)} size={size} strokeWidth={strokeWidth} />;
}
