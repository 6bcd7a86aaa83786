import { useState } from "react";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useStoreActions } from "@/hooks/useStore";

import { ErrorBoundary } from "./ErrorBoundary";
import { RootNavigator } from "../navigation/RootNavigator";

/** After a render error, navigation restarts at Home and a running test is ended and credited. */
export function RecoverableNavigator() {
  const [leaveTest] = useAsyncAction(useStoreActions().leaveEarnTest);
  const [hasRecovered, setHasRecovered] = useState(false);

  const handleRecovery = () => {
    setHasRecovered(true);
    leaveTest();
  };

  return (
    <ErrorBoundary onRecover={handleRecovery}>
      <RootNavigator handlesInitialUrl={!hasRecovered} />
    </ErrorBoundary>
  );
}
