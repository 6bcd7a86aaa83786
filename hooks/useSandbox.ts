import { useEffect } from "react";

import { SUBJECTS } from "@/content/subjects";
import type { Item } from "@/types/item";

import { useServices } from "./useServices";

/** Keeps the sandbox loaded, for the next code item's language, while `items` has a code item. */
export function useSandbox(items: Item[]): void {
  const { codeRunner } = useServices();
  const codeItem = items.find((item) => item.type === "code");
  const runtime = codeItem ? SUBJECTS[codeItem.subjectId].codeRuntime : "none";

  useEffect(
    () => (runtime === "none" ? undefined : codeRunner.acquire(runtime)),
    [codeRunner, runtime],
  );
}
