import { getLocalDay } from "@/domain/localDay";
import type { StoredDocument } from "@/types/storedDocument";

import { loadEntitlement } from "./actions/entitlement";
import { createActions, type StoreActions } from "./createActions";
import { readDocument, type DocumentProblem } from "./persistence/documentStorage";
import { loadLearningProgress } from "./persistence/learningStorage";
import {
  ignoreFailure,
  readLocalTime,
  type StoreContext,
  type StoreServices,
  type StoreState,
} from "./storeContext";

export interface Store {
  getState(): StoreState;
  subscribe(listener: () => void): () => void;
  actions: StoreActions;
}

export type OpenProblem = DocumentProblem | "storageFailed";
export type OpenResult = { status: "ready"; store: Store } | { status: OpenProblem };

function createContext(
  services: StoreServices,
  document: StoredDocument,
  onChange: () => void,
): StoreContext {
  let queueTail: Promise<unknown> = Promise.resolve();
  let state: StoreState = {
    document,
    lessonProgress: [],
    reviewCounts: {},
    entitlement: null,
    plan: "free",
    authorization: "unknown",
    notificationPermission: "undetermined",
    syncFailure: null,
    hasDamagedProgress: false,
    today: getLocalDay(readLocalTime(services.clock)),
  };
  return {
    services,
    launch: {
      startMonotonicMs: services.clock.read().monotonicMs,
      interruptedTestId: document.activeTest?.id ?? null,
      endedSessionId: null,
      wasRejectedAsUnauthorized: false,
      billingRequestCount: 0,
      appliedBillingRequest: 0,
    },
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      onChange();
    },
    enqueue(task) {
      const result = queueTail.then(task);
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
}

async function loadStore(services: StoreServices): Promise<OpenResult> {
  const document = await readDocument(services);
  if (typeof document === "string") return { status: document };

  const listeners = new Set<() => void>();
  const context = createContext(services, document, () =>
    listeners.forEach((listener) => listener()),
  );
  await Promise.all([loadLearningProgress(context), loadEntitlement(context)]);
  return {
    status: "ready",
    store: {
      getState: context.getState,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      actions: createActions(context),
    },
  };
}

/** Reads the stored data. It never overwrites a document that it cannot use. */
export async function openStore(services: StoreServices): Promise<OpenResult> {
  const result = await loadStore(services).catch((): OpenResult => ({ status: "storageFailed" }));
  // No `syncShield` runs without a store, and `getStatus` relocks an unlock that has expired.
  if (result.status !== "ready") await ignoreFailure(services.screenTime.getStatus());
  return result;
}
