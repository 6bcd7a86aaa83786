import { useEffect, useState, type PropsWithChildren } from "react";

import { OpenStoreContext } from "@/context/OpenStoreContext";
import { useServices } from "@/hooks/useServices";
import { openStore, type OpenResult } from "@/store/openStore";
import { replaceDocument } from "@/store/persistence/documentStorage";
import { startSyncing } from "@/store/startSyncing";

import { StorageProblemScreen } from "./StorageProblemScreen";

/** Opens the store and provides it to `children`, or shows why it cannot be opened. */
export function StoreGate({ children }: PropsWithChildren) {
  const services = useServices();
  const [result, setResult] = useState<OpenResult | null>(null);
  const store = result?.status === "ready" ? result.store : null;

  useEffect(() => void openStore(services).then(setResult), [services]);
  useEffect(() => (store ? startSyncing(store, services) : undefined), [store, services]);

  if (!result) return null;
  if (result.status === "ready")
    return <OpenStoreContext value={result.store}>{children}</OpenStoreContext>;

  const reopenStore = async () => {
    const nextResult = await openStore(services);
    setResult(nextResult);
    return nextResult.status === "ready";
  };

  return (
    <StorageProblemScreen
      problem={result.status}
      onRetry={reopenStore}
      onStartFresh={() => replaceDocument(services).then(reopenStore)}
    />
  );
}
