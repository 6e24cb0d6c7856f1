import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { createServiceContext, type ServiceContext } from '@/services/context';

import { advisorStreamSlice } from './advisorStream.slice';
import { api } from './api';
import { appLockSlice } from './appLock.slice';
import { registerListeners } from './registerListeners';

const rootReducer = combineSlices(api, advisorStreamSlice, appLockSlice);

export type RootState = ReturnType<typeof rootReducer>;

function configureAppStore(context: ServiceContext) {
  const listenerMiddleware = createListenerMiddleware({ extra: context });
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Mutation arguments carry file contents and progress callbacks.
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
    // Notifies subscribers in a microtask. The default waits for a frame, which delays every log.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  return { store: Object.assign(store, { context }), listenerMiddleware };
}

export type AppStore = ReturnType<typeof configureAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ServiceContext, UnknownAction>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, ServiceContext>;

export function createAppStore(adapters: PlatformAdapters): AppStore {
  const { store, listenerMiddleware } = configureAppStore(createServiceContext(adapters));
  registerListeners(listenerMiddleware.startListening as StartAppListening);
  return store;
}
