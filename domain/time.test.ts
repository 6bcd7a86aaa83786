import { getLaterTime } from "./time";

test.each([
  [0, "1970-01-01T00:00:01.000Z"],
  [2_000, "1970-01-01T00:00:02.000Z"],
])("the later of second 1 and %i ms is %s", (wallMs, expected) => {
  expect(getLaterTime("1970-01-01T00:00:01.000Z", wallMs)).toBe(expected);
});
