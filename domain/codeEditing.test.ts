import { applyTypedCode, insertCode } from "./codeEditing";

/** One `|` marks the cursor, and two mark a selection. */
function parseState(markedText) {
  const start = markedText.indexOf("|");
  const end = Math.max(start, markedText.lastIndexOf("|") - 1);
  return { text: markedText.replaceAll("|", ""), selection: { start, end } };
}

describe("a line break", () => {
  test.each([
    ["keeps the indent", "python", "    x = 1|", "    x = 1\n    |"],
    ["indents after a colon", "python", "if x: |\ny", "if x: \n    |\ny"],
    ["indents after a colon and a comment", "python", "if x: # a|", "if x: # a\n    |"],
    ["ignores a colon in a comment", "python", "# Write here:|", "# Write here:\n|"],
    ["ignores a bracket in a string", "javascript", "s = `(|", "s = `(\n|"],
    ["indents after a brace", "javascript", "  if (x) {|", "  if (x) {\n    |"],
    ["indents after a parenthesis", "sql", "WITH a AS (|", "WITH a AS (\n  |"],
  ])("%s", (_, runtime, before, after) => {
    const typedText = before.replace("|", "\n");
    expect(applyTypedCode(parseState(before), typedText, runtime)).toEqual(parseState(after));
  });
});

describe("a closing bracket", () => {
  test.each([
    ["takes the indent of its opening line", "  f({\n    a(),\n    |", "  f({\n    a(),\n  }|"],
    [
      "stays in a line that is dedented already",
      "  if (x) {\n    a;\n  |",
      "  if (x) {\n    a;\n  }|",
    ],
    ["ignores a bracket in a string", '{\n  a("{");\n  |', '{\n  a("{");\n}|'],
    ["does not move after other code", "{\n  a |", "{\n  a }|"],
    ["does not move without an opening bracket", "  |", "  }|"],
  ])("%s", (_, before, after) => {
    expect(insertCode(parseState(before), "}", "javascript")).toEqual(parseState(after));
  });
});

test("a symbol key replaces the selection", () => {
  expect(insertCode(parseState("a |and| b"), "==", "python")).toEqual(parseState("a ==| b"));
});

describe("applyTypedCode", () => {
  test.each([
    ["backspace removes one indent level", "a\n        |b", "a\n       b", "a\n    |b"],
    ["backspace returns to the indent stop", "      |b", "     b", "    |b"],
    ["backspace removes one space after code", "a    |", "a   ", "a   |"],
    ["backspace joins two lines", "a\n|b", "ab", "a|b"],
    ["backspace removes a whole emoji", "a😀|b", "ab", "a|b"],
    ["deleting a selected space removes only that", "   | |b", "   b", "   |b"],
    ["a smart quote becomes straight", "print(|)", "print(“)", 'print("|)'],
    ["a smart dash becomes two hyphens", "f(n-|)", "f(n—)", "f(n--|)"],
    ["a smart ellipsis becomes three periods", "[..|]", "[…]", "[...|]"],
    [
      "a paste is normalized but not indented",
      "  |",
      "  if x:\r\n\u00A0y(‘a’)",
      "  if x:\n y('a')|",
    ],
    ["a stale cursor before the edit still indents", "|if x:\ny", "if x:\n\ny", "if x:\n    |\ny"],
    ["a stale cursor after the edit follows it", "f() + 1|", "f(“) + 1", 'f("|) + 1'],
    ["a stale selection deletes nothing", "|ab|c", "abcd", "abcd|"],
  ])("%s", (_, before, typedText, after) => {
    expect(applyTypedCode(parseState(before), typedText, "python")).toEqual(parseState(after));
  });

  test("a stale cursor past the end returns into the text", () => {
    const state = { text: "if x:", selection: { start: 40, end: 40 } };
    expect(applyTypedCode(state, "if x:\n", "python")).toEqual(parseState("if x:\n    |"));
  });
});
