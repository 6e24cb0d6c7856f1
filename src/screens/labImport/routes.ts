import type { ScreenLoaders } from '@/navigation/screenLoaders';

import type { PageSource } from './hooks/useLabPages';

export type LabImportRoutes = {
  LabImport: { source: PageSource };
  LabOriginal: { reportId: string };
};

export const labImportScreens: ScreenLoaders<LabImportRoutes> = {
  LabImport: () => require('./LabImport.screen').LabImportScreen,
  LabOriginal: () => require('./LabOriginal.screen').LabOriginalScreen,
};
