import type { EditorTarget } from '@/domain/schedule/editorDefaults';
import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type ScheduleRoutes = {
  ScheduleEditor: { compoundId: string } & EditorTarget;
};

export const scheduleScreens: ScreenLoaders<ScheduleRoutes> = {
  ScheduleEditor: () => require('./ScheduleEditor.screen').ScheduleEditorScreen,
};
