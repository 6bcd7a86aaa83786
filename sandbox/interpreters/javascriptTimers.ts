type StartTimer = (callback: () => void, delayMs?: number) => number;
type TimerCallback = (...args: unknown[]) => void;

const { setTimeout: startTimeout, setInterval: startInterval, clearTimeout: clearTimer } = self;

/**
 * Replaces the global timer functions with ones that track pending timers. Returns a function that
 * resolves once none is pending, which is when Node would exit.
 */
export function installTrackedTimers(): () => Promise<void> {
  const pendingIds = new Set<number>();

  function trackTimer(startTimer: StartTimer, isRepeating: boolean) {
    return (callback: TimerCallback, delayMs?: number, ...args: unknown[]) => {
      if (typeof callback !== "function") {
        throw new TypeError('The "callback" argument must be of type function.');
      }
      const id = startTimer(() => {
        if (!isRepeating) pendingIds.delete(id);
        callback(...args);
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
  });

  const waitForNextTask = () => new Promise((resolve) => startTimeout(resolve));
  return async function waitUntilIdle() {
    do await waitForNextTask();
    while (pendingIds.size > 0);
    // `unhandledrejection` is dispatched in a task after the one that rejected the promise.
    await waitForNextTask();
  };
}
