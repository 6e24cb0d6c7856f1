import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type DoseRoutes = Record<never, never>;

export const doseScreens: ScreenLoaders<DoseRoutes> = {};
