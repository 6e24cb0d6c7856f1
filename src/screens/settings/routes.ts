import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type SettingsRoutes = { Disclaimer: undefined };

export const settingsScreens: ScreenLoaders<SettingsRoutes> = {
  Disclaimer: () => require('./Disclaimer.screen').DisclaimerScreen,
};
