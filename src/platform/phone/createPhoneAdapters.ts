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
import { createDeviceLock } from './createDeviceLock';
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
import { trackSystemScreens } from './trackSystemScreens';

export function createPhoneAdapters(): PlatformAdapters {
  const locale = createLocale();
  const { isSystemScreenOpen, trackMethod } = trackSystemScreens();
  return {
    appLifecycle: createAppLifecycle(isSystemScreenOpen),
    backgroundScheduler: createBackgroundScheduler(),
    backgroundTime: createBackgroundTime(),
    billing: trackMethod(createBilling(), 'purchase'),
    camera: trackMethod(createCamera(), 'requestPermission'),
    clipboard: createClipboard(),
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    databaseDriver: createDatabaseDriver(),
    dateTimePicker: createDateTimePicker(locale),
    deviceLock: trackMethod(createDeviceLock(), 'authenticate'),
    documentPicker: trackMethod(createDocumentPicker(), 'pickDocument'),
    fileStore: createFileStore(),
    haptics: createHaptics(),
    http: createHttp(),
    keyValueStore: createKeyValueStore('vialnote'),
    links: createLinks(),
    locale,
    notifications: trackMethod(createNotifications(), 'requestPermission'),
    pdfPrinter: createPdfPrinter(),
    pdfRenderer: createPdfRenderer(),
    photoLibrary: trackMethod(createPhotoLibrary(), 'pickPhotos'),
    secureStorage: createSecureStorage(),
    shareSheet: trackMethod(createShareSheet(), 'shareFile'),
    syncDirectory: trackMethod(createSyncDirectory(), 'pickDirectory'),
  };
}
