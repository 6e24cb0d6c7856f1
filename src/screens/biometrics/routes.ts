import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type BiometricRoutes = Record<never, never>;

export const biometricScreens: ScreenLoaders<BiometricRoutes> = {};
