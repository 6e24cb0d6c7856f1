import { deleteAllRows } from '@/db/queries/record.queries';

import { eraseProviderAccess } from './advisor/provider.service';
import type { ServiceContext } from './context';
import { getEntitlement, storedEntitlement } from './entitlement.service';
import { disconnectSync } from './sync/syncConnection.service';

async function removeNotifications({ notifications }: ServiceContext): Promise<void> {
  for (const { id } of await notifications.listPending()) await notifications.cancel(id);
  for (const { id } of await notifications.listPresented()) await notifications.dismiss(id);
}

/**
 * Returns the app to its first launch, except for the purchase. Sync is disconnected first and no
 * tombstone is written, so other devices keep their data. Each step can be repeated after a failure.
 */
export async function eraseAllData(
  context: ServiceContext,
  { erasesCloudCopy }: { erasesCloudCopy: boolean },
): Promise<void> {
  await disconnectSync(context, erasesCloudCopy ? 'allDevices' : 'none');
  await eraseProviderAccess(context);
  deleteAllRows(context.db);
  context.fileStore.deleteAllFiles();
  context.shareSheet.removeTemporaryFiles();
  await removeNotifications(context);

  const entitlement = getEntitlement(context);
  context.keyValueStore.clear();
  storedEntitlement.write(context, entitlement);
}
