import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type BackupRoutes = Record<never, never>;

export const backupScreens: ScreenLoaders<BackupRoutes> = {};
