/** setImmediate is a microtask in React Native; only a timer lets rendering and touches run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs a synchronous call so that an exception becomes a rejection. */
export function runAsync<T>(callback: () => T): Promise<T> {
  return new Promise((resolve) => resolve(callback()));
}
