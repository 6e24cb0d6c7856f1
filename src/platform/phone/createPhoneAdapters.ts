import { randomUUID } from 'expo-crypto';

import type { PlatformAdapters } from '../PlatformAdapters';
import { createAppLifecycle } from './createAppLifecycle';
import { createBackgroundScheduler } from './createBackgroundScheduler';
import { createBackgroundTime } from './createBackgroundTime';
import { createBilling } from './createBilling';
import { createCamera } from './createCamera';
import { createClipboard } from './createClipboard';
import { createDatabaseDriver } from './createDatabaseDriver';
import { createDateTimePicker } from './createDateTimePicker';
import { createDocumentPicker } from './createDocumentPicker';
import { createFileStore } from './createFileStore';
import { createHaptics } from './createHaptics';
import { createHttp } from './createHttp';
import { createKeyValueStore } from './createKeyValueStore';
import { createLinks } from './createLinks';
import { createLocale } from './createLocale';
import { createNotifications } from './createNotifications';
import { createPdfPrinter } from './createPdfPrinter';
import { createPdfRenderer } from './createPdfRenderer';
import { createPhotoLibrary } from './createPhotoLibrary';
import { createSecureStorage } from './createSecureStorage';
import { createShareSheet } from './createShareSheet';
import { createSyncDirectory } from './createSyncDirectory';

export function createPhoneAdapters(): PlatformAdapters {
  const locale = createLocale();
  return {
    appLifecycle: createAppLifecycle(),
    backgroundScheduler: createBackgroundScheduler(),
    backgroundTime: createBackgroundTime(),
    billing: createBilling(),
    camera: createCamera(),
    clipboard: createClipboard(),
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    databaseDriver: createDatabaseDriver(),
    dateTimePicker: createDateTimePicker(locale),
    documentPicker: createDocumentPicker(),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    http: createHttp(),
    keyValueStore: createKeyValueStore(),
    links: createLinks(),
    locale,
    notifications: createNotifications(),
    pdfPrinter: createPdfPrinter(),
    pdfRenderer: createPdfRenderer(),
    photoLibrary: createPhotoLibrary(),
    secureStorage: createSecureStorage(),
    shareSheet: createShareSheet(),
    syncDirectory: createSyncDirectory(),
  };
}
