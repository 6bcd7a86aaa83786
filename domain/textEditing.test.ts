import * as fc from "fast-check";

import { PROPERTY_OPTIONS } from "@/test/support/domainFixtures";

import { createEditorState, findEdit, replaceSelection } from "./textEditing";

test("an insertion replaces the selection and the cursor follows it", () => {
  expect(replaceSelection({ text: "cafe!", selection: { start: 3, end: 4 } }, "é")).toEqual({
    text: "café!",
    selection: { start: 4, end: 4 },
  });
});

test("a stale selection past the end leaves the cursor inside the text", () => {
  expect(replaceSelection({ text: "a", selection: { start: 9, end: 9 } }, "ñ")).toEqual(
    createEditorState("añ"),
  );
});

test("the selection locates an edit among repeated characters", () => {
  expect(findEdit({ text: "aaa", selection: { start: 1, end: 1 } }, "aaaa")).toEqual({
    selection: { start: 1, end: 1 },
    insertion: "a",
  });
});

test("the edit reproduces the typed text for any selection", () => {
  const texts = fc.string({ unit: fc.constantFrom(..."ab \n"), maxLength: 5 });
  const property = fc.property(
    texts,
    texts,
    fc.nat(7),
    fc.nat(2),
    (text, typedText, start, length) => {
      const edit = findEdit({ text, selection: { start, end: start + length } }, typedText);
      expect(replaceSelection({ text, selection: edit.selection }, edit.insertion).text).toBe(
        typedText,
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
