import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { flushUpdates } from './renderApp';

/** Call before rendering. Returns a function that presses Android's back button. */
export function mockBackButton(): () => Promise<void> {
  let listeners: Parameters<typeof BackHandler.addEventListener>[1][] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
  return async () => {
    act(
      () =>
        void listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
    );
    await flushUpdates();
  };
}
