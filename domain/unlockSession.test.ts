import { buildDocument, buildSelection, START_MS } from "@/test/support/domainFixtures";

import {
  chargeSession,
  closeSession,
  createSession,
  getUnlockBlocker,
  isItemUnlocked,
  isValidUnlockRequest,
} from "./unlockSession";

const ALL = { kind: "all" };
const APP = { kind: "app", token: "app-0" };
const DOCUMENT = buildDocument({
  balance: 20,
  restrictions: buildSelection(2, { isActive: true }),
});

function buildSession(minutes, wallMs = START_MS) {
  return createSession(DOCUMENT, ALL, minutes, { wallMs, monotonicMs: 0, bootId: "boot" });
}

const UNLOCKED = chargeSession(DOCUMENT, buildSession(15), 100);

function closeAt(remainingSeconds, document = UNLOCKED) {
  return closeSession(document, { remainingSeconds, wallMs: START_MS, startDay: 100 });
}

test.each([
  [15, "2026-03-02T23:58-05:00", "2026-03-03T00:13-05:00"],
  [5, "2026-03-03T00:01-05:00", "2026-03-03T00:06-05:00"],
  [15, "2026-03-08T01:55-05:00", "2026-03-08T03:10-04:00"],
  [15, "2026-11-01T01:55-04:00", "2026-11-01T01:10-05:00"],
])("an unlock of %i minutes at %s ends at %s", (minutes, startAt, endAt) => {
  expect(Date.parse(buildSession(minutes, Date.parse(startAt)).endAt)).toBe(Date.parse(endAt));
});

test.each([
  [null, {}, true],
  ["unauthorized", {}, false],
  ["noBalance", { balance: 0 }, true],
  ["nothingRestricted", { restrictions: buildSelection(0, { isActive: true }) }, true],
  ["nothingRestricted", { restrictions: buildSelection(2, { isActive: false }) }, true],
  ["alreadyUnlocked", UNLOCKED, true],
])("getUnlockBlocker returns %s (case %#)", (blocker, fields, isAuthorized) => {
  expect(getUnlockBlocker({ ...DOCUMENT, ...fields }, isAuthorized)).toBe(blocker);
});

test.each([
  [1, true],
  [20, true],
  [21, false],
  [0, false],
  [-5, false],
  [1.5, false],
  [NaN, false],
])("a request for %d of 20 minutes has validity %j", (minutes, isValid) => {
  expect(isValidUnlockRequest(DOCUMENT, APP, minutes)).toBe(isValid);
});

test("an item that is not restricted cannot be unlocked", () => {
  expect(isValidUnlockRequest(DOCUMENT, { kind: "app", token: "other" }, 5)).toBe(false);
});

test.each([
  [{ target: ALL }, true],
  [{ target: APP }, true],
  [{ target: { ...APP, token: "app-1" } }, false],
  [{ target: { ...APP, kind: "category" } }, false],
  [null, false],
])("isItemUnlocked of app-0 during %j is %j", (session, isUnlocked) => {
  expect(isItemUnlocked(session, APP)).toBe(isUnlocked);
});

test("starting deducts the minutes", () => {
  expect(UNLOCKED).toMatchObject({ balance: 5, ledger: [{ type: "spend", minutes: -15 }] });
});

test("ending 4 minutes into 15 refunds 11", () => {
  expect(closeAt(660)).toMatchObject({
    balance: 16,
    activeUnlock: null,
    sessions: [{ status: "endedEarly" }],
  });
});

test("a second end refunds nothing", () => {
  expect(closeAt(660, closeAt(660)).balance).toBe(16);
});

test("the cap cuts a refund", () => {
  expect(closeAt(660, { ...UNLOCKED, balance: 597 }).ledger.at(-1)).toMatchObject({
    type: "refund",
    minutes: 3,
  });
});

test.each([
  [0, "expired"],
  [5, "expired"],
  [59, "endedEarly"],
])("an end with %i seconds left is %s and adds no entry", (seconds, status) => {
  expect(closeAt(seconds)).toMatchObject({ sessions: [{ status }], ledger: UNLOCKED.ledger });
});
