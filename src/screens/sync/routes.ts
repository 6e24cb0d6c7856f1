import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type SyncRoutes = { Sync: undefined };

export const syncScreens: ScreenLoaders<SyncRoutes> = {
  Sync: () => require('./Sync.screen').SyncScreen,
};
