/** Returns a uniformly shuffled copy. `nextFloat` returns a number in [0, 1). */
export function shuffle<T>(values: readonly T[], nextFloat: () => number): T[] {
  const shuffled: T[] = [];
  for (const value of values) {
    shuffled.splice(Math.floor(nextFloat() * (shuffled.length + 1)), 0, value);
  }
  return shuffled;
}
