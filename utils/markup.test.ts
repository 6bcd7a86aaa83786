import { parseMarkup, removeMarkup } from "./markup";

test.each([
  [
    "Use `len` on **any** ___.",
    ["plain Use ", "code len", "plain  on ", "bold any", "plain  ", "blank ___", "plain ."],
  ],
  ["`a ** b` or `**c`", ["code a ** b", "plain  or ", "code **c"]],
  ["habl___", ["plain habl", "blank ___"]],
  ["2 * 3 ** 4 ` __init__", ["plain 2 * 3 ** 4 ` __init__"]],
  ["", []],
])("%j is parsed as %j", (markup, expected) => {
  const spans = parseMarkup(markup).filter(({ text }) => text !== "");
  expect(spans.map(({ type, text }) => `${type} ${text}`)).toEqual(expected);
});

test("removeMarkup drops the delimiters and names the blank", () => {
  expect(removeMarkup("**Yo** ___ `aquí`.")).toBe("Yo blank aquí.");
});
