import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type BackupRoutes = { Restore: undefined; EraseData: undefined };

export const backupScreens: ScreenLoaders<BackupRoutes> = {
  Restore: () => require('./Restore.screen').RestoreScreen,
  EraseData: () => require('./EraseData.screen').EraseDataScreen,
};
