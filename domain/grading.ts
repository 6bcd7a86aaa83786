import { BLANK, type Item } from "@/types/item";
import type { Submission } from "@/types/submission";

import { isSameCode } from "./codeComparison";
import {
  normalizeLine,
  normalizeOutput,
  normalizeSource,
  normalizeSpokenText,
  normalizeTypedText,
  removeAccents,
} from "./normalization";

export const MAX_TYPED_ANSWER_LENGTH = 200;

export interface Grade {
  isCorrect: boolean;
  /** The right spelling, if the answer was accepted although it is spelled differently. */
  spelling?: string;
}

/** What a learner may always type in place of a character. */
const SUBSTITUTES: Record<string, string> = {
  ä: "ae",
  ö: "oe",
  ü: "ue",
  Ä: "Ae",
  Ö: "Oe",
  Ü: "Ue",
  ß: "ss",
  œ: "oe",
  Œ: "Oe",
  æ: "ae",
  "-": " ",
};

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
}

/** Matches `given` in decomposed form, in which an accent is a mark after its letter. */
function isSpellingVariant(expected: string, given: string, requiresAccents: boolean): boolean {
  const characterPatterns = Array.from(expected, (character) => {
    const pattern = requiresAccents
      ? escapeRegExp(character.normalize("NFD"))
      : `${escapeRegExp(removeAccents(character))}[\\u0300-\\u036F]*`;
    const substitute = SUBSTITUTES[character];
    return substitute ? `(?:${pattern}|${substitute})` : pattern;
  });
  return new RegExp(`^${characterPatterns.join("")}$`).test(given.normalize("NFD"));
}

function getRightAnswers(item: Item): string[] {
  return [item.answer, ...(item.acceptedAnswers ?? [])];
}

function gradeTypedText(item: Item, given: string): Grade {
  const normalize = (text: string) => normalizeTypedText(text, item.isCaseSensitive);
  const givenText = normalize(given);
  const rightAnswers = getRightAnswers(item);
  if (rightAnswers.some((answer) => normalize(answer) === givenText)) return { isCorrect: true };

  const spelling = rightAnswers.find((answer) =>
    isSpellingVariant(normalize(answer), givenText, item.requiresAccents ?? false),
  );
  return spelling ? { isCorrect: true, spelling } : { isCorrect: false };
}

function normalizeCodeAnswer(text: string): string {
  return normalizeLine(normalizeSource(text));
}

function isCaseSensitiveCode(item: Item): boolean {
  return item.subjectId !== "sql" || (item.isCaseSensitive ?? false);
}

/** Output is text, not code: `4 - 10` is not `4-10`. */
function isRightTypedOutput(item: Item, given: string): boolean {
  const normalize = (text: string) =>
    normalizeCodeAnswer(isCaseSensitiveCode(item) ? text : text.toLowerCase());
  return getRightAnswers(item).some((answer) => normalize(answer) === normalize(given));
}

/** Compares the blank's whole line, because spacing counts if the blank is inside a string. */
function isRightCode(item: Item, given: string): boolean {
  const [before = "", after = ""] = (item.codeSnippet ?? BLANK).split(BLANK);
  const isEndOfStatement = /^\s*(;|$)/.test(after);
  const fillLine = (text: string) => {
    const code = normalizeCodeAnswer(text);
    const fragment = isEndOfStatement ? code.replace(/ ?;$/, "") : code;
    return `${before.split("\n").at(-1)}${fragment}${after.split("\n")[0]}`;
  };
  const rules = {
    isCaseSensitive: isCaseSensitiveCode(item),
    areQuotesInterchangeable: item.subjectId !== "sql",
  };
  const givenLine = fillLine(given);
  return getRightAnswers(item).some((answer) => isSameCode(fillLine(answer), givenLine, rules));
}

function isRightTranscript(item: Item, given: string): boolean {
  const transcript = normalizeSpokenText(given);
  return getRightAnswers(item).some((answer) => normalizeSpokenText(answer) === transcript);
}

/** `given` is the chosen option, the typed text, the transcript or the program's output. */
export function gradeAnswer(item: Item, given: string): Grade {
  if (item.options) return { isCorrect: given === item.answer };
  if (item.type === "code") {
    return { isCorrect: normalizeOutput(given) === normalizeOutput(item.expectedOutput ?? "") };
  }
  if (item.type === "speak") return { isCorrect: isRightTranscript(item, given) };
  if (item.locale) return gradeTypedText(item, given);
  if (item.isOutputQuestion) return { isCorrect: isRightTypedOutput(item, given) };
  return { isCorrect: isRightCode(item, given) };
}

export function gradeSubmission(item: Item, submission: Submission): Grade {
  return submission.isFailed ? { isCorrect: false } : gradeAnswer(item, submission.given);
}

/** An empty answer cannot be submitted. For a code item, `given` is output and may be empty. */
export function isSubmittable(item: Item, { given, isFailed }: Submission): boolean {
  return isFailed === true || item.type === "code" || normalizeLine(given) !== "";
}
