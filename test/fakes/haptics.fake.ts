import type { HapticEffect, Haptics } from "@/services/haptics";

export interface HapticsState {
  lastEffect: HapticEffect | null;
}

export function createFakeHaptics(state: HapticsState): Haptics {
  return {
    play(effect) {
      state.lastEffect = effect;
    },
  };
}
