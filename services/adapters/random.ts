import type { Random } from "../random";

export function createRandom(): Random {
  return { nextFloat: () => Math.random() };
}
