import { normalizeSpokenText } from "./normalization";

export interface ComparedWord {
  text: string;
  wasHeard: boolean;
}

/** Returns the indexes in `left` of a longest common subsequence of the two lists. */
function findCommonIndexes(left: string[], right: string[]): number[] {
  let previousRow: number[][] = [];
  for (const [leftIndex, leftWord] of left.entries()) {
    const row: number[][] = [];
    for (const [rightIndex, rightWord] of right.entries()) {
      const above = previousRow[rightIndex] ?? [];
      const before = row[rightIndex - 1] ?? [];
      if (leftWord === rightWord) row.push([...(previousRow[rightIndex - 1] ?? []), leftIndex]);
      else row.push(above.length >= before.length ? above : before);
    }
    previousRow = row;
  }
  return previousRow.at(-1) ?? [];
}

/** Joins each run of `heardWords` that spells one of `words`, such as "haupt" and "bahnhof". */
function joinSplitWords(heardWords: string[], words: string[]): string[] {
  const joinedWords: string[] = [];
  for (const heardWord of heardWords) {
    joinedWords.push(heardWord);
    const start = joinedWords.findIndex((_, index) =>
      words.includes(joinedWords.slice(index).join("")),
    );
    if (start >= 0) joinedWords.push(joinedWords.splice(start).join(""));
  }
  return joinedWords;
}

/** Splits `phrase` into words, and marks those that `transcript` has in the same order. */
export function compareWords(phrase: string, transcript: string): ComparedWord[] {
  const words = phrase.split(" ");
  const normalizedWords = words.map(normalizeSpokenText);
  const heardWords = transcript.split(/\s+/).map(normalizeSpokenText).filter(Boolean);
  const heardIndexes = findCommonIndexes(
    normalizedWords,
    joinSplitWords(heardWords, normalizedWords),
  );
  return words.map((text, index) => ({
    text,
    wasHeard: heardIndexes.includes(index) || normalizedWords[index] === "",
  }));
}
