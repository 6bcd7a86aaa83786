import { parseLocalTime } from "@/test/support/domainFixtures";

import { formatCount, formatCountdown, formatDay, formatLocalTime } from "./formatting";

test.each([
  [0, "0:00"],
  [59, "0:59"],
  [245, "4:05"],
  [3_599, "59:59"],
  [3_600, "1:00:00"],
  [3_845, "1:04:05"],
  [36_000, "10:00:00"],
])("%i seconds are shown as %s", (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

test.each([
  [0, "0 minutes"],
  [1, "1 minute"],
  [2, "2 minutes"],
])("a count of %i is shown as %s", (count, expected) => {
  expect(formatCount(count, "minute")).toBe(expected);
});

test("a count takes an irregular plural", () => {
  expect(formatCount(2, "category", "categories")).toBe("2 categories");
});

// The expected text comes from `Intl`, so that these tests pass in any locale and time zone.
test.each(["-08:00", "+05:45"])("a time at the offset %s is shown as its local time", (offset) => {
  const expected = new Date(2026, 2, 2, 23, 58).toLocaleTimeString(undefined, {
    hour: "numeric",
    minute: "2-digit",
  });
  const text = formatLocalTime(parseLocalTime(`2026-03-02T23:58${offset}`), "time");
  expect(text.replace(/\s/g, " ")).toBe(expected.replace(/\s/g, " "));
});

test("a day number is shown as its calendar date", () => {
  const expected = new Date(1970, 1, 1, 12).toLocaleDateString(undefined, {
    month: "short",
    day: "numeric",
  });
  expect(formatDay(31, "monthDay")).toBe(expected);
});
