import { useDeferredValue } from "react";

/** Returns the first `initialCount` of `items` on mount, and all of them once that is shown. */
export function useDeferredItems<T>(items: T[], initialCount: number): T[] {
  const isComplete = useDeferredValue(true, items.length <= initialCount);
  return isComplete ? items : items.slice(0, initialCount);
}
