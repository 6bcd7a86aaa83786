import type { Item } from "@/types/item";
import type { Submission } from "@/types/submission";

import { isSameCode } from "./codeComparison";
import {
  normalizeOutput,
  normalizeSpokenText,
  normalizeTypedText,
  removeAccents,
} from "./normalization";

export { normalizeOutput };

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

function isSpellingVariant(expected: string, given: string, requiresAccents: boolean): boolean {
  const foldAccents = (text: string) => (requiresAccents ? text : removeAccents(text));
  const characterPatterns = Array.from(expected, (character) => {
    const pattern = escapeRegExp(foldAccents(character));
    const substitute = SUBSTITUTES[character];
    return substitute ? `(?:${pattern}|${substitute})` : pattern;
  });
  return new RegExp(`^${characterPatterns.join("")}$`).test(foldAccents(given));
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

function isRightCode(item: Item, given: string): boolean {
  const isSql = item.subjectId === "sql";
  const rules = {
    isCaseSensitive: !isSql || (item.isCaseSensitive ?? false),
    areQuotesInterchangeable: !isSql,
  };
  return getRightAnswers(item).some((answer) => isSameCode(answer, given, rules));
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
  return item.locale ? gradeTypedText(item, given) : { isCorrect: isRightCode(item, given) };
}

export function gradeSubmission(item: Item, submission: Submission): Grade {
  return submission.isFailed ? { isCorrect: false } : gradeAnswer(item, submission.given);
}

/** An empty answer cannot be submitted. For a code item, `given` is output and may be empty. */
export function isSubmittable(item: Item, { given, isFailed }: Submission): boolean {
  return isFailed === true || item.type === "code" || given.trim() !== "";
}
