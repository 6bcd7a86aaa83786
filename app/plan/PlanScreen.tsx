import { useStoreState } from "@/hooks/useStore";

import { CurrentPlan } from "./CurrentPlan";
import { Paywall } from "./Paywall";

export function PlanScreen() {
  const entitlement = useStoreState((state) => (state.plan === "plus" ? state.entitlement : null));
  return entitlement ? <CurrentPlan entitlement={entitlement} /> : <Paywall />;
}
