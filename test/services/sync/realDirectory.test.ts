import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SyncDirectory } from '@/platform/syncDirectory';
import { createServiceContext } from '@/services/context';
import { deleteDoseLog, logDose } from '@/services/dose.service';
import { connectSync } from '@/services/sync/syncConnection.service';

import { createFileDriver, type FileDriver } from '../../../bench/support/createFileDriver';
import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import {
  ORIGINAL_BYTES,
  readRecords,
  readVialBalances,
  seedAllTables,
} from '../../support/recordFixtures';
import { grantPaidTier } from '../../support/setTier';
import { syncAll } from '../../support/syncDevices';

const drivers: FileDriver[] = [];
let rootDirectory: string;

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'vialnote-sync-'));
  await mkdir(join(rootDirectory, 'cloud'));
});

afterEach(async () => {
  for (const { connection } of drivers) connection.close();
  await rm(rootDirectory, { recursive: true });
});

/** Like Android's providers, it gives keys that do not reveal the file names. */
function createDiskSyncDirectory(name: string): SyncDirectory {
  const toKey = (fileName: string) => Buffer.from(fileName).toString('hex');
  const toPath = (handle: string, fileKey: string) =>
    join(handle, Buffer.from(fileKey, 'hex').toString());
  return {
    pickDirectory: async () => null,
    listFiles: async (handle) => ({ fileKeys: (await readdir(handle)).map(toKey), handle }),
    readFile: (handle, fileKey) => readFile(toPath(handle, fileKey)),
    async createFile(handle, fileName, bytes) {
      await writeFile(join(handle, fileName), bytes, { flag: 'wx' });
      return toKey(fileName);
    },
    deleteFile: (handle, fileKey) => rm(toPath(handle, fileKey), { force: true }),
    getDeviceIdentity: async () => ({ installationId: name, name }),
  };
}

async function createDevice(name: string) {
  const driver = createFileDriver(join(rootDirectory, `${name}.db`));
  drivers.push(driver);
  const adapters = createFakeAdapters(driver, '2027-01-04T07:00:00');
  const context = createServiceContext({
    ...adapters,
    syncDirectory: createDiskSyncDirectory(name),
  });
  grantPaidTier(context);
  await connectSync(context, {
    directory: { handle: join(rootDirectory, 'cloud'), name: 'cloud' },
  });
  return context;
}

it('syncs two database files through a directory on disk', async () => {
  const phone = await createDevice('phone');
  const tablet = await createDevice('tablet');
  const { compoundId, logId, fileName } = await seedAllTables(phone);
  await syncAll(phone, tablet);
  deleteDoseLog(tablet, logId);
  const { log } = logDose(phone, { compoundId, amountMicros: 500_000 });
  await syncAll(phone, tablet);

  expect(readRecords(tablet)).toEqual(readRecords(phone));
  expect(readRecords(tablet).dose_logs.map(({ id }) => id)).toEqual([log.id]);
  expect(readVialBalances(tablet)).toMatchObject([{ remainingMicros: 9_500_000 }]);
  expect([...(await tablet.fileStore.readFile(fileName))]).toEqual([...ORIGINAL_BYTES]);
});
