import { isSameCode } from "./codeComparison";

const SCRIPT_RULES = { isCaseSensitive: true, areQuotesInterchangeable: true };
const SQL_RULES = { isCaseSensitive: false, areQuotesInterchangeable: false };

test.each([
  ["f(a, b)", "f ( a,b )"],
  ["() => ({ a })", "()=>({a})"],
  ["x * -1.5", "x*-1.5"],
  ["`${a + b} km`", "`${a+b} km`"],
])("%j is the same script as %j", (left, right) => {
  expect(isSameCode(left, right, SCRIPT_RULES)).toBe(true);
});

test.each([
  ["not x", "notx"],
  ["a == b", "a = = b"],
  ["a - -b", "a--b"],
  ["a >>> b", "a >> > b"],
  ["1.5", "1 . 5"],
  ['"a b"', '"a  b"'],
  ["`${a}`", "` ${a}`"],
  ["`${a}`", '"${a}"'],
])("%j is not the same script as %j", (left, right) => {
  expect(isSameCode(left, right, SCRIPT_RULES)).toBe(false);
});

test("SQL count(*) equals COUNT(*)", () => {
  expect(isSameCode("count(*)", "COUNT( * )", SQL_RULES)).toBe(true);
});

test.each([
  ["'a'", '"a"'],
  ["'a'", "'A'"],
  ["'it''s'", "'it' 's'"],
])("%j is not the same SQL as %j", (left, right) => {
  expect(isSameCode(left, right, SQL_RULES)).toBe(false);
});
