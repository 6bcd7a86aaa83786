import { expect, test } from "@playwright/test";

import { loadLevel } from "@/content/loadLevel";
import { LEVELS } from "@/types/subject";

import { findAccentDependentWords, findAddedAccentWords } from "./spelling/accents";
import { loadAllowedWords, loadDictionary } from "./spelling/dictionaries";
import { findBlockMisspellings, findItemMisspellings } from "./spelling/rules";

function formatFailures(contentId, words) {
  return [...new Set(words)].map((word) => `${contentId}: ${word}`);
}

async function loadDictionaries(subjectId) {
  const isDictionaryWord = await loadDictionary(subjectId);
  const isAllowedWord = loadAllowedWords(subjectId);
  return {
    isTargetWord: (word) => isDictionaryWord(word) || isAllowedWord(word),
    isEnglishWord: await loadDictionary("english"),
  };
}

for (const subjectId of ["spanish", "french", "german"]) {
  test.describe(subjectId, () => {
    let dictionaries;
    test.beforeAll(async () => {
      dictionaries = await loadDictionaries(subjectId);
    });

    for (const level of LEVELS) {
      test(`${subjectId} ${level} text passes the spelling dictionaries`, () => {
        const { lessons, items } = loadLevel(subjectId, level);
        const lessonFailures = lessons.flatMap(({ id, introduction }) =>
          formatFailures(
            id,
            introduction.flatMap((block) => findBlockMisspellings(block, dictionaries)),
          ),
        );
        const itemFailures = items.flatMap((item) =>
          formatFailures(item.id, findItemMisspellings(item, dictionaries)),
        );
        expect(
          [...lessonFailures, ...itemFailures],
          `Correct these words, or list real ones in test/content/allowedWords/${subjectId}.txt`,
        ).toEqual([]);
      });

      test(`${subjectId} ${level} sets requiresAccents where an accent distinguishes words`, () => {
        const failures = loadLevel(subjectId, level)
          .items.filter((item) => !item.requiresAccents)
          .flatMap((item) =>
            formatFailures(item.id, [
              ...findAccentDependentWords(item, dictionaries.isTargetWord),
              ...findAddedAccentWords(item, dictionaries.isTargetWord),
            ]),
          );
        expect(failures, "A missing or added accent makes another word of these answers").toEqual(
          [],
        );
      });
    }
  });
}

test.describe("spelling rules", () => {
  const BASE_ITEM = {
    subjectId: "spanish",
    prompt: "",
    answer: "",
    options: null,
    hint: "",
    explanation: "",
  };
  const CHOICE_ITEM = { ...BASE_ITEM, type: "choice", answer: "tuvo" };
  const FILL_ITEM = { ...BASE_ITEM, type: "fill", prompt: "Ana ___ pan.", answer: "compró" };
  let dictionaries;
  test.beforeAll(async () => {
    dictionaries = await loadDictionaries("spanish");
  });

  test("reject English in a target-language field", () => {
    const item = { ...FILL_ITEM, prompt: "Ana ___ cheese." };
    expect(findItemMisspellings(item, dictionaries)).toEqual(["cheese"]);
  });

  test("reject a misspelled accepted answer", () => {
    const item = { ...FILL_ITEM, acceptedAnswers: ["conpró"] };
    expect(findItemMisspellings(item, dictionaries)).toEqual(["conpró"]);
  });

  test("skip affixes and letter groups in a mixed field, but not a typo", () => {
    const item = { ...FILL_ITEM, hint: 'Add **-aste** to **compr-**, say "ny," and recieve.' };
    expect(findItemMisspellings(item, dictionaries)).toEqual(["recieve"]);
  });

  test("skip a quoted respelling only in the hint of a speak item", () => {
    const hint = 'Say "grah-syahs."';
    const speakItem = { ...BASE_ITEM, type: "speak", prompt: "Gracias.", hint };
    expect(findItemMisspellings(speakItem, dictionaries)).toEqual([]);
    expect(findItemMisspellings({ ...FILL_ITEM, hint }, dictionaries)).toEqual(["grah-syahs"]);
  });

  test("allow only one malformed word in a distractor", () => {
    const item = { ...CHOICE_ITEM, options: ["tuvo", "tenió", "hació andó"] };
    expect(findItemMisspellings(item, dictionaries)).toEqual(["hació", "andó"]);
  });

  test("allow no malformed word in the distractor of an English answer", () => {
    const item = { ...CHOICE_ITEM, answer: "Thursday", options: ["Thursday", "Wensday"] };
    expect(findItemMisspellings(item, dictionaries)).toEqual(["Wensday"]);
  });

  test("report only an answer word that is another word without its accent", () => {
    const item = { ...FILL_ITEM, prompt: "Él ___.", answer: "compró jamón" };
    expect(findAccentDependentWords(item, dictionaries.isTargetWord)).toEqual(["compró"]);
  });

  const ADDED_ACCENT_CASES = [
    ["report another form of a fill-in's verb", "fill", "hablo", ["habló"]],
    ["report the accented twin of a short dictation's word", "listen", "Es tu casa.", ["tú"]],
    ["skip an added accent in a long dictation", "listen", "Nos gusta mucho tu ciudad.", []],
    ["skip an added accent if another word has one", "fill", "se habían ido", []],
    ["skip an added accent that spells an unrelated word", "fill", "una", []],
  ];
  for (const [title, type, answer, expectedWords] of ADDED_ACCENT_CASES) {
    test(title, () => {
      const item = { ...FILL_ITEM, type, answer };
      expect(findAddedAccentWords(item, dictionaries.isTargetWord)).toEqual(expectedWords);
    });
  }
});
