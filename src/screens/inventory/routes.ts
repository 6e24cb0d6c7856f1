import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type InventoryRoutes = {
  Inventory: undefined;
  CompoundStock: { compoundId: string };
  VialDetail: { vialId: string };
};

export const inventoryScreens: ScreenLoaders<InventoryRoutes> = {
  Inventory: () => require('./Inventory.screen').InventoryScreen,
  CompoundStock: () => require('./CompoundStock.screen').CompoundStockScreen,
  VialDetail: () => require('./VialDetail.screen').VialDetailScreen,
};
