export type HapticEffect = "correct" | "wrong" | "unlock" | "selection";

export interface Haptics {
  play(effect: HapticEffect): void;
}
