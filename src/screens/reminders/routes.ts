import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type ReminderRoutes = Record<never, never>;

export const reminderScreens: ScreenLoaders<ReminderRoutes> = {};
