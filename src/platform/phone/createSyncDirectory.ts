import { Platform } from 'react-native';

import type { SyncDirectory } from '../syncDirectory';
import { createAndroidSyncDirectory } from './createAndroidSyncDirectory';
import { createIosSyncDirectory } from './createIosSyncDirectory';

export function createSyncDirectory(): SyncDirectory {
  if (Platform.OS === 'android') return createAndroidSyncDirectory(Platform.constants.Model);
  return createIosSyncDirectory(Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone');
}
