import initSqlJs, { type Database } from 'sql.js';

import { selectCompounds } from '@/db/queries/compound.queries';
import { selectAllRecords, selectDeletedAt, selectUpdatedAt } from '@/db/queries/record.queries';
import { selectSyncState } from '@/db/queries/syncState.queries';
import { updateRecord } from '@/db/records';
import { getRecordTable } from '@/db/recordTables';
import { compounds } from '@/db/schema/compounds';
import { labReports } from '@/db/schema/labs';
import type { RecordTableName } from '@/domain/backup/recordFormat';
import type { DoseLog } from '@/domain/dose/doseLog';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { createServiceContext } from '@/services/context';
import { deleteDoseLog, logDose, restoreDoseLog, updateDoseLog } from '@/services/dose.service';
import { deleteLabReport } from '@/services/labs.service';
import { pauseSchedule, resumeSchedule, saveSchedule } from '@/services/schedule.service';
import { runSync } from '@/services/sync/runSync.service';
import { connectSync, requestFullUpload } from '@/services/sync/syncConnection.service';
import { answerMergeOffer, getSyncStatus } from '@/services/sync/syncStatus.service';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createSqlJsDriver } from '../../dev/fakes/createSqlJsDriver';
import type { TestContext } from './createTestContext';
import { seedLabMarker, seedLabReport } from './recordFixtures';
import { buildDefinition, seedCompound } from './scheduleBuilders';
import { grantPaidTier, lapsePaidTier } from './setTier';
import { seedVial } from './stockBuilders';
import { TEST_DIRECTORY } from './syncDevices';

const DEVICE_COUNT = 3;
/** Every device starts with its own version of these logs, as after importing similar files. */
const SHARED_LOG_IDS = ['shared-log-1', 'shared-log-2', 'shared-log-3'];
const MAX_CLOCK_SKEW_MS = 6 * HOUR_MS;

/** `bytes` is null for a deletion. */
interface Transfer {
  receiver: TestContext;
  fileKey: string;
  bytes: Uint8Array | null;
}

/** One version of a dose log. `amountMicros` is null for a deletion. */
export interface LogWrite {
  logId: string;
  updatedAt: number;
  deviceId: string;
  amountMicros: number | null;
}

/** The Park-Miller generator. Returns a function that gives an integer below its argument. */
function createRandom(seed: number) {
  let state = (seed * 7_919 + 104_729) % 2_147_483_647;
  return (bound: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * bound);
  };
}

/** Three devices, each with its own view of a directory that an unreliable cloud replicates. */
export class SyncSimulation {
  readonly devices: TestContext[] = [];
  readonly logWrites: LogWrite[] = [];
  private readonly getInteger: (bound: number) => number;
  private readonly deletedLogs = new Map<TestContext, DoseLog>();
  private readonly databases: Database[] = [];
  private transfers: Transfer[] = [];

  private constructor(seed: number) {
    this.getInteger = createRandom(seed);
  }

  static async create(seed: number): Promise<SyncSimulation> {
    const simulation = new SyncSimulation(seed);
    for (let index = 0; index < DEVICE_COUNT; index += 1) await simulation.addDevice();
    return simulation;
  }

  async runRandomStep(): Promise<void> {
    const device = this.pick(this.devices) as TestContext;
    const elapsedMs = this.pick([0, 0, 0, MINUTE_MS, HOUR_MS, DAY_MS]) ?? 0;
    for (const { clock } of this.devices) clock.advance(elapsedMs);

    const roll = this.getInteger(100);
    if (roll < 35) this.changeLogs(device);
    else if (roll < 55) await this.changeOtherRecords(device);
    else if (roll < 58) await this.replicate(device, () => requestFullUpload(device));
    else if (roll < 64) this.answerOffers(device);
    else {
      this.deliverSomeFiles(device);
      await this.sync(device);
    }
  }

  /** Delivers everything and answers every offer, until no device has anything left to send. */
  async settle(): Promise<void> {
    do {
      for (const device of this.devices) {
        for (const transfer of this.transfers) this.deliver(transfer);
        this.transfers = [];
        await this.sync(device);
        if (this.answerOffers(device)) await this.sync(device);
      }
      for (const device of this.devices) {
        if (this.transfers.length === 0) await this.sync(device);
      }
    } while (this.transfers.length > 0);
  }

  /** sql.js does not free a database by itself, and a long run opens thousands. */
  close(): void {
    for (const database of this.databases) database.close();
  }

  private pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(items.length)];
  }

  private pickAmountMicros(): number {
    return (1 + this.getInteger(20)) * 100_000;
  }

  private pickId({ db }: TestContext, tableName: RecordTableName): string | undefined {
    return this.pick(selectAllRecords(db, getRecordTable(tableName)))?.id;
  }

  private async addDevice(): Promise<void> {
    const database = new (await initSqlJs()).Database();
    this.databases.push(database);
    const adapters = createFakeAdapters(createSqlJsDriver(database), '2027-02-01T12:00:00');
    const device = createServiceContext(adapters) as TestContext;
    device.createId = () =>
      [0, 1].map(() => String(this.getInteger(1e8)).padStart(8, '0')).join('');
    // Equal clocks, which make ties, are as likely as skewed ones.
    device.clock.advance(
      this.getInteger(2) * (this.getInteger(2 * MAX_CLOCK_SKEW_MS) - MAX_CLOCK_SKEW_MS),
    );
    grantPaidTier(device);
    const compound = seedCompound(device, { name: this.pick(['Semaglutide', 'Testosterone']) });
    seedVial(device, compound.id, 20);
    await connectSync(device, { directory: TEST_DIRECTORY });
    for (const id of SHARED_LOG_IDS) {
      const amountMicros = this.pickAmountMicros();
      logDose(device, { compoundId: compound.id, id, amountMicros });
      this.recordLogWrite(device, id, amountMicros);
    }
    this.devices.push(device);
  }

  private recordLogWrite({ db }: TestContext, logId: string, amountMicros: number | null): void {
    const updatedAt =
      selectUpdatedAt(db, getRecordTable('dose_logs'), [logId]).get(logId) ??
      selectDeletedAt(db, 'dose_logs', [logId]).get(logId);
    const deviceId = selectSyncState(db)?.deviceId;
    this.logWrites.push({ logId, amountMicros, updatedAt, deviceId } as LogWrite);
  }

  private changeLogs(device: TestContext): void {
    const id = this.pickId(device, 'dose_logs');
    const deletedLog = this.deletedLogs.get(device);
    const amountMicros = this.pickAmountMicros();
    const roll = this.getInteger(10);
    if (id && roll < 2) {
      this.deletedLogs.set(device, deleteDoseLog(device, id));
      return this.recordLogWrite(device, id, null);
    }
    this.deletedLogs.delete(device);
    if (id && roll < 6) {
      // The time is set too, because another device's clock can be ahead of this one's.
      updateDoseLog(device, { id, amountMicros, takenAt: device.clock.getNow().toISOString() });
      this.recordLogWrite(device, id, amountMicros);
    } else if (deletedLog && roll < 8) {
      restoreDoseLog(device, deletedLog);
      this.recordLogWrite(device, deletedLog.id, deletedLog.amountMicros);
    } else {
      const compoundId = this.pickId(device, 'compounds') as string;
      this.recordLogWrite(
        device,
        logDose(device, { compoundId, amountMicros }).log.id,
        amountMicros,
      );
    }
  }

  private async changeOtherRecords(device: TestContext): Promise<void> {
    const compoundId = this.pick(selectCompounds(device.db))?.id as string;
    const reportId = this.pickId(device, 'lab_reports');
    const text = device.createId();
    const definition = buildDefinition({ doseMicros: this.pickAmountMicros() });
    const reportChanges = [
      (id: string) => seedLabMarker(device, id),
      (id: string) => updateRecord(device, labReports, id, { labName: text }),
      (id: string) => deleteLabReport(device, id),
    ];
    await this.pick<() => unknown>([
      () => updateRecord(device, compounds, compoundId, { notes: text }),
      () => {
        resumeSchedule(device, { compoundId, stepDates: [] });
        saveSchedule(device, { compoundId, definition });
      },
      () => pauseSchedule(device, compoundId),
      () => {
        lapsePaidTier(device);
        grantPaidTier(device);
      },
      () => connectSync(device, { directory: TEST_DIRECTORY }),
      () => seedVial(device, compoundId, 5),
      ...reportChanges.map((change) => () => (reportId ? change(reportId) : seedLabReport(device))),
    ])?.();
  }

  private answerOffers(device: TestContext): boolean {
    const offer = getSyncStatus(device)?.mergeOffers[0];
    if (!offer) return false;
    answerMergeOffer(device, { offer, isMerged: this.getInteger(4) > 0 });
    // Undo is offered for seconds only, and does not outlast a merge.
    this.deletedLogs.delete(device);
    this.answerOffers(device);
    return true;
  }

  private async sync(device: TestContext): Promise<void> {
    this.deletedLogs.delete(device);
    await this.replicate(device, async () => {
      const { problem } = await runSync(device);
      if (problem && problem.code !== 'unreadableFiles')
        throw new Error(`sync failed: ${problem.code}`);
    });
  }

  /** Queues the files that `operation` creates or deletes for the other devices. */
  private async replicate(device: TestContext, operation: () => Promise<void>): Promise<void> {
    const { files } = device.syncDirectory;
    const previousKeys = new Set(files.keys());
    await operation();

    const changedKeys = [...new Set([...previousKeys, ...files.keys()])].filter(
      (fileKey) => previousKeys.has(fileKey) !== files.has(fileKey),
    );
    for (const fileKey of changedKeys) {
      // A file that is deleted before its transfer never arrives.
      this.transfers = this.transfers.filter((transfer) => transfer.fileKey !== fileKey);
      for (const receiver of this.devices.filter((other) => other !== device)) {
        this.transfers.push({ receiver, fileKey, bytes: files.get(fileKey) ?? null });
      }
    }
  }

  private deliver({ receiver, fileKey, bytes }: Transfer): void {
    if (bytes) receiver.syncDirectory.files.set(fileKey, bytes);
    else receiver.syncDirectory.files.delete(fileKey);
  }

  /** Each transfer is delayed, truncated, repeated under another name, or delivered. */
  private deliverSomeFiles(receiver: TestContext): void {
    this.transfers = this.transfers.filter((transfer) => {
      const { fileKey, bytes } = transfer;
      const roll = this.getInteger(10);
      if (transfer.receiver !== receiver || roll < 3) return true;
      if (bytes && roll < 5) {
        this.deliver({ ...transfer, bytes: bytes.slice(0, this.getInteger(bytes.length)) });
        return true;
      }
      if (bytes && roll < 6) this.deliver({ ...transfer, fileKey: `Copy of ${fileKey}` });
      this.deliver(transfer);
      return false;
    });
  }
}
