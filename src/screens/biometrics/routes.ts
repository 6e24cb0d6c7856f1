import type { BiometricType } from '@/domain/biometrics/biometric';
import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type BiometricRoutes = {
  BiometricDetail: { type: BiometricType };
};

export const biometricScreens: ScreenLoaders<BiometricRoutes> = {
  BiometricDetail: () => require('./BiometricDetail.screen').BiometricDetailScreen,
};
