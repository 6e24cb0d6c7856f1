import type { ServiceContext } from '@/services/context';
import { runSync } from '@/services/sync/runSync.service';
import { connectSync } from '@/services/sync/syncConnection.service';

import { createTestContext, type TestContext, type TestOptions } from './createTestContext';
import { grantPaidTier } from './setTier';

export const TEST_DIRECTORY = { handle: 'test-directory', name: 'Vialnote Sync' };

/** A paid device whose sync directory is `files`. It is connected, and has not synced yet. */
export async function createSyncDevice(
  files: Map<string, Uint8Array>,
  options?: TestOptions,
): Promise<TestContext> {
  const context = await createTestContext(options);
  context.syncDirectory.files = files;
  grantPaidTier(context);
  await connectSync(context, { directory: TEST_DIRECTORY });
  return context;
}

/** Two devices on one directory, each of which has written its first snapshot. */
export async function createSyncPair() {
  const files = new Map<string, Uint8Array>();
  const phone = await createSyncDevice(files);
  const tablet = await createSyncDevice(files);
  await syncAll(phone, tablet);
  return { files, phone, tablet };
}

/** Two rounds, so that each device receives what the others sent in the first. */
export async function syncAll(...devices: ServiceContext[]): Promise<void> {
  for (const device of [...devices, ...devices]) await runSync(device);
}

/** Syncs `device`, and returns the key and content of the one file that it wrote. */
export async function sendOneFile(device: TestContext): Promise<[string, Uint8Array]> {
  const { files } = device.syncDirectory;
  const previousKeys = new Set(files.keys());
  await runSync(device);
  const [file, ...otherFiles] = [...files].filter(([fileKey]) => !previousKeys.has(fileKey));
  if (!file || otherFiles.length > 0) throw new Error('expected the pass to write exactly 1 file');
  return file;
}
