import { selectKnownFiles, selectSyncState, type KnownFile } from '@/db/queries/syncState.queries';
import { DAY_MS } from '@/domain/time/durations';
import { createServiceContext } from '@/services/context';
import { deleteDoseLog, logDose } from '@/services/dose.service';
import { runSync } from '@/services/sync/runSync.service';
import { requestFullUpload } from '@/services/sync/syncConnection.service';
import { getSyncStatus } from '@/services/sync/syncStatus.service';

import type { SqlJsDriver } from '../../../dev/fakes/createSqlJsDriver';
import { createTestContext, type TestContext } from '../../support/createTestContext';
import {
  ORIGINAL_BYTES,
  readRecords,
  seedAllTables,
  seedLabReport,
} from '../../support/recordFixtures';
import { seedCompound } from '../../support/scheduleBuilders';
import { grantPaidTier } from '../../support/setTier';
import { createSyncDevice, createSyncPair, sendOneFile, syncAll } from '../../support/syncDevices';

const getDeviceId = ({ db }: TestContext) => selectSyncState(db)?.deviceId as string;

describe('files that cannot be read', () => {
  it.each<[string, (bytes: Uint8Array) => Uint8Array]>([
    ['empty', () => new Uint8Array()],
    ['truncated', (bytes) => bytes.slice(0, -1)],
    ['zero-filled', (bytes) => new Uint8Array(bytes.length)],
    ['altered', (bytes) => Buffer.from(Buffer.from(bytes).toString().replace('Sema', 'Tema'))],
  ])('reports a file that is %s, and reads it once it is whole', async (_name, damage) => {
    const { files, phone, tablet } = await createSyncPair();
    seedCompound(phone);
    const [fileKey, bytes] = await sendOneFile(phone);

    files.set(fileKey, damage(bytes));
    expect(await runSync(tablet)).toEqual({
      hasChangedRecords: false,
      problem: { code: 'unreadableFiles', fileCount: 1 },
    });

    files.set(fileKey, bytes);
    expect(await runSync(tablet)).toEqual({ hasChangedRecords: true, problem: null });
  });

  it('reports a file of a newer version, and still sends', async () => {
    const { files, phone, tablet } = await createSyncPair();
    seedCompound(phone);
    await runSync(tablet);
    files.set('newer.vialnote', Buffer.from('vialnote-sync 2 0\nanything'));

    expect((await runSync(phone)).problem).toEqual({ code: 'newerFiles', fileCount: 1 });
    await runSync(tablet);
    expect(readRecords(tablet).compounds).toHaveLength(1);
  });

  it("ignores the user's other files", async () => {
    const { files, phone } = await createSyncPair();
    files.set('notes.txt', Buffer.from('Shopping list'));

    expect((await runSync(phone)).problem).toBeNull();
  });

  it('replaces a file that was damaged in the cloud when its author uploads again', async () => {
    const { files, phone, tablet } = await createSyncPair();
    await seedLabReport(phone);
    await runSync(phone);
    for (const fileKey of files.keys()) {
      if (fileKey.includes(getDeviceId(phone))) files.set(fileKey, new Uint8Array());
    }
    await requestFullUpload(phone);
    await syncAll(phone, tablet);

    expect(getSyncStatus(tablet)?.problem).toBeNull();
    expect(readRecords(tablet)).toEqual(readRecords(phone));
    expect([...tablet.fileStore.files.values()]).toEqual([ORIGINAL_BYTES]);
  });

  it('removes the remains of its own interrupted write', async () => {
    const { files, phone } = await createSyncPair();
    const fileKey = `${getDeviceId(phone)}_00000001_deadbeef.vialnote`;
    files.set(fileKey, Buffer.from('vialnote-sy'));

    expect((await runSync(phone)).problem).toBeNull();
    expect(files.has(fileKey)).toBe(false);
  });
});

describe('a directory that fails', () => {
  it('deletes nothing and uploads everything again when the directory is emptied', async () => {
    const { files, phone } = await createSyncPair();
    const { fileName } = await seedAllTables(phone);
    await runSync(phone);
    const expectedRecords = readRecords(phone);
    files.clear();
    await runSync(phone);
    const newPhone = await createSyncDevice(files);
    await runSync(newPhone);

    expect([phone, newPhone].map(readRecords)).toEqual([expectedRecords, expectedRecords]);
    expect(newPhone.fileStore.files.has(fileName)).toBe(true);
  });

  it.each([
    ['isAvailable', 'directoryUnavailable'],
    ['isWritable', 'writeFailed'],
  ] as const)('keeps a change while %s is false, and sends it afterwards', async (flag, code) => {
    const { phone, tablet } = await createSyncPair();
    seedCompound(phone);
    phone.syncDirectory[flag] = false;
    await runSync(phone);
    expect(getSyncStatus(phone)?.problem).toEqual({ code });

    phone.syncDirectory[flag] = true;
    await syncAll(phone, tablet);
    expect(readRecords(tablet).compounds).toHaveLength(1);
  });

  it('accepts a log during a slow write, and sends it in the next pass', async () => {
    const { phone, tablet } = await createSyncPair();
    const compoundId = seedCompound(phone).id;
    const createFile = phone.syncDirectory.createFile.bind(phone.syncDirectory);
    jest.spyOn(phone.syncDirectory, 'createFile').mockImplementationOnce((...parameters) => {
      logDose(phone, { compoundId });
      return createFile(...parameters);
    });
    await syncAll(phone, tablet);

    expect(readRecords(tablet).dose_logs).toHaveLength(1);
  });
});

it('uploads an original that is left only as a conflicted copy', async () => {
  const { files, phone, tablet } = await createSyncPair();
  await seedLabReport(phone);
  await syncAll(phone, tablet);
  const [{ fileKey }] = selectKnownFiles(tablet.db, 'attachment') as [KnownFile];
  files.set(fileKey.replace('.', ' (conflicted copy).'), files.get(fileKey) as Uint8Array);
  files.delete(fileKey);
  await runSync(tablet);

  const authorIds = selectKnownFiles(tablet.db, 'attachment').map(({ deviceId }) => deviceId);
  expect(authorIds).toContain(getDeviceId(tablet));
});

it("does not upload an original that another device's file already holds", async () => {
  const { phone, tablet } = await createSyncPair();
  await seedLabReport(phone);
  await syncAll(phone, tablet);

  expect(selectKnownFiles(phone.db, 'attachment')).toHaveLength(1);
});

describe('compaction', () => {
  it('bounds the number of files, and leaves those of other devices', async () => {
    const { files, phone, tablet } = await createSyncPair();
    const tabletKeys = [...files.keys()].filter((fileKey) => fileKey.includes(getDeviceId(tablet)));
    const compoundId = seedCompound(phone).id;
    for (let index = 0; index < 60; index += 1) {
      logDose(phone, { compoundId });
      await runSync(phone);
    }

    expect(files.size).toBeLessThan(15);
    expect([...files.keys()]).toEqual(expect.arrayContaining(tabletKeys));
    await runSync(tablet);
    expect(readRecords(tablet).dose_logs).toHaveLength(60);
  });

  it("removes deleted content from every device's files within 30 days", async () => {
    const { files, phone, tablet } = await createSyncPair();
    const { log } = logDose(phone, { compoundId: seedCompound(phone).id, note: 'private note' });
    await runSync(phone);
    await requestFullUpload(tablet);
    await runSync(tablet);
    deleteDoseLog(phone, log.id);
    await syncAll(phone, tablet);
    for (const { clock } of [phone, tablet]) clock.advance(29 * DAY_MS);
    await syncAll(phone, tablet);

    expect(Buffer.concat([...files.values()]).toString()).not.toContain('private note');
  });

  it('writes a snapshot when a migration has dropped a trigger', async () => {
    const { phone, tablet } = await createSyncPair();
    phone.db.executeSql('DROP TRIGGER sync_track_compounds_insert');
    seedCompound(phone);
    await syncAll(phone, tablet);

    expect(readRecords(tablet).compounds).toHaveLength(1);
  });
});

describe('device id', () => {
  async function copyDevice(device: TestContext): Promise<TestContext> {
    const databaseBytes = (device.databaseDriver as SqlJsDriver).exportBytes();
    const copy = await createTestContext({ databaseBytes });
    copy.syncDirectory.files = device.syncDirectory.files;
    grantPaidTier(copy);
    return copy;
  }

  it("changes on a phone that was set up from another one's system backup", async () => {
    const { phone } = await createSyncPair();
    const clone = await copyDevice(phone);
    clone.syncDirectory.identity = { installationId: 'other-hardware', name: 'iPhone' };
    await runSync(clone);

    expect(getDeviceId(clone)).not.toBe(getDeviceId(phone));
  });

  it('changes on a phone that was rolled back, which regains its later records', async () => {
    const { phone } = await createSyncPair();
    const rolledBackPhone = await copyDevice(phone);
    seedCompound(phone);
    await runSync(phone);
    await runSync(rolledBackPhone);

    expect(getDeviceId(rolledBackPhone)).not.toBe(getDeviceId(phone));
    expect(readRecords(rolledBackPhone)).toEqual(readRecords(phone));
  });

  it('keeps a later file of a rolled-back phone while it is partly downloaded', async () => {
    const { files, phone } = await createSyncPair();
    const rolledBackPhone = await copyDevice(phone);
    seedCompound(phone);
    const [fileKey, bytes] = await sendOneFile(phone);
    files.set(fileKey, bytes.slice(0, -1));
    await syncAll(rolledBackPhone);

    expect(files.has(fileKey)).toBe(true);
  });

  it('stays the same after a restart', async () => {
    const { phone } = await createSyncPair();
    const expectedId = getDeviceId(phone);
    await runSync(createServiceContext(phone));

    expect(getDeviceId(phone)).toBe(expectedId);
  });
});
