import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type CompoundRoutes = Record<never, never>;

export const compoundScreens: ScreenLoaders<CompoundRoutes> = {};
