import type { Device } from "@/test/fakes/device";

import type { Model } from "./model";
import type { DeviceEvent } from "./steps";

/** Applies `event` to the device and to the model. Returns true if it ends the app's process. */
export function applyEvent(device: Device, model: Model, event: DeviceEvent): boolean {
  const { billing, clock, screenTime } = device.services;
  const openUnlock = device.state.screenTime.openTarget ? model.latestUnlock : null;
  model.isSynced = false;
  switch (event.type) {
    case "wait":
      device.state.screenTime.missesMonitorCallback = event.missesCallback;
      if (openUnlock) openUnlock.openMs += event.durationMs;
      clock.advance(event.durationMs);
      if (openUnlock && event.missesCallback) model.labels.add("missed callback");
      return false;
    case "shiftClock":
      if (openUnlock) {
        openUnlock.wasClockShifted = true;
        openUnlock.wasClockSetBack ||= event.direction < 0;
        model.labels.add("clock change during an unlock");
      }
      clock.shiftWallClock(event.direction * event.durationMs);
      return false;
    case "setTimeZone":
      device.state.clock.utcOffsetMinutes = event.utcOffsetMinutes;
      return false;
    case "terminate":
      return true;
    case "reboot":
      if (openUnlock) openUnlock.wasRebooted = true;
      clock.reboot();
      return true;
    case "revoke":
      if (openUnlock) model.labels.add("revocation during an unlock");
      screenTime.setAuthorization("denied");
      return false;
    case "setPlus":
      if (event.isPlus) billing.grantPlus();
      else billing.revokePlus();
      return false;
    case "setOffline":
      device.setAirplaneMode(event.isOffline);
      return false;
  }
}
