import type { DeviceModule } from "@/modules/system-services/types";

import type { Haptics } from "../haptics";

export function createHaptics(deviceModule: DeviceModule): Haptics {
  return { play: (effect) => deviceModule.playHaptic(effect) };
}
