import { useEffect, useState } from "react";

import {
  createDevice,
  createDeviceState,
  type Device,
  type DeviceState,
} from "@/test/fakes/device";

import { browserVoice } from "./browserVoice";
import { DEVICE_STATE_KEY } from "./deviceStateKey";

declare global {
  interface Window {
    /** Lets browser tests and the console reach the fakes. */
    device: Device;
  }
}

const POLL_INTERVAL_MS = 250;
const MAX_SEED = 2 ** 31 - 2;

function loadDeviceState(): DeviceState {
  const savedJson = localStorage.getItem(DEVICE_STATE_KEY);
  return savedJson
    ? JSON.parse(savedJson)
    : createDeviceState(1 + Math.floor(Math.random() * MAX_SEED));
}

/** The simulated phone. It is saved when the page is hidden, so a reload is a relaunch. */
export const device = createDevice(loadDeviceState(), { voice: browserVoice });
window.device = device;

function saveDevice(): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(device.state));
}

window.addEventListener("pagehide", saveDevice);

export function eraseDevice(): void {
  window.removeEventListener("pagehide", saveDevice);
  localStorage.removeItem(DEVICE_STATE_KEY);
  location.reload();
}

/** Polls a value of the device, whose fakes change their state in place. */
export function useDeviceValue<T extends string | number | boolean>(
  read: () => T,
): [T, () => void] {
  const [value, setValue] = useState(read);
  useEffect(() => {
    const interval = setInterval(() => setValue(read()), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [read]);
  return [value, () => setValue(read())];
}
