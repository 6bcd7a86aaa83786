import { buildDocument } from "@/test/support/domainFixtures";

import { appendLedgerEntry, getCreditableMinutes, sumMinutes } from "./ledger";

const DAY = 100;

function appendEntries(entries) {
  return entries.reduce(
    (document, [type, minutes]) => appendLedgerEntry(document, { id: type, type, minutes }, DAY),
    buildDocument(),
  );
}

test.each([
  [0, 45, 45],
  [595, 5, 5],
  [598, 5, 2],
  [600, 5, 0],
])("a balance of %i is credited %i minutes as %i", (balance, minutes, expected) => {
  expect(getCreditableMinutes(balance, minutes)).toBe(expected);
});

test("the cached balance is the sum of the ledger", () => {
  const { balance, ledger } = appendEntries([
    ["earn", 20],
    ["spend", -15],
    ["refund", 11],
  ]);
  expect([balance, sumMinutes(ledger)]).toEqual([16, 16]);
});

test("a refund lowers the day's spent minutes and is not counted as earned", () => {
  const { statistics } = appendEntries([
    ["earn", 20],
    ["spend", -15],
    ["refund", 11],
  ]);
  expect(statistics.dailyMinutes).toEqual([{ day: DAY, earned: 20, spent: 4 }]);
});

test.each([
  ["spend", -1],
  ["earn", 601],
])("an entry to %s %i minutes from 0 throws", (type, minutes) => {
  expect(() => appendEntries([[type, minutes]])).toThrow(RangeError);
});
