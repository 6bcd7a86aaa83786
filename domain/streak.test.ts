import { parseLocalTime } from "@/test/support/domainFixtures";

import { extendStreak, getStreakLength } from "./streak";

function buildStreak(isoTimes) {
  return isoTimes.map(parseLocalTime).reduce(extendStreak, null);
}

test("there is no streak before the first activity", () => {
  expect(getStreakLength(null, parseLocalTime("2026-03-02T12:00+00:00"))).toBe(0);
});

test.each([
  ["two activities on one day", 1, ["2026-03-02T00:00-05:00", "2026-03-02T23:59-05:00"]],
  ["a minute across midnight", 2, ["2026-03-02T23:59-05:00", "2026-03-03T00:00-05:00"]],
  ["almost 48 hours over two days", 2, ["2026-03-02T00:00+05:30", "2026-03-03T23:59+05:30"]],
  ["a skipped day", 1, ["2026-03-02T23:59-05:00", "2026-03-04T00:00-05:00"]],
  [
    "the 23-hour day in spring",
    3,
    ["2026-03-07T23:50-05:00", "2026-03-08T23:50-04:00", "2026-03-09T00:10-04:00"],
  ],
  ["skipping the 23-hour day", 1, ["2026-03-07T23:50-05:00", "2026-03-09T01:00-04:00"]],
  ["both ends of the 25-hour day in fall", 1, ["2026-11-01T00:10-04:00", "2026-11-01T23:50-05:00"]],
  ["the end of the 25-hour day", 2, ["2026-10-31T00:10-04:00", "2026-11-01T23:50-05:00"]],
  ["skipping the 25-hour day", 1, ["2026-10-31T23:50-04:00", "2026-11-02T00:10-05:00"]],
  ["an overnight flight east", 2, ["2026-06-01T18:00-04:00", "2026-06-02T08:00+02:00"]],
  ["a date lost over the date line", 2, ["2026-06-01T21:00-07:00", "2026-06-03T07:00+10:00"]],
  ["a day skipped in both zones", 1, ["2026-06-01T21:00-07:00", "2026-06-03T18:00+10:00"]],
  ["a long day of travel west", 2, ["2026-06-01T09:00+02:00", "2026-06-02T23:00-07:00"]],
  [
    "a date repeated over the date line",
    2,
    [
      "2026-06-01T09:00+09:00",
      "2026-06-02T01:00+09:00",
      "2026-06-01T18:00-10:00",
      "2026-06-02T18:00-10:00",
    ],
  ],
])("%s makes a streak of %i", (_, dayCount, isoTimes) => {
  expect(getStreakLength(buildStreak(isoTimes), parseLocalTime(isoTimes.at(-1)))).toBe(dayCount);
});

test.each([
  ["2026-03-04T23:59-05:00", 2],
  ["2026-03-05T00:00-05:00", 0],
])("at %s a streak last extended on March 3 is %i", (isoTime, dayCount) => {
  const streak = buildStreak(["2026-03-02T12:00-05:00", "2026-03-03T12:00-05:00"]);
  expect(getStreakLength(streak, parseLocalTime(isoTime))).toBe(dayCount);
});
