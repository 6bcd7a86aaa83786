import { loadLevel } from "@/content/loadLevel";
import { LEVELS, SUBJECT_IDS } from "@/types/subject";

import { gradeAnswer } from "./grading";
import { removeAccents } from "./normalization";

const TYPED_ITEMS = SUBJECT_IDS.flatMap((subjectId) =>
  LEVELS.flatMap((level) => loadLevel(subjectId, level).items),
).filter((item) => !item.options && item.type !== "code");

const ITEM_GROUPS = {
  any: () => true,
  language: (item) => item.locale !== null,
  "case-insensitive language": (item) => item.locale !== null && !item.isCaseSensitive,
  "accent-tolerant language": (item) => item.locale !== null && !item.requiresAccents,
  "accent-strict language": (item) => item.requiresAccents,
  programming: (item) => item.locale === null,
  "Python or JavaScript": (item) => item.locale === null && item.subjectId !== "sql",
  "SQL gap": (item) => item.subjectId === "sql" && !item.isOutputQuestion,
  output: (item) => item.isOutputQuestion,
};

function getRightAnswers(item) {
  return [item.answer, ...(item.acceptedAnswers ?? [])];
}

/** Grades each right answer of the group after `rewrite`, unless the result is a listed answer. */
function gradeRewrittenAnswers(groupName, rewrite) {
  return TYPED_ITEMS.filter(ITEM_GROUPS[groupName]).flatMap((item) =>
    getRightAnswers(item)
      .map((answer) => rewrite(answer))
      .filter((given) => !getRightAnswers(item).includes(given))
      .map((given) => ({ id: item.id, given, isCorrect: gradeAnswer(item, given).isCorrect })),
  );
}

test.each([
  ["any", "surrounding spaces and a line break", (text) => ` ${text} \n`],
  ["any", "doubled and no-break spaces", (text) => text.replaceAll(" ", " \u00A0")],
  ["any", "pasted invisible characters", (text) => `\uFEFF\u202A${[...text].join("\u200B")}\u202C`],
  ["any", "curly quotes", (text) => text.replaceAll("'", "’").replace(/"(.*?)"/g, "“$1”")],
  ["language", "decomposed accents", (text) => text.normalize("NFD")],
  ["language", "a trailing period", (text) => `${text}. `],
  ["language", "no punctuation", (text) => text.replace(/[.,?!¿¡]/g, "")],
  ["case-insensitive language", "capitals", (text) => text.toUpperCase()],
  ["case-insensitive language", "a capital ẞ", (text) => text.replaceAll("ß", "ẞ").toUpperCase()],
  ["accent-tolerant language", "no accents", removeAccents],
  [
    "programming",
    "smart dashes and ellipses",
    (text) => text.replace("--", "—").replace("...", "…"),
  ],
  ["SQL gap", "lower case", (text) => (text.includes("'") ? text : text.toLowerCase())],
])("%s answers of the course are accepted with %s", (groupName, _, rewrite) => {
  const grades = gradeRewrittenAnswers(groupName, rewrite);
  expect(grades.length).toBeGreaterThan(0);
  expect(grades.filter(({ isCorrect }) => !isCorrect)).toEqual([]);
});

test.each([
  ["any", "an extra letter", (text) => `${text}x`],
  ["any", "a changed first character", (text) => text.replace(/[\p{L}\d]/u, "ж")],
  ["any", "the answer twice", (text) => `${text} ${text}`],
  ["programming", "a split word", (text) => text.replace(/(\w)(\w)/, "$1 $2")],
  [
    "programming",
    "a split operator",
    (text) => text.replace(/([-+*=!<>&|?])([-+*=>&|?])/, "$1 $2"),
  ],
  ["programming", "joined words", (text) => text.replace(/(\w) (\w)/, "$1$2")],
  ["Python or JavaScript", "capitals", (text) => text.toUpperCase()],
  ["output", "a space before a symbol", (text) => text.replace(/(\w)([^\w\s])/, "$1 $2")],
  ["output", "a trailing semicolon", (text) => `${text};`],
  ["accent-strict language", "no accents", removeAccents],
  ["accent-strict language", "an added accent", (text) => text.replace(/[aeiou]/, "$&\u0302")],
])("%s answers of the course are rejected with %s", (groupName, _, rewrite) => {
  const grades = gradeRewrittenAnswers(groupName, rewrite);
  expect(grades.length).toBeGreaterThan(0);
  expect(grades.filter(({ isCorrect }) => isCorrect)).toEqual([]);
});
