import './preview.css';

import { TextInput } from 'react-native';

import { createDemoHttp } from '../advisor/createDemoHttp';
import type { DevAdapters } from '../DevEnvironment';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakeBilling } from '../fakes/FakeBilling';
import { OffsetClock } from '../fakes/OffsetClock';
import { createCamera } from './createCamera';
import { createDocumentPicker } from './createDocumentPicker';
import { createLocalStorageStore } from './createLocalStorageStore';
import { createPdfRenderer } from './createPdfRenderer';
import { createPersistentDriver } from './createPersistentDriver';
import { createPhotoLibrary } from './createPhotoLibrary';
import { createShareSheet } from './createShareSheet';

// The bottom sheet calls this when an input blurs, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

export async function createBrowserAdapters(): Promise<DevAdapters> {
  // Separate from the app's store, which "Erase all data" clears.
  const devStore = createLocalStorageStore('dev');
  const clock = new OffsetClock(devStore);
  const fakes = createFakeAdapters(await createPersistentDriver(), clock);
  document.addEventListener('visibilitychange', () =>
    fakes.appLifecycle.setState(document.hidden ? 'background' : 'active'),
  );
  return {
    ...fakes,
    billing: new FakeBilling(clock, devStore),
    camera: createCamera(),
    documentPicker: createDocumentPicker(),
    http: createDemoHttp({ fetch: (url, request) => fetch(url, request) }),
    keyValueStore: createLocalStorageStore('app'),
    pdfRenderer: createPdfRenderer(),
    photoLibrary: createPhotoLibrary(),
    shareSheet: createShareSheet(),
  };
}
