import type { ScreenLoaders } from '@/navigation/screenLoaders';

export type LabRoutes = {
  Labs: undefined;
  LabReport: { reportId: string };
  /** Without params, a new report. With `isTemplate`, a new one with the markers of `reportId`. */
  LabReportEditor: { reportId: string; isTemplate?: boolean } | undefined;
  /** `qualifiedName` is that of any of the marker's results. */
  LabMarker: { qualifiedName: string };
};

export const labScreens: ScreenLoaders<LabRoutes> = {
  Labs: () => require('./Labs.screen').LabsScreen,
  LabReport: () => require('./LabReport.screen').LabReportScreen,
  LabReportEditor: () => require('./LabReportEditor.screen').LabReportEditorScreen,
  LabMarker: () => require('./LabMarker.screen').LabMarkerScreen,
};
