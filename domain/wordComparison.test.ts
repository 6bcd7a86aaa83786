import { compareWords } from "./wordComparison";

test.each([
  ["¿Dónde está el baño?", "donde esta el bano", []],
  ["Quiero un café solo.", "quiero un té solo", ["café"]],
  ["Quiero un café.", "pues quiero ya un café", []],
  ["Tu es ici ?", "", ["Tu", "es", "ici"]],
  ["sí sí no", "sí no", ["sí"]],
  ["Wo ist der Hauptbahnhof?", "wo war der Haupt Bahnhof", ["ist"]],
  ["Où allez-vous ?", "on allez vous", ["Où"]],
])("%j heard as %j misses %j", (phrase, transcript, expectedWords) => {
  const missedWords = compareWords(phrase, transcript).filter(({ wasHeard }) => !wasHeard);
  expect(missedWords.map(({ text }) => text)).toEqual(expectedWords);
});

test("words heard in the wrong order are not all marked as heard", () => {
  expect(
    compareWords("casa blanca", "blanca casa").filter(({ wasHeard }) => wasHeard),
  ).toHaveLength(1);
});
