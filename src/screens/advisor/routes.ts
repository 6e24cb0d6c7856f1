import type { DataCategory } from '@/domain/advisor/dataCategory';
import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type AdvisorRoutes = {
  Chat: { conversationId?: string; draft?: string } | undefined;
  Memory: undefined;
  ProviderSettings: undefined;
  DataSharing: undefined;
  AdvisorContext: { categories: DataCategory[]; conversationId?: string };
};

export const advisorScreens: ScreenLoaders<AdvisorRoutes> = {
  Chat: () => require('./Chat.screen').ChatScreen,
  Memory: () => require('./Memory.screen').MemoryScreen,
  ProviderSettings: () => require('./ProviderSettings.screen').ProviderSettingsScreen,
  DataSharing: () => require('./DataSharing.screen').DataSharingScreen,
  AdvisorContext: () => require('./AdvisorContext.screen').AdvisorContextScreen,
};
