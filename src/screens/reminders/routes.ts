import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type ReminderRoutes = { ReminderSettings: undefined };

export const reminderScreens: ScreenLoaders<ReminderRoutes> = {
  ReminderSettings: () => require('./ReminderSettings.screen').ReminderSettingsScreen,
};
