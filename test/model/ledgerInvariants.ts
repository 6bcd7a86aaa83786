import assert from "node:assert/strict";

import type { LedgerEntry } from "@/types/ledgerEntry";

import { getTestModel, isElapsedTimeKnown, type Model } from "./model";
import type { StoredHistory } from "./storedHistory";

// The product's constants are repeated here, so that a change to the source cannot hide itself.
const MAX_BALANCE = 600;
const MINUTES_PER_ANSWER = { foundation: 1, applied: 2, advanced: 3 };

/** A ledger entry with the most minutes that `MAX_BALANCE` allowed it to credit. */
type IndexedEntry = { minutes: number; creditableMinutes: number };
type LedgerIndex = Record<LedgerEntry["type"], Map<string, IndexedEntry>>;

/** Checks that the balance is the sum of the ledger, and that no record has two equal entries. */
function indexLedger({ document, ledger }: StoredHistory): LedgerIndex {
  const index: LedgerIndex = { earn: new Map(), spend: new Map(), refund: new Map() };
  let sum = 0;
  for (const { type, refId, minutes } of ledger) {
    if (index[type].has(refId)) assert.fail(`${refId} has two "${type}" entries.`);
    index[type].set(refId, { minutes, creditableMinutes: MAX_BALANCE - sum });
    sum += minutes;
    if (sum < 0 || sum > MAX_BALANCE) assert.fail(`The ledger sums to ${sum} at ${refId}.`);
  }
  assert.equal(document.balance, sum, "The balance is not the sum of the ledger.");
  const recentSum = document.ledger.reduce((total, { minutes }) => total + minutes, 0);
  assert.equal(document.archive.minutes, sum - recentSum, "archive.minutes is not the pages' sum.");
  return index;
}

/** Only a requested reset may change or drop an entry. */
function checkAppendOnly(history: StoredHistory, model: Model): void {
  const { id } = history.document.archive;
  if (model.archiveId !== null && model.archiveId !== id) {
    assert.ok(model.isResetRequested, "The history was replaced without a reset.");
    model.labels.add("reset");
    // A test that started in the same step, after the reset, is kept.
    const keptIds = [history.document.activeTest, ...history.tests].map((test) => test?.id);
    model.tests = new Map([...model.tests].filter(([testId]) => keptIds.includes(testId)));
    model.ledger = [];
  }
  const isPrefix = model.ledger.every(
    (entry, index) =>
      entry.id === history.ledger[index]?.id && entry.minutes === history.ledger[index].minutes,
  );
  assert.ok(isPrefix, "A ledger entry was changed or lost.");
  model.archiveId = id;
  model.ledger = history.ledger;
}

function checkTestCredits({ document, tests }: StoredHistory, index: LedgerIndex, model: Model) {
  const { activeTest } = document;
  assert.equal(index.earn.size, tests.length, "Each ended test must have one credit.");
  if (activeTest) {
    assert.ok(!index.earn.has(activeTest.id), `${activeTest.id} is credited and still active.`);
    const { savedItemIds } = getTestModel(model, activeTest.id);
    for (const { itemId, correct } of activeTest.answers) if (correct) savedItemIds.add(itemId);
  }

  for (const [testId, { savedItemIds, submittedItemIds }] of model.tests) {
    const test = testId === activeTest?.id ? activeTest : tests.find(({ id }) => id === testId);
    const correctIds = (test?.answers ?? [])
      .filter(({ correct }) => correct)
      .map(({ itemId }) => itemId);
    const isComplete = [...savedItemIds].every((itemId) => correctIds.includes(itemId));
    assert.ok(isComplete, `${testId} lost a saved correct answer.`);
    const wereAllSubmitted = correctIds.every((itemId) => submittedItemIds.has(itemId));
    assert.ok(wereAllSubmitted, `${testId} has a correct answer that was never submitted.`);
    if (!test || test === activeTest) continue;

    const credit = index.earn.get(testId);
    assert.ok(credit, `${testId} was not credited.`);
    const earnedMinutes = correctIds.length * MINUTES_PER_ANSWER[test.level];
    const expectedMinutes = Math.min(earnedMinutes, credit.creditableMinutes);
    assert.equal(credit.minutes, expectedMinutes, `${testId} has the wrong credit.`);
    if (credit.minutes < earnedMinutes) model.labels.add("credit cut by the cap");
  }
}

function checkUnlockCharges({ document, sessions }: StoredHistory, index: LedgerIndex): void {
  const { activeUnlock } = document;
  const areAllEnded = sessions.every(({ status }) => status !== "active");
  assert.ok(areAllEnded, "A session other than activeUnlock is active.");
  const allSessions = activeUnlock ? [...sessions, activeUnlock] : sessions;
  assert.equal(index.spend.size, allSessions.length, "A charged unlock was never ended.");
  for (const { id, minutesSpent } of allSessions) {
    if (index.spend.get(id)?.minutes !== -minutesSpent) assert.fail(`${id} has the wrong charge.`);
  }
  for (const [sessionId, refund] of index.refund) {
    const chargedMinutes = -(index.spend.get(sessionId)?.minutes ?? 0);
    if (refund.minutes > chargedMinutes) assert.fail(`${sessionId}'s refund exceeds its charge.`);
    if (sessionId === activeUnlock?.id) assert.fail(`${sessionId} is refunded and still active.`);
  }
}

/** Compares the refund of each unlock that ended in this step with the time it was really open. */
function checkRefunds(
  history: StoredHistory,
  previous: StoredHistory,
  index: LedgerIndex,
  model: Model,
): void {
  const isSameHistory = history.document.archive.id === previous.document.archive.id;
  const endedSessions = history.sessions.slice(isSameHistory ? previous.sessions.length : 0);
  for (const { id, minutesSpent } of endedSessions) {
    const unlock = model.unlocks.get(id);
    if (!unlock) model.labels.add("charge without a lift");
    else if (!isElapsedTimeKnown(unlock)) continue;

    const unusedSeconds = Math.ceil(minutesSpent * 60 - (unlock?.openMs ?? 0) / 1000);
    const unusedMinutes = Math.max(0, Math.floor(unusedSeconds / 60));
    const refund = index.refund.get(id);
    const refundMinutes = refund?.minutes ?? 0;
    const message = `${id} was refunded ${refundMinutes} of ${unusedMinutes} unused minutes.`;
    assert.ok(refundMinutes <= unusedMinutes, message);
    if (refundMinutes === unusedMinutes || unlock?.wasClockShifted) continue;

    const wasCapped = refund
      ? refund.minutes === refund.creditableMinutes
      : hasReachedCap(history, id);
    assert.ok(wasCapped, message);
    model.labels.add("refund cut by the cap");
  }
}

/** A refund that the cap cuts to 0 has no entry, so the balance after the charge is searched. */
function hasReachedCap({ ledger }: StoredHistory, sessionId: string): boolean {
  const chargeIndex = ledger.findIndex(({ refId }) => refId === sessionId);
  let sum = 0;
  return ledger.some(({ minutes }, index) => {
    sum += minutes;
    return index > chargeIndex && sum === MAX_BALANCE;
  });
}

/** Checks the stored data. These invariants hold after every step, synced or not. */
export function checkLedgerInvariants(
  history: StoredHistory,
  previous: StoredHistory,
  model: Model,
): void {
  checkAppendOnly(history, model);
  const index = indexLedger(history);
  checkTestCredits(history, index, model);
  checkUnlockCharges(history, index);
  checkRefunds(history, previous, index, model);
}
