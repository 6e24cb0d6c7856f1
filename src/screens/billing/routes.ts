import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type BillingRoutes = Record<never, never>;

export const billingScreens: ScreenLoaders<BillingRoutes> = {};
