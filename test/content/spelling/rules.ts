import { BLANK, type Item } from "@/types/item";
import type { IntroductionBlock } from "@/types/lesson";

import type { WordPredicate } from "./dictionaries";

export interface Dictionaries {
  isTargetWord: WordPredicate;
  isEnglishWord: WordPredicate;
}

const TOKEN = /[\p{L}\d_'’-]+/gu;
/** Tokens such as `2nd`, `18h` and `habl___`. */
const NON_WORD_CHARACTER = /[\d_]/;
/** Endings, prefixes and stems, such as `-amos` and `tendr-`. */
const AFFIX = /^-|-$/;
/** Up to three letters in bold, code or quotes name a spelling or a sound, such as "sch". */
const LETTER_GROUP = /(?<!\p{L})(?:\*\*|[`"“])\p{L}{1,3}[.,]?(?:\*\*|[`"”])(?!\p{L})/gu;
/** In a speak item's hint, a quoted token is a phonetic respelling, such as "twa-let". */
const RESPELLING = /["“][\p{L}-]+[.,]?["”]/gu;
const MARKUP = /\*\*|`/g;

function findUnknownWords(text: string, isWord: WordPredicate): string[] {
  // Hunspell lists an abbreviation with its period, and an elided word with or without its mark.
  const isKnown = (word: string) =>
    [word, `${word}.`, word.replace(/^['’]|['’]s?$/g, "")].some(isWord);
  return (text.replace(MARKUP, "").match(TOKEN) ?? [])
    .filter((token) => /\p{L}/u.test(token) && !NON_WORD_CHARACTER.test(token))
    .filter((token) => !AFFIX.test(token))
    .filter((token) => !isKnown(token) && !token.split("-").every(isKnown));
}

function findUnknownTargetWords(texts: string[], { isTargetWord }: Dictionaries): string[] {
  return texts.flatMap((text) => findUnknownWords(text, isTargetWord));
}

function findUnknownMixedWords(texts: string[], dictionaries: Dictionaries): string[] {
  const isWord = (word: string) =>
    dictionaries.isTargetWord(word) || dictionaries.isEnglishWord(word);
  return texts.flatMap((text) => findUnknownWords(text.replace(LETTER_GROUP, " "), isWord));
}

function fillBlank(item: Item, answer: string): string {
  return item.prompt.replace(BLANK, answer);
}

/** The complete text that `answer` produces: a fill-in's sentence, or the dictation itself. */
export function getAnsweredText(item: Item, answer: string): string {
  return item.type === "fill" ? fillBlank(item, answer) : answer;
}

/** A speak item has none: its `acceptedAnswers` are recognizer output that is never shown. */
export function getTypedAnswers(item: Item): string[] {
  if (item.options || item.type === "speak") return [];
  return [item.answer, ...(item.acceptedAnswers ?? [])];
}

/** A distractor may hold one malformed word, such as "tenió", unless `answer` is English. */
function classifyDistractorWords(item: Item, dictionaries: Dictionaries) {
  const isEnglishAnswer = findUnknownWords(item.answer, dictionaries.isEnglishWord).length === 0;
  const isTargetAnswer = findUnknownTargetWords([item.answer], dictionaries).length === 0;
  const malformedWordLimit = isEnglishAnswer && !isTargetAnswer ? 0 : 1;
  const unknownWordLists = (item.options ?? [])
    .filter((option) => option !== item.answer)
    .map((option) => findUnknownMixedWords([option], dictionaries));
  return {
    malformedWords: unknownWordLists.filter((words) => words.length <= malformedWordLimit).flat(),
    misspelledWords: unknownWordLists.filter((words) => words.length > malformedWordLimit).flat(),
  };
}

export function findItemMisspellings(item: Item, dictionaries: Dictionaries): string[] {
  const targetTexts = [
    item.audioText ?? "",
    item.type === "speak" ? item.prompt : "",
    ...getTypedAnswers(item).map((answer) => getAnsweredText(item, answer)),
  ];
  const mixedTexts = [
    fillBlank(item, item.answer),
    item.prompt.includes(BLANK) ? "" : item.answer,
    item.translation ?? "",
  ];
  const { malformedWords, misspelledWords } = classifyDistractorWords(item, dictionaries);
  const hint = item.type === "speak" ? item.hint.replace(RESPELLING, " ") : item.hint;
  // A hint or explanation may quote a malformed distractor.
  const feedbackWords = findUnknownMixedWords([hint, item.explanation], dictionaries).filter(
    (word) => !malformedWords.some((malformed) => malformed.toLowerCase() === word.toLowerCase()),
  );
  return [
    ...findUnknownTargetWords(targetTexts, dictionaries),
    ...findUnknownMixedWords(mixedTexts, dictionaries),
    ...misspelledWords,
    ...feedbackWords,
  ];
}

export function findBlockMisspellings(
  block: IntroductionBlock,
  dictionaries: Dictionaries,
): string[] {
  switch (block.type) {
    case "phrases":
      return block.phrases.flatMap(({ text, translation }) => [
        ...findUnknownTargetWords([text], dictionaries),
        ...findUnknownMixedWords([translation], dictionaries),
      ]);
    case "table":
      return findUnknownMixedWords([...block.columns, ...block.rows.flat()], dictionaries);
    case "tip":
      return findUnknownMixedWords([block.title, block.text], dictionaries);
    case "text":
      return findUnknownMixedWords([block.text], dictionaries);
    default:
      throw new Error(`A language lesson cannot have a block of type "${block.type}".`);
  }
}
