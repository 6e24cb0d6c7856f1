import { createContext, use } from 'react';

/** True inside a card, sheet, dialog or header, whose background is the surface colour. */
export const IsOnSurfaceContext = createContext(false);

/** The background class that stands out from the enclosing one. */
export function useRaisedBackground(): string {
  return use(IsOnSurfaceContext) ? 'bg-surface-secondary' : 'bg-surface';
}
