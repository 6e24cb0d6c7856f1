import type { SyncProgress } from '@/domain/sync/syncStatus';

import type { ServiceContext } from '../context';

interface SyncQueue {
  tail: Promise<unknown>;
  progress: SyncProgress | null;
}

const queuesByContext = new WeakMap<ServiceContext, SyncQueue>();

export function getSyncQueue(context: ServiceContext): SyncQueue {
  const queue = queuesByContext.get(context) ?? { tail: Promise.resolve(), progress: null };
  queuesByContext.set(context, queue);
  return queue;
}

/** Operations on the sync directory run one at a time. The user's own writes never wait here. */
export function runExclusively<Result>(
  context: ServiceContext,
  operation: () => Promise<Result>,
): Promise<Result> {
  const queue = getSyncQueue(context);
  const result = queue.tail.then(operation);
  // The caller receives the failure through `result`.
  queue.tail = result.catch(() => undefined);
  return result;
}
