import { screen } from "@testing-library/react-native";

import { createSelection, device, isAppShielded } from "@/test/support/appDevice";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import { getButton, runAndSettle, tapButton, tapRadio } from "@/test/support/appScreen";

const APPS = ["clips", "chatter", "snapshots", "arcade", "beats"];

beforeEach(async () => {
  await launchOnboardedApp({ plan: "plus", apps: APPS, categories: ["social"], balance: 5 });
  await runAndSettle(device.services.billing.revokePlus);
});

test("five apps and a category all stay shielded", () => {
  expect(getButton("Restrictions")).toHaveTextContent(/5 apps · 1 category/);
  expect(device.state.screenTime.selection).toEqual(
    createSelection(APPS, { categoryTokens: ["social"] }),
  );
});

test("an app beyond the Free limit can still be unlocked", async () => {
  await tapButton("Unlock");
  await tapRadio("Only app 5");
  await tapButton("Unlock for 5 minutes");
  expect(isAppShielded("beats")).toBe(false);
});

test("adding is disabled until the set fits Free", async () => {
  await tapButton("Restrictions");
  expect(screen.getByText("Everything stays locked")).toBeOnTheScreen();
  for (const label of ["Remove app 5", "Remove app 4", "Remove app 3", "Remove category 1"]) {
    expect(getButton("Choose apps")).toBeDisabled();
    await tapButton(label);
  }
  expect(getButton("Choose apps")).toBeEnabled();
});

test("a partly trimmed set is saved without the 10 seconds", async () => {
  await tapButton("Restrictions");
  await tapButton("Remove app 5");
  await tapButton("Save");
  await tapButton("Remove");
  expect(getButton("Restrictions")).toHaveTextContent(/4 apps · 1 category/);
  expect(isAppShielded("beats")).toBe(false);
});

test("Home says that Plus has ended", () => {
  expect(screen.getByText("Plus has ended")).toBeOnTheScreen();
});

test("unlocking a category warns that apps picked by themselves stay locked", async () => {
  await tapButton("Unlock");
  await tapRadio("Only category 1");
  expect(screen.getByText(/also picked by itself stays locked/)).toBeOnTheScreen();
});
