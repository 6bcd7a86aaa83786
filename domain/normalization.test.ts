import * as fc from "fast-check";

import { PROPERTY_OPTIONS } from "@/test/support/domainFixtures";

import {
  normalizeLine,
  normalizeOutput,
  normalizeSource,
  normalizeSpokenText,
  normalizeTypedText,
  removeAccents,
} from "./normalization";

const KEYBOARD_CHARACTERS = [
  ..."aeosnAEOSáéñüÄÉçßẞœŒæİΣ3 \t\r\n'’‘´`\"“”„«»-‑–—….,¿?!",
  ..."\u00A0\u202F\u00AD\u200B\u200D\uFEFF\u2028\u0301\u0308\u0327",
];
const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...KEYBOARD_CHARACTERS), maxLength: 30, size: "max" }),
  fc.string({ unit: "grapheme" }),
  fc.string({ unit: "binary" }),
);

const COMPOSING_NORMALIZATIONS = [
  ["normalizeLine", normalizeLine],
  ["normalizeTypedText", (text) => normalizeTypedText(text)],
  ["case-sensitive normalizeTypedText", (text) => normalizeTypedText(text, true)],
  ["normalizeSpokenText", normalizeSpokenText],
  ["removeAccents", removeAccents],
  ["normalizeOutput", normalizeOutput],
];

test.each([...COMPOSING_NORMALIZATIONS, ["normalizeSource", normalizeSource]])(
  "%s is idempotent",
  (_, normalize) => {
    const property = fc.property(textArbitrary, (text) => {
      expect(normalize(normalize(text))).toBe(normalize(text));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  },
);

// The editor applies `normalizeSource` to each keystroke, so it leaves the composition as typed.
test.each([
  ...COMPOSING_NORMALIZATIONS,
  ["normalizeSource, once composed,", (text) => normalizeSource(text).normalize("NFC")],
])("%s is the same for composed and decomposed text", (_, normalize) => {
  const property = fc.property(textArbitrary, (text) => {
    expect(normalize(text.normalize("NFD"))).toBe(normalize(text.normalize("NFC")));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("normalizeTypedText keeps accents and word breaks", () => {
  expect(normalizeTypedText(" ¿Dónde,  vives? ")).toBe("dónde vives");
});

test("normalizeSpokenText removes accents and word breaks", () => {
  expect(normalizeSpokenText("L’œuf, s'il vous plaît !")).toBe("loeufsilvousplait");
});

test.each([
  ["print(“ok”)", 'print("ok")'],
  ["n—", "n--"],
  ["‚a‘ + „b“", `'a' + "b"`],
  ["«\u00A0a\u00A0» + «b»", '"a" + "b"'],
  ["[…a, −1]", "[...a, -1]"],
  ["\uFEFFx\u00A0=\u202F1\u200B\r\ny", "x = 1\ny"],
  ['"👩\u200D💻"', '"👩\u200D💻"'],
])("normalizeSource turns %j into %j", (source, expected) => {
  expect(normalizeSource(source)).toBe(expected);
});
