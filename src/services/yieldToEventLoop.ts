/** Lets the screen draw, and handle a tap on Cancel, before the next block of synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
