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

/** Splits `phrase` into words, and marks those that `transcript` has in the same order. */
export function compareWords(phrase: string, transcript: string): ComparedWord[] {
  const words = phrase.split(" ");
  const heardIndexes = findCommonIndexes(
    words.map(normalizeSpokenText),
    transcript.split(/\s+/).map(normalizeSpokenText),
  );
  return words.map((text, index) => ({
    text,
    wasHeard: heardIndexes.includes(index) || normalizeSpokenText(text) === "",
  }));
}
