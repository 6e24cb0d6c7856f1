import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type DoseRoutes = { SiteRotation: undefined };

export const doseScreens: ScreenLoaders<DoseRoutes> = {
  SiteRotation: () => require('./SiteRotation.screen').SiteRotationScreen,
};
