import type { DatabaseDriver } from '@/platform/database';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackgroundScheduler } from './FakeBackgroundScheduler';
import { FakeBackgroundTime } from './FakeBackgroundTime';
import { FakeBilling } from './FakeBilling';
import { FakeCamera } from './FakeCamera';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDeviceLock } from './FakeDeviceLock';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeHaptics } from './FakeHaptics';
import { FakeHttp } from './FakeHttp';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLinks } from './FakeLinks';
import { FakeLocale } from './FakeLocale';
import { FakeNotifications } from './FakeNotifications';
import { FakePdfPrinter } from './FakePdfPrinter';
import { FakePdfRenderer } from './FakePdfRenderer';
import { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSyncDirectory } from './FakeSyncDirectory';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** In-memory stand-ins around a real SQLite driver, for tests, benchmarks and the preview. */
export function createFakeAdapters(databaseDriver: DatabaseDriver, now: Date | string | FakeClock) {
  const clock = now instanceof FakeClock ? now : new FakeClock(now);
  return {
    appLifecycle: new FakeAppLifecycle(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    backgroundTime: new FakeBackgroundTime(),
    billing: new FakeBilling(clock),
    camera: new FakeCamera(),
    clipboard: new FakeClipboard(),
    clock,
    createId: () => crypto.randomUUID() as string,
    databaseDriver,
    dateTimePicker: new FakeDateTimePicker(),
    deviceLock: new FakeDeviceLock(),
    documentPicker: new FakeDocumentPicker(),
    fileStore: new FakeFileStore(),
    haptics: new FakeHaptics(),
    http: new FakeHttp(),
    keyValueStore: new FakeKeyValueStore(),
    links: new FakeLinks(),
    locale: new FakeLocale(),
    notifications: new FakeNotifications(clock),
    pdfPrinter: new FakePdfPrinter(),
    pdfRenderer: new FakePdfRenderer(),
    photoLibrary: new FakePhotoLibrary(),
    secureStorage: new FakeSecureStorage(),
    shareSheet: new FakeShareSheet(),
    syncDirectory: new FakeSyncDirectory(),
  } satisfies PlatformAdapters;
}
