import * as fc from "fast-check";

import { buildDocument, PROPERTY_OPTIONS, START_MS } from "@/test/support/domainFixtures";

import { formatIsoTime, MINUTE_MS } from "./time";
import { createSession } from "./unlockSession";
import { getRefundMinutes, getRemainingMs, getRemainingSeconds } from "./unlockTime";

function buildReading(wallMinutes, monotonicMinutes, bootId = "first") {
  return {
    wallMs: START_MS + wallMinutes * MINUTE_MS,
    monotonicMs: monotonicMinutes * MINUTE_MS,
    bootId,
  };
}

const SESSION = {
  ...createSession(buildDocument(), { kind: "all" }, 15, buildReading(0, 0)),
  lastSeenAt: formatIsoTime(START_MS + 3 * MINUTE_MS),
};

test.each([
  ["4 minutes in", 11, buildReading(4, 4)],
  ["the end time", 0, buildReading(15, 15)],
  ["the clock set back an hour 4 minutes in", 11, buildReading(-56, 4)],
  ["the clock set forward 6 minutes 4 minutes in", 5, buildReading(10, 4)],
  ["a reboot 5 minutes in", 10, buildReading(5, 0, "second")],
  ["a reboot with a clock before the last time seen", 0, buildReading(2, 0, "second")],
])("%s leaves %i of 15 minutes", (_, minutes, now) => {
  expect(getRemainingMs(SESSION, now)).toBe(minutes * MINUTE_MS);
});

test("the remaining time is between 0 and the minutes spent for any clock", () => {
  const minutes = fc.integer({ min: -100, max: 100 });
  const readings = fc.tuple(minutes, minutes, fc.constantFrom("first", "second"));
  const property = fc.property(readings, (reading) => {
    const remainingMs = getRemainingMs(SESSION, buildReading(...reading));
    expect(remainingMs).toBeGreaterThanOrEqual(0);
    expect(remainingMs).toBeLessThanOrEqual(15 * MINUTE_MS);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("the countdown rounds a part of a second up", () => {
  expect(getRemainingSeconds(SESSION, buildReading(4.01, 4.01))).toBe(660);
});

test.each([
  ["11:00", 11, 660],
  ["10:59", 10, 659],
  ["0:59", 0, 59],
])("a countdown at %s refunds %i minutes", (_, minutes, seconds) => {
  expect(getRefundMinutes(seconds)).toBe(minutes);
});
