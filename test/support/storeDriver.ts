import { findItem } from "@/content/loadLevel";
import { EMPTY_SELECTION } from "@/domain/restrictions";
import { openStore, type Store } from "@/store/openStore";
import type { StoreServices } from "@/store/storeContext";
import { createDevice, createDeviceState, type Device } from "@/test/fakes/device";
import type { EarnChoice } from "@/types/earnTest";
import type { Item } from "@/types/item";
import type { TokenSelection } from "@/types/restrictionSet";
import type { Submission } from "@/types/submission";

export const START_MS = Date.parse("2027-01-11T12:00:00Z");
export const FREE_CHOICE: EarnChoice = { subjectId: "sql", level: "foundation", length: 5 };
export const PLUS_CHOICE: EarnChoice = { subjectId: "sql", level: "advanced", length: 15 };

export function selectApps(...appTokens: string[]): TokenSelection {
  return { ...EMPTY_SELECTION, appTokens };
}

/** Returns a device in UTC whose clocks move only through `services.clock`. */
export function createTestDevice(state = createDeviceState(), hostMs = START_MS): Device {
  state.clock.utcOffsetMinutes ??= 0;
  return createDevice(state, { readHostMs: () => hostMs });
}

export async function openReadyStore(services: StoreServices): Promise<Store> {
  const result = await openStore(services);
  if (result.status !== "ready") throw new Error(`openStore returned "${result.status}".`);
  return result.store;
}

/** Opens the store and syncs it once, as a launch does. */
export async function launchStore(services: StoreServices): Promise<Store> {
  const store = await openReadyStore(services);
  await store.actions.syncShield();
  await store.actions.refreshEntitlement();
  return store;
}

/** Grants authorization and restricts the apps "clips" and "chatter". */
export async function completeOnboarding({ actions }: Store): Promise<void> {
  await actions.requestAuthorization();
  await actions.finishOnboarding("sql");
  await actions.saveRestrictions(selectApps("clips", "chatter"));
}

/** Returns the first unanswered question of the active test, if there is one. */
export function getCurrentItem(store: Store): Item | undefined {
  const test = store.getState().document.activeTest;
  const itemId = test?.questionIds[test.answers.length];
  return itemId === undefined ? undefined : findItem(itemId);
}

export function createSubmission(item: Item, isCorrect: boolean): Submission {
  if (!isCorrect) return { given: "no such answer" };
  return { given: item.type === "code" ? (item.expectedOutput ?? "") : item.answer };
}

/** Answers one question for each element of `results`, and returns the items. */
export async function answerQuestions(store: Store, results: boolean[]): Promise<Item[]> {
  const items: Item[] = [];
  for (const isCorrect of results) {
    const item = getCurrentItem(store);
    if (!item) throw new Error("answerQuestions requires an unanswered question.");
    await store.actions.submitEarnAnswer(item.id, createSubmission(item, isCorrect));
    items.push(item);
  }
  return items;
}

/** Finishes a test whose first `correctCount` answers are correct. */
export async function finishTest(
  store: Store,
  choice = FREE_CHOICE,
  correctCount: number = choice.length,
): Promise<Item[]> {
  await store.actions.startEarnTest(choice);
  const results = Array.from({ length: choice.length }, (_, index) => index < correctCount);
  return answerQuestions(store, results);
}

/** Takes Foundation tests until the balance is `balance`. */
export async function earnUntil(store: Store, balance: number): Promise<void> {
  while (store.getState().document.balance < balance) {
    const missingMinutes = balance - store.getState().document.balance;
    await finishTest(store, FREE_CHOICE, Math.min(missingMinutes, FREE_CHOICE.length));
  }
}

/** Adds two ledger entries and leaves the balance unchanged. */
export async function unlockAndRefund({ actions }: Store): Promise<void> {
  await actions.startUnlock({ kind: "all" }, 1);
  await actions.endUnlockEarly();
}

/** Fills the ledger until `pageCount` archive pages exist. The balance must be at least 1. */
export async function fillArchive(store: Store, pageCount: number): Promise<void> {
  while (store.getState().document.archive.pageCount < pageCount) await unlockAndRefund(store);
}
