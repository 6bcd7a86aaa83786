import type { DeviceModule } from "@/modules/system-services/types";

import type { Clock } from "../clock";

export function createClock(deviceModule: DeviceModule): Clock {
  return {
    read: () => deviceModule.readClock(),
    getUtcOffsetMinutes: (wallMs) => deviceModule.getUtcOffsetMinutes(wallMs),
  };
}
