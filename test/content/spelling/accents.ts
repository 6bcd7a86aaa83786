import { SUBJECTS } from "@/content/subjects";
import { removeAccents } from "@/domain/normalization";
import type { Item } from "@/types/item";
import type { SubjectId } from "@/types/subject";

import type { WordPredicate } from "./dictionaries";
import { getAnsweredText, getTypedAnswers } from "./rules";

const WORD = /\p{L}+/gu;

/** In a longer dictation, one stray accent would outweigh all the words that were heard right. */
const MAX_STRICT_DICTATION_WORD_COUNT = 4;

/** Dictionary words that a learner does not mistake for the answer: an accent there is a typo. */
const UNRELATED_WORDS: Partial<Record<SubjectId, string>> = {
  spanish: "callé ceñamos ceñar cíen cuartó libró rotó uña uñas venté",
  french: "aillé aï dé dés ès féra fromagé lé lés lès né qué sommés té vénus",
};

/** Returns the words that differ once `answer` is replaced by `respelledAnswer`. */
function findChangedWords(item: Item, answer: string, respelledAnswer: string) {
  const getWords = (text: string) => getAnsweredText(item, text).match(WORD) ?? [];
  const respelledWords = getWords(respelledAnswer);
  return getWords(answer)
    .map((word, index) => ({ word, respelledWord: respelledWords[index] ?? word }))
    .filter(({ word, respelledWord }) => word !== respelledWord);
}

/** Returns each spelling of `answer` that has one accent added or exchanged. */
function listAccentedSpellings(answer: string, accentedLetters: string[]): string[] {
  const letters = accentedLetters.flatMap((letter) => [letter, letter.toUpperCase()]);
  return answer
    .split("")
    .flatMap((character, index) =>
      letters
        .filter((letter) => removeAccents(letter) === removeAccents(character))
        .map((letter) => answer.slice(0, index) + letter + answer.slice(index + 1)),
    );
}

/** Returns the words of the item's typed answers that are other words without their accents. */
export function findAccentDependentWords(item: Item, isTargetWord: WordPredicate): string[] {
  return getTypedAnswers(item)
    .flatMap((answer) => findChangedWords(item, answer, removeAccents(answer)))
    .filter(({ respelledWord }) => isTargetWord(respelledWord))
    .map(({ word }) => word);
}

function hasAccent(word: string): boolean {
  return removeAccents(word) !== word;
}

/**
 * Returns the other words that an added or exchanged accent makes of a typed `answer`. A word is
 * exempt if another has an accent, which `requiresAccents` would make mandatory as a side effect.
 */
export function findAddedAccentWords(item: Item, isTargetWord: WordPredicate): string[] {
  const [answer] = getTypedAnswers(item);
  if (answer === undefined) return [];
  const answerWords = answer.match(WORD) ?? [];
  if (item.type === "listen" && answerWords.length > MAX_STRICT_DICTATION_WORD_COUNT) return [];

  const unrelatedWords = UNRELATED_WORDS[item.subjectId]?.split(" ") ?? [];
  return listAccentedSpellings(answer, SUBJECTS[item.subjectId].accentedLetters)
    .flatMap((spelling) => findChangedWords(item, answer, spelling))
    .filter(({ word }) => answerWords.filter(hasAccent).every((accented) => accented === word))
    .map(({ respelledWord }) => respelledWord)
    .filter((word) => isTargetWord(word) && !unrelatedWords.includes(word.toLowerCase()));
}
