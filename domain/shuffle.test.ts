import { shuffle } from "./shuffle";

test("evenly spaced random numbers give each permutation once", () => {
  const permutations = [0, 0.5].flatMap((second) =>
    [0, 0.4, 0.999].map((third) => {
      const floats = [0, second, third];
      return shuffle([..."abc"], () => floats.shift()).join("");
    }),
  );
  expect(permutations.sort()).toEqual(["abc", "acb", "bac", "bca", "cab", "cba"]);
});
