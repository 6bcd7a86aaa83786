import { DAY_MS, MINUTE_MS } from "@/domain/time";
import { device, prepareDevice } from "@/test/support/appDevice";
import { getBalance } from "@/test/support/appFlows";
import { launchApp, launchOnboardedApp } from "@/test/support/appLaunch";
import {
  enterForeground,
  getButton,
  getHeading,
  tapButton,
  tapRadio,
  tapTab,
} from "@/test/support/appScreen";

const TRIAL_AND_GRACE_MS = (7 + 3) * DAY_MS;

async function launchOfflineAfter(durationMs) {
  await prepareDevice({ plan: "plus" });
  device.setAirplaneMode(true);
  device.services.clock.advance(durationMs);
  await launchApp();
  await tapTab("Settings");
}

test.each([
  ["Unlatch Plus", "a minute before", -MINUTE_MS],
  ["Free plan", "a minute after", MINUTE_MS],
])("offline, Settings shows %s %s the 3-day grace ends", async (planName, _, offsetMs) => {
  await launchOfflineAfter(TRIAL_AND_GRACE_MS + offsetMs);
  expect(getButton(planName)).toBeOnTheScreen();
});

test("setting the clock back does not extend the grace", async () => {
  await launchOfflineAfter(TRIAL_AND_GRACE_MS + MINUTE_MS);
  device.services.clock.shiftWallClock(-5 * DAY_MS);
  await enterForeground();
  expect(getButton("Free plan")).toBeOnTheScreen();
});

test("Start enforces the plan if the grace ends while Earn setup is open", async () => {
  await launchOfflineAfter(TRIAL_AND_GRACE_MS - MINUTE_MS);
  await tapTab("Earn");
  await tapRadio("Advanced");
  device.services.clock.advance(2 * MINUTE_MS);
  await tapButton(/^Start/);
  expect(getHeading("Unlatch Plus")).toBeOnTheScreen();
});

test("a refund takes effect at the next foreground", async () => {
  await launchOnboardedApp({ plan: "plus" });
  await tapTab("Settings");
  device.state.billing.subscription = null;
  await enterForeground();
  expect(getButton("Free plan")).toBeOnTheScreen();
});

test("a slow store does not delay Home or the cached plan", async () => {
  await prepareDevice({ plan: "plus" });
  device.state.billing.slow = true;
  await launchApp();
  expect(getBalance(0)).toBeOnTheScreen();
  await tapTab("Settings");
  expect(getButton("Unlatch Plus")).toBeOnTheScreen();
});
