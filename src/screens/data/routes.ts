import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type DataRoutes = Record<never, never>;

export const dataScreens: ScreenLoaders<DataRoutes> = {};
