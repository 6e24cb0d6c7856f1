import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type LabRoutes = Record<never, never>;

export const labScreens: ScreenLoaders<LabRoutes> = {};
