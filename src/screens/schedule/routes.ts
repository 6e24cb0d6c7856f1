import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type ScheduleRoutes = Record<never, never>;

export const scheduleScreens: ScreenLoaders<ScheduleRoutes> = {};
