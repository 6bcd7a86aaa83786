import { TOKEN_KIND_NOUNS } from "@/constants/labels";
import type { UnlockTarget } from "@/types/unlockSession";

/** Returns "all apps", "one app", "one category" or "one website". */
export function describeTarget(kind: UnlockTarget["kind"]): string {
  return kind === "all" ? "all apps" : `one ${TOKEN_KIND_NOUNS[kind].singular}`;
}
