import { useState } from "react";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useStoreActions, useStoreState } from "@/hooks/useStore";

import { FirstSubjectStep } from "./FirstSubjectStep";
import { WelcomeStep } from "./WelcomeStep";
import { AccessDeniedScreen } from "../restrictions/AccessDeniedScreen";

export function OnboardingScreen() {
  const { requestAuthorization } = useStoreActions();
  const isApproved = useStoreState((state) => state.authorization === "approved");
  const [hasAsked, setHasAsked] = useState(false);

  const [askForAccess, isAsking] = useAsyncAction(async () => {
    await requestAuthorization();
    setHasAsked(true);
  });

  if (!hasAsked) return <WelcomeStep isBusy={isAsking} onContinue={askForAccess} />;
  return isApproved ? <FirstSubjectStep /> : <AccessDeniedScreen />;
}
