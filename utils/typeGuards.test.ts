import {
  hasFields,
  isArrayOf,
  isBoolean,
  isEither,
  isInteger,
  isIntegerBetween,
  isIsoTime,
  isNullOr,
  isNumber,
  isOneOf,
  isRecordOf,
  isString,
} from "./typeGuards";

test.each([
  ["isNumber", isNumber, [0, -1.5], [NaN, Infinity, "1", null]],
  ["isInteger", isInteger, [0, -3], [1.5, "1"]],
  ["isIsoTime", isIsoTime, ["2026-03-02T12:00:00.000Z"], ["", "soon", 0]],
  ["isIntegerBetween", isIntegerBetween(0, 600), [0, 600], [-1, 601, 0.5]],
  ["isOneOf", isOneOf([5, 10]), [5], ["5", 15]],
  ["isNullOr", isNullOr(isString), [null, ""], [undefined, 0]],
  ["isEither", isEither(isString, isBoolean), ["", false], [0]],
  ["isArrayOf", isArrayOf(isString), [[], ["a"]], [["a", 1], "a", { length: 0 }]],
  ["isRecordOf", isRecordOf(isBoolean), [{}, { a: true }], [{ a: 1 }, [], null]],
  ["hasFields", hasFields({ id: isString }), [{ id: "", extra: 1 }], [{}, { id: 1 }, null]],
])("%s accepts only its valid values", (_, guard, validValues, invalidValues) => {
  expect([...validValues, ...invalidValues].filter((value) => guard(value))).toEqual(validValues);
});
