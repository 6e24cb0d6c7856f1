import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type SettingsRoutes = Record<never, never>;

export const settingsScreens: ScreenLoaders<SettingsRoutes> = {};
