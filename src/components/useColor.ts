import { useCSSVariable } from 'uniwind';

import type { CompoundColor } from '@/domain/compound/compound';

export type ColorName =
  | 'background'
  | 'foreground'
  | 'surface'
  | 'surface-secondary'
  | 'muted'
  | 'separator'
  | 'accent'
  | 'accent-foreground'
  | 'accent-tint'
  | 'danger'
  | 'danger-foreground'
  | 'warning'
  | `compound-${CompoundColor}`;

/** A theme colour, for props that take no `className`. */
export function useColor(name: ColorName): string {
  return String(useCSSVariable(`--color-${name}`));
}
