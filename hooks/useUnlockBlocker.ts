import { getUnlockBlocker, type UnlockBlocker } from "@/domain/unlockSession";

import { useStoreState } from "./useStore";

export function useUnlockBlocker(): UnlockBlocker | null {
  return useStoreState((state) =>
    getUnlockBlocker(state.document, state.authorization !== "denied"),
  );
}
