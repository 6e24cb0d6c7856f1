type AsyncMethod = (...args: never[]) => Promise<unknown>;

/**
 * Android reports the app as backgrounded while a picker, share sheet, purchase sheet or permission
 * prompt covers it. Counting the calls that open one tells that apart from the user leaving.
 */
export function trackSystemScreens() {
  let openCount = 0;
  return {
    isSystemScreenOpen: () => openCount > 0,

    /** Returns `adapter` with its method `methodName` counted while it is pending. */
    trackMethod<Name extends string, Adapter extends Record<Name, AsyncMethod>>(
      adapter: Adapter,
      methodName: Name,
    ): Adapter {
      return {
        ...adapter,
        async [methodName](...args: never[]) {
          openCount += 1;
          try {
            return await adapter[methodName](...args);
          } finally {
            openCount -= 1;
          }
        },
      };
    },
  };
}
