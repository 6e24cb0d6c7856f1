import type { ComponentType } from 'react';

/** Each loader calls `require`, so that a screen's module is evaluated on first navigation. */
export type ScreenLoaders<Routes> = Record<keyof Routes, () => ComponentType>;
