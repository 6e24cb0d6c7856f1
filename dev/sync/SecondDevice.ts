import { selectCompounds } from '@/db/queries/compound.queries';
import { selectSyncState } from '@/db/queries/syncState.queries';
import type { RecordTableName } from '@/domain/backup/recordFormat';
import type { Compound } from '@/domain/compound/compound';
import type { DoseLog } from '@/domain/dose/doseLog';
import { buildSyncFileName, encodeSyncFile } from '@/domain/sync/syncFile';
import { toLocalDate } from '@/domain/time/localDate';
import { getUtcOffsetMinutes } from '@/domain/time/wallClock';
import type { ServiceContext } from '@/services/context';
import { listScheduledDoses } from '@/services/scheduledDose.service';
import { encodeChanges } from '@/services/sync/changeLines';

const DEVICE_ID = 'second-device';

/** A scripted tablet that writes real change files to the connected directory, fake or real. */
export class SecondDevice {
  constructor(private readonly context: ServiceContext) {}

  /** Logs today's first dose even when this device has logged it, as an offline device would. */
  async logFirstDose(): Promise<void> {
    const { context } = this;
    const now = context.clock.getNow();
    const today = toLocalDate(now);
    const [dose] = listScheduledDoses(context, { range: { startDate: today, endDate: today } });
    const compound = this.getCompound(dose?.compoundId);
    const log: DoseLog = {
      id: context.createId(),
      compoundId: compound.id,
      scheduleVersionId: dose?.scheduleVersionId ?? null,
      scheduledDate: dose?.date ?? null,
      slot: dose?.slot ?? null,
      isExtra: false,
      takenAt: now.toISOString(),
      localDate: today,
      utcOffsetMinutes: getUtcOffsetMinutes(now),
      amountMicros: dose?.doseMicros ?? compound.defaultDoseMicros,
      unit: compound.unit,
      status: 'taken',
      site: null,
      note: null,
      isImported: false,
      deductions: [],
    };
    await this.send('dose_logs', log);
  }

  addDuplicateCompound(): Promise<void> {
    return this.send('compounds', { ...this.getCompound(), id: this.context.createId() });
  }

  sendTruncatedFile(): Promise<void> {
    return this.send('compounds', this.getCompound(), 50);
  }

  private getCompound(compoundId?: string): Compound {
    const compounds = selectCompounds(this.context.db);
    const compound = compounds.find(({ id }) => id === compoundId) ?? compounds[0];
    if (!compound) throw new Error('Add a compound first.');
    return compound;
  }

  private async send(tableName: RecordTableName, values: { id: string }, maxByteCount = Infinity) {
    const { db, clock, createId, syncDirectory } = this.context;
    const handle = selectSyncState(db)?.directoryHandle;
    if (!handle) throw new Error('Turn on sync first.');

    const updatedAt = clock.getNow().getTime();
    const record = { ...values, updatedAt };
    const header = {
      kind: 'changes',
      deviceId: DEVICE_ID,
      deviceName: 'iPad',
      sequence: updatedAt,
      writtenAt: clock.getNow().toISOString(),
      attachmentName: null,
    } as const;
    const changes = [{ tableName, recordId: record.id, updatedAt, deviceId: DEVICE_ID, record }];
    for (const payload of encodeChanges(changes)) {
      const bytes = encodeSyncFile(header, payload).slice(0, maxByteCount);
      await syncDirectory.createFile(
        handle,
        buildSyncFileName(header, createId().slice(-8)),
        bytes,
      );
    }
  }
}
