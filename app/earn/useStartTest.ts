import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useStoreActions } from "@/hooks/useStore";
import type { EarnChoice } from "@/types/earnTest";

import { useAppNavigation } from "../navigation/routes";

/** Returns the handler that starts a test and opens it, over or in place of the current screen. */
export function useStartTest(method: "navigate" | "replace"): (choice: EarnChoice) => void {
  const navigation = useAppNavigation();
  const { startEarnTest } = useStoreActions();
  const [startTest] = useAsyncAction(async (choice: EarnChoice) => {
    const result = await startEarnTest(choice);
    if (result.status === "plusRequired") navigation.navigate("Plan");
    else if (method === "replace") navigation.replace("EarnTest", { testId: result.testId });
    else navigation.navigate("EarnTest", { testId: result.testId });
  });
  return startTest;
}
