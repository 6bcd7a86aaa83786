import { START_MS } from "@/test/support/domainFixtures";

import {
  getPlan,
  getYearlySavingPercent,
  isLengthAllowed,
  isLevelAllowed,
  limitChoice,
} from "./entitlement";
import { DAY_MS, formatIsoTime } from "./time";

const GRACE_END_MS = START_MS + 3 * DAY_MS;
const CACHE = { plan: "plus", expiresAt: formatIsoTime(START_MS), latestSeenAt: formatIsoTime(0) };

test.each([
  ["no cache", "free", null, 0],
  ["a Free cache", "free", { ...CACHE, plan: "free" }, 0],
  ["Plus without an expiry", "free", { ...CACHE, expiresAt: null }, 0],
  ["Plus 3 days after its expiry", "plus", CACHE, GRACE_END_MS],
  ["Plus more than 3 days after its expiry", "free", CACHE, GRACE_END_MS + 1],
  [
    "lapsed Plus with the clock set back",
    "free",
    { ...CACHE, latestSeenAt: formatIsoTime(GRACE_END_MS + 1) },
    0,
  ],
])("%s gives the %s plan", (_, plan, cache, wallMs) => {
  expect(getPlan(cache, wallMs)).toBe(plan);
});

test.each([
  ["free", ["foundation"], [5]],
  ["plus", ["foundation", "applied", "advanced"], [5, 10, 15]],
])("%s allows the levels %j and the lengths %j", (plan, levels, lengths) => {
  expect(
    ["foundation", "applied", "advanced"].filter((level) => isLevelAllowed(level, plan)),
  ).toEqual(levels);
  expect([5, 10, 15].filter((length) => isLengthAllowed(length, plan))).toEqual(lengths);
});

test.each([
  ["free", "foundation", 5],
  ["plus", "advanced", 15],
])("on %s a remembered choice becomes %s with %i questions", (plan, level, length) => {
  const choice = { subjectId: "sql", level: "advanced", length: 15 };
  expect(limitChoice(choice, plan)).toEqual({ subjectId: "sql", level, length });
});

test.each([
  [4.99, 29.99, 49],
  [5, 48, 20],
  [5, 70, 0],
  [0, 0, 0],
])("%d a month against %d a year saves %i percent", (monthlyPrice, yearlyPrice, percent) => {
  const offers = [
    { period: "monthly", price: monthlyPrice },
    { period: "yearly", price: yearlyPrice },
  ];
  expect(getYearlySavingPercent(offers)).toBe(percent);
});

test("there is no saving without a monthly offer", () => {
  expect(getYearlySavingPercent([{ period: "yearly", price: 30 }])).toBe(0);
});
