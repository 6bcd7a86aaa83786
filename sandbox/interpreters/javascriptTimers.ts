type StartTimer = (callback: () => void, delayMs?: number) => number;
type TimerCallback = (...args: unknown[]) => void;

const {
  setTimeout: startTimeout,
  setInterval: startInterval,
  clearTimeout: clearTimer,
  queueMicrotask: startMicrotask,
} = self;

/**
 * Replaces the global timer functions with ones that track pending timers. Returns a function that
 * resolves once none is pending, which is when Node would exit.
 */
export function installTrackedTimers(onError: (error: unknown) => void): () => Promise<void> {
  const pendingIds = new Set<number>();

  // WebKit hides an exception from evaluated code in the global `error` event, so catch it first.
  function invokeCallback(callback: TimerCallback, args: unknown[]): void {
    try {
      callback(...args);
    } catch (error) {
      onError(error);
    }
  }

  function trackTimer(startTimer: StartTimer, isRepeating: boolean) {
    return (callback: TimerCallback, delayMs?: number, ...args: unknown[]) => {
      if (typeof callback !== "function") {
        throw new TypeError('The "callback" argument must be of type function.');
      }
      const id = startTimer(() => {
        if (!isRepeating) pendingIds.delete(id);
        invokeCallback(callback, args);
      }, delayMs);
      pendingIds.add(id);
      return id;
    };
  }

  function clearTrackedTimer(id: number): void {
    if (pendingIds.delete(id)) clearTimer(id);
  }

  Object.assign(globalThis, {
    setTimeout: trackTimer(startTimeout, false),
    setInterval: trackTimer(startInterval, true),
    clearTimeout: clearTrackedTimer,
    clearInterval: clearTrackedTimer,
    queueMicrotask: (callback: TimerCallback) => startMicrotask(() => invokeCallback(callback, [])),
  });

  const waitForNextTask = () => new Promise((resolve) => startTimeout(resolve));
  return async function waitUntilIdle() {
    do await waitForNextTask();
    while (pendingIds.size > 0);
    // `unhandledrejection` is dispatched in a task after the one that rejected the promise.
    await waitForNextTask();
  };
}
