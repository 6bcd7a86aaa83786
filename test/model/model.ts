import type { LedgerEntry } from "@/types/ledgerEntry";

export interface TestModel {
  /** Correct answers that an action acknowledged, or that storage held after some step. */
  savedItemIds: Set<string>;
  /** Correct answers that were submitted, saved or not. */
  submittedItemIds: Set<string>;
}

export interface UnlockModel {
  /** How long the system really left the target open. */
  openMs: number;
  /** The wall clock was changed, which may shorten the unlock. */
  wasClockShifted: boolean;
  wasClockSetBack: boolean;
  wasRebooted: boolean;
}

/** What the test knows from its own inputs and from the device, without asking the store. */
export interface Model {
  tests: Map<string, TestModel>;
  /** By session id. Holds only the unlocks whose shield was lifted. */
  unlocks: Map<string, UnlockModel>;
  latestUnlock: UnlockModel | null;
  /** The archive id and the whole ledger after the previous step. */
  archiveId: string | null;
  ledger: LedgerEntry[];
  isResetRequested: boolean;
  /** True from a successful sync until the next fault or device event. */
  isSynced: boolean;
  /** The notable states that this sequence reached. */
  labels: Set<string>;
}

export function createModel(): Model {
  return {
    tests: new Map(),
    unlocks: new Map(),
    latestUnlock: null,
    archiveId: null,
    ledger: [],
    isResetRequested: false,
    isSynced: false,
    labels: new Set(),
  };
}

export function getTestModel(model: Model, testId: string): TestModel {
  const test = model.tests.get(testId) ?? { savedItemIds: new Set(), submittedItemIds: new Set() };
  model.tests.set(testId, test);
  return test;
}

/** After a reboot only the wall clock is left, so no code can detect every backward change. */
export function isElapsedTimeKnown(unlock: UnlockModel): boolean {
  return !(unlock.wasRebooted && unlock.wasClockSetBack);
}
