import { format } from "node:util";

import { renderAsync, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/app/App";
import { StackContainer } from "@/services/adapters/StackContainer";
import { FakeTokenLabel } from "@/test/fakes/FakeTokenLabel";

import { device, prepareDevice } from "./appDevice";
import { advanceTime } from "./appScreen";

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
};
const SYSTEM_VIEWS = {
  TokenLabel: FakeTokenLabel,
  SandboxHost: () => null,
  StackContainer,
  hasNativeAnimationDriver: true,
};

let consoleMessages = [];

/** Returns the errors and warnings logged so far. Any that a test does not take fail it. */
export function takeConsoleMessages() {
  return consoleMessages.splice(0);
}

for (const method of ["error", "warn"]) {
  jest.spyOn(console, method).mockImplementation((...args) => {
    consoleMessages.push(format(...args));
  });
}

beforeEach(() => {
  consoleMessages = [];
});

afterEach(() => {
  jest.clearAllTimers();
  expect(takeConsoleMessages()).toEqual([]);
});

/** Renders the whole app on `device`. `views` replaces some of the system's views. */
export async function launchApp(views = {}) {
  await renderAsync(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={{ ...device.services, views: { ...SYSTEM_VIEWS, ...views } }} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

/** Launches to Home. `options` are those of `prepareDevice`. */
export async function launchOnboardedApp(options) {
  await prepareDevice(options);
  await launchApp();
}

export function terminateApp() {
  return screen.unmountAsync();
}

export async function relaunchApp() {
  await terminateApp();
  await launchApp();
}
