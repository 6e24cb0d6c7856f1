import type { AppLifecycle } from './appLifecycle';
import type { BackgroundScheduler } from './backgroundScheduler';
import type { BackgroundTime } from './backgroundTime';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DatabaseDriver } from './database';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceLock } from './deviceLock';
import type { DocumentPicker } from './documentPicker';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { Http } from './http';
import type { KeyValueStore } from './keyValueStore';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Notifications } from './notifications';
import type { PdfPrinter } from './pdfPrinter';
import type { PdfRenderer } from './pdfRenderer';
import type { PhotoLibrary } from './photoLibrary';
import type { SecureStorage } from './secureStorage';
import type { ShareSheet } from './shareSheet';
import type { SyncDirectory } from './syncDirectory';

/** Every device capability that the app uses. Each entry point supplies its own set. */
export interface PlatformAdapters {
  appLifecycle: AppLifecycle;
  backgroundScheduler: BackgroundScheduler;
  backgroundTime: BackgroundTime;
  billing: Billing;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  databaseDriver: DatabaseDriver;
  dateTimePicker: DateTimePicker;
  deviceLock: DeviceLock;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  haptics: Haptics;
  http: Http;
  keyValueStore: KeyValueStore;
  links: Links;
  locale: Locale;
  notifications: Notifications;
  pdfPrinter: PdfPrinter;
  pdfRenderer: PdfRenderer;
  photoLibrary: PhotoLibrary;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  syncDirectory: SyncDirectory;
}
