import { useStoreState } from "@/hooks/useStore";
import type { EarnTest } from "@/types/earnTest";

/** Returns the running or recently ended test. One that was left unanswered has no record. */
export function useEarnTest(testId: string): EarnTest | undefined {
  return useStoreState(({ document }) =>
    document.activeTest?.id === testId
      ? document.activeTest
      : document.tests.findLast(({ id }) => id === testId),
  );
}
