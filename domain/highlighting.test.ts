import * as fc from "fast-check";

import { PROPERTY_OPTIONS } from "@/test/support/domainFixtures";
import { MAX_SOURCE_LENGTH } from "@/types/runResult";

import { highlightLines, markBlank, splitSource } from "./highlighting";

function joinSpans(lines) {
  return lines.map((spans) => spans.map(({ text }) => text).join("")).join("\n");
}

test.each([
  [
    "python",
    'if f(1.5): "#" # a',
    ["keyword if", "call f", "number 1.5", 'string "#"', "comment # a"],
  ],
  ["python", "'''a\nif'''", ["string '''a", "string if'''"]],
  ["python", "señor = x2", []],
  ["python", "'open\nif", ["string 'open", "keyword if"]],
  ["javascript", "`a\\\nb` /* c\nd", ["string `a\\", "string b`", "comment /* c", "comment d"]],
  ["javascript", '"a\\"b" // IF', ['string "a\\"b"', "comment // IF"]],
  [
    "sql",
    "Select COUNT('a''b') -- c",
    ["keyword Select", "call COUNT", "string 'a''b'", "comment -- c"],
  ],
])("%s %j is highlighted as %j", (runtime, source, expected) => {
  const spans = highlightLines(source, runtime)
    .flat()
    .filter(({ kind }) => kind !== "text");
  expect(spans.map(({ kind, text }) => `${kind} ${text}`)).toEqual(expected);
});

test.each([
  ["python", "x = '''a\nb'''\nc", ["", "'''", ""]],
  ["python", "# '''\nb", ["", ""]],
  ["javascript", "`a\n\n", ["", "`", "`"]],
  ["sql", "/* a */\n/* b\n*/", ["", "", "/*"]],
])("the lines of %s %j start inside the delimiters %j", (runtime, source, expected) => {
  expect(splitSource(source, runtime).map((line) => line.openDelimiter)).toEqual(expected);
});

describe.each(["python", "javascript", "sql"])("in %s", (runtime) => {
  test("the spans add up to any source", () => {
    const fragments = fc.constantFrom(..."\"'`\\#/*-\n\r (1.é😀\u2028", "if", '"""', "'''", "___");
    const sources = fc.oneof(
      fc.string({ unit: fragments, size: "medium" }),
      fc.string({ unit: "binary" }),
    );
    const property = fc.property(sources, (source) => {
      expect(joinSpans(highlightLines(source, runtime))).toBe(source);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each(['"', '"\\', "'\\", "`\\", '""" ', "/* ", "1.", "a(", " ", "\n"])(
    "the spans add up to 20,000 characters of %j",
    (fragment) => {
      const source = "".padEnd(MAX_SOURCE_LENGTH, fragment);
      expect(joinSpans(highlightLines(source, runtime))).toBe(source);
    },
  );
});

test.each([
  [undefined, "___"],
  ["%", "%"],
])("a blank inside a string, filled with %j, is its own span %j", (filledText, text) => {
  expect(markBlank([{ kind: "string", text: "'SK___'" }], filledText)).toEqual([
    { kind: "string", text: "'SK" },
    { kind: "blank", text },
    { kind: "string", text: "'" },
  ]);
});
