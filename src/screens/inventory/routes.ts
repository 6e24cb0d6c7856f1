import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type InventoryRoutes = Record<never, never>;

export const inventoryScreens: ScreenLoaders<InventoryRoutes> = {};
