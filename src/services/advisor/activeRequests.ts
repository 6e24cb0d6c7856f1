import type { ServiceContext } from '../context';

const controllersByContext = new WeakMap<ServiceContext, Set<AbortController>>();

/** Runs `request` with a signal that `callerSignal` and `abortActiveRequests` both abort. */
export async function trackRequest<Result>(
  context: ServiceContext,
  callerSignal: AbortSignal | undefined,
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controllers = controllersByContext.get(context) ?? new Set();
  controllersByContext.set(context, controllers);

  const controller = new AbortController();
  const abort = () => controller.abort();
  controllers.add(controller);
  callerSignal?.addEventListener('abort', abort);
  if (callerSignal?.aborted) abort();
  try {
    return await request(controller.signal);
  } finally {
    controllers.delete(controller);
    callerSignal?.removeEventListener('abort', abort);
  }
}

export function abortActiveRequests(context: ServiceContext): void {
  for (const controller of controllersByContext.get(context) ?? []) controller.abort();
}
