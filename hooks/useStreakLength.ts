import { getStreakLength } from "@/domain/streak";
import { readLocalTime } from "@/store/storeContext";

import { useServices } from "./useServices";
import { useStoreState } from "./useStore";

export function useStreakLength(): number {
  const { clock } = useServices();
  return useStoreState((state) =>
    getStreakLength(state.document.statistics.streak, readLocalTime(clock)),
  );
}
