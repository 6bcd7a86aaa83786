import type { Random } from "@/services/random";

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface RandomState {
  /** From 1 to 2^31 - 2. */
  seed: number;
}

/** The Park-Miller generator: the same seed gives the same sequence. */
export function createFakeRandom(state: RandomState): Random {
  return {
    nextFloat() {
      state.seed = (state.seed * MULTIPLIER) % MODULUS;
      return state.seed / MODULUS;
    },
  };
}
