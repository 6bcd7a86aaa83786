import { parseLocalTime } from "@/test/support/domainFixtures";

import { getLocalDay } from "./localDay";

test.each([
  ["1970-01-01T00:00+14:00", 0],
  ["1970-01-01T23:59-11:00", 0],
  ["1970-01-02T00:00+05:45", 1],
])("%s is day %i", (isoTime, day) => {
  expect(getLocalDay(parseLocalTime(isoTime))).toBe(day);
});
