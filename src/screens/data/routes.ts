import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type DataRoutes = {
  Data: undefined;
  Import: undefined;
  Report: undefined;
};

export const dataScreens: ScreenLoaders<DataRoutes> = {
  Data: () => require('./Data.screen').DataScreen,
  Import: () => require('./Import.screen').ImportScreen,
  Report: () => require('./Report.screen').ReportScreen,
};
