import { selectAttachmentNames } from '@/db/queries/record.queries';
import { selectKnownFiles, type KnownFile } from '@/db/queries/syncState.queries';
import { groupBy } from '@/domain/groupBy';
import { isRenamedSyncFile } from '@/domain/sync/syncFile';

import type { ServiceContext } from '../context';
import { deleteSyncFile, readSyncFile, writeSyncFile, type SyncSession } from './syncSession';

/** An original that arrives before its report is skipped; `syncAttachments` reads it again later. */
export async function storeAttachment(session: SyncSession, name: string, bytes: Uint8Array) {
  const { db, fileStore } = session.context;
  if (fileStore.getFileSize(name) !== null || !selectAttachmentNames(db).has(name)) return;
  await fileStore.writeFile(name, bytes);
  session.hasChangedRecords = true;
}

/** Deletes those of `names` that no report refers to any more. */
export function deleteUnreferencedFiles({ db, fileStore }: ServiceContext, names: Set<string>) {
  const referencedNames = selectAttachmentNames(db);
  for (const name of names) {
    if (!referencedNames.has(name)) fileStore.deleteFile(name);
  }
}

async function downloadAttachment(session: SyncSession, name: string, copies: KnownFile[]) {
  for (const { fileKey } of copies) {
    const file = await readSyncFile(session.context, session.handle, fileKey);
    if (file.status === 'valid') return storeAttachment(session, name, file.payload);
  }
  session.unreadableFileCount += 1;
}

/** A cloud client can keep a renamed duplicate, such as a conflicted copy, on one device alone. */
function isShared({ state }: SyncSession, { fileKey, deviceId }: KnownFile): boolean {
  return deviceId === state.deviceId || !isRenamedSyncFile(fileKey, deviceId ?? '');
}

/** Copies each lab original to the side that lacks it, and removes this device's unused ones. */
export async function syncAttachments(session: SyncSession): Promise<void> {
  const { context, handle } = session;
  const { db, fileStore } = context;
  const referencedNames = selectAttachmentNames(db);
  const attachments = selectKnownFiles(db, 'attachment');
  const copiesByName = groupBy(attachments, ({ attachmentName }) => attachmentName);

  for (const name of referencedNames) {
    const copies = copiesByName.get(name);
    const isOnPhone = fileStore.getFileSize(name) !== null;
    if (isOnPhone && !copies?.some((copy) => isShared(session, copy))) {
      const bytes = await fileStore.readFile(name);
      await writeSyncFile(session, { kind: 'attachment', attachmentName: name }, bytes);
    } else if (!isOnPhone && copies) {
      await downloadAttachment(session, name, copies);
    }
  }
  for (const { fileKey, deviceId, attachmentName } of attachments) {
    if (deviceId === session.state.deviceId && !referencedNames.has(attachmentName ?? '')) {
      await deleteSyncFile(context, handle, fileKey);
    }
  }
}
