import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type LabImportRoutes = Record<never, never>;

export const labImportScreens: ScreenLoaders<LabImportRoutes> = {};
