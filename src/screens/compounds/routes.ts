import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type CompoundRoutes = {
  Compounds: undefined;
  CompoundDetail: { compoundId: string };
  /** Without an id, it adds a compound. */
  CompoundEditor: { compoundId?: string } | undefined;
};

export const compoundScreens: ScreenLoaders<CompoundRoutes> = {
  Compounds: () => require('./Compounds.screen').CompoundsScreen,
  CompoundDetail: () => require('./CompoundDetail.screen').CompoundDetailScreen,
  CompoundEditor: () => require('./CompoundEditor.screen').CompoundEditorScreen,
};
