import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type SyncRoutes = Record<never, never>;

export const syncScreens: ScreenLoaders<SyncRoutes> = {};
