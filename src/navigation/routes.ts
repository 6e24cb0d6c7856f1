import type { ComponentType } from 'react';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { advisorScreens, type AdvisorRoutes } from '@/screens/advisor/routes';
import { backupScreens, type BackupRoutes } from '@/screens/backup/routes';
import { billingScreens, type BillingRoutes } from '@/screens/billing/routes';
import { biometricScreens, type BiometricRoutes } from '@/screens/biometrics/routes';
import { compoundScreens, type CompoundRoutes } from '@/screens/compounds/routes';
import { dataScreens, type DataRoutes } from '@/screens/data/routes';
import { doseScreens, type DoseRoutes } from '@/screens/doses/routes';
import { inventoryScreens, type InventoryRoutes } from '@/screens/inventory/routes';
import { labImportScreens, type LabImportRoutes } from '@/screens/labImport/routes';
import { labScreens, type LabRoutes } from '@/screens/labs/routes';
import { reminderScreens, type ReminderRoutes } from '@/screens/reminders/routes';
import { scheduleScreens, type ScheduleRoutes } from '@/screens/schedule/routes';
import { settingsScreens, type SettingsRoutes } from '@/screens/settings/routes';
import { syncScreens, type SyncRoutes } from '@/screens/sync/routes';

export type TabRoutes = {
  Today: undefined;
  History: { compoundId?: string } | undefined;
  Biometrics: undefined;
  Advisor: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & CompoundRoutes &
  ScheduleRoutes &
  DoseRoutes &
  InventoryRoutes &
  ReminderRoutes &
  BillingRoutes &
  BiometricRoutes &
  LabRoutes &
  LabImportRoutes &
  AdvisorRoutes &
  DataRoutes &
  BackupRoutes &
  SyncRoutes &
  SettingsRoutes;

/** The props of the stack screen named `Name`. */
export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const stackScreens: Record<string, () => ComponentType> = {
  ...compoundScreens,
  ...scheduleScreens,
  ...doseScreens,
  ...inventoryScreens,
  ...reminderScreens,
  ...billingScreens,
  ...biometricScreens,
  ...labScreens,
  ...labImportScreens,
  ...advisorScreens,
  ...dataScreens,
  ...backupScreens,
  ...syncScreens,
  ...settingsScreens,
};

declare global {
  // React Navigation reads this interface to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
