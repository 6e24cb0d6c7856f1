import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type AdvisorRoutes = Record<never, never>;

export const advisorScreens: ScreenLoaders<AdvisorRoutes> = {};
