import { screen } from "@testing-library/react-native";

import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { createSelection, device, isAppShielded } from "@/test/support/appDevice";
import { pickApps } from "@/test/support/appFlows";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import {
  advanceTime,
  getButton,
  getHeading,
  skipTime,
  swipeBack,
  tapButton,
} from "@/test/support/appScreen";

const THREE_APPS = ["clips", "chatter", "snapshots"];

async function openRestrictions(options) {
  device.state.notifications.permission = "granted";
  await launchOnboardedApp(options);
  await tapButton("Restrictions");
}

async function saveApps(appTokens, otherTokens) {
  await pickApps(appTokens, otherTokens);
  await tapButton("Save");
}

test("check 1: Free restriction limit", async () => {
  await openRestrictions();
  await saveApps(THREE_APPS);
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByText("Free covers 2 apps")).toBeOnTheScreen();
  expect(getButton("Upgrade to Plus")).toBeEnabled();
  expect(THREE_APPS.map(isAppShielded)).toEqual([false, false, false]);
});

test("check 1, carried on through a purchase to a successful save", async () => {
  await openRestrictions();
  await saveApps(THREE_APPS);
  await tapButton("Upgrade to Plus");
  await tapButton("Subscribe");
  await tapButton("Save");
  expect(THREE_APPS.map(isAppShielded)).toEqual([true, true, true]);
  expect(getButton("Restrictions")).toHaveTextContent(/3 apps/);
});

test("saving shields the apps, and Home counts and names them", async () => {
  await openRestrictions();
  await saveApps(["clips", "chatter"]);
  expect(THREE_APPS.map(isAppShielded)).toEqual([true, true, false]);
  expect(getButton("Restrictions")).toHaveTextContent(/2 of 2 apps/);
  expect(screen.getByText("Chatter")).toBeOnTheScreen();
});

test("a refusal leaves the saved set shielded, and keeps the draft to be trimmed", async () => {
  await openRestrictions({ apps: ["clips"] });
  await saveApps(THREE_APPS);
  expect(THREE_APPS.map(isAppShielded)).toEqual([true, false, false]);
  await tapButton("Remove app 2");
  await tapButton("Save");
  expect(THREE_APPS.map(isAppShielded)).toEqual([true, false, true]);
});

test.each([
  ["free", "Choose apps"],
  ["plus", "Choose apps, categories and websites"],
])("on %s the picker's button says “%s”", async (plan, label) => {
  await openRestrictions({ plan });
  expect(getButton(label)).toBeEnabled();
});

test.each([
  ["category", { categoryTokens: ["social"] }],
  ["website", { webDomainTokens: ["forum"] }],
])("on Free a %s is refused, and is listed so that it can be removed", async (noun, tokens) => {
  await openRestrictions();
  await saveApps(["clips"], tokens);
  expect(screen.getByText("Categories and websites need Plus")).toBeOnTheScreen();
  expect(isAppShielded("clips")).toBe(false);
  await tapButton(`Remove ${noun} 1`);
  await tapButton("Save");
  expect(device.state.screenTime.selection).toEqual(createSelection(["clips"]));
});

test("the 51st app is refused on Plus, with a category suggested", async () => {
  await openRestrictions({ plan: "plus" });
  await saveApps(Array.from({ length: 51 }, (_, index) => `app-${index}`));
  expect(screen.getByText(/A category covers any number of apps/)).toBeOnTheScreen();
  expect(isAppShielded("app-0")).toBe(false);
  await tapButton("Remove app 51");
  await tapButton("Save");
  expect(device.state.screenTime.selection.appTokens).toHaveLength(50);
});

test("cancelling the picker changes nothing", async () => {
  await openRestrictions({ apps: ["clips"] });
  device.state.screenTime.pickerAnswer = null;
  await tapButton("Choose apps");
  expect(screen.getByText("Clips")).toBeOnTheScreen();
  expect(getButton("Save")).toBeDisabled();
});

test("leaving with an unsaved draft asks first", async () => {
  await openRestrictions();
  await pickApps(["clips"]);
  await swipeBack();
  await tapButton("Keep editing");
  await tapButton("Back");
  await tapButton("Discard changes");
  expect(getHeading("Choose apps to restrict")).toBeOnTheScreen();
});

test("saving during an unlock keeps the unlock and its end time", async () => {
  await openRestrictions({ apps: ["clips"], unlockMinutes: 15 });
  await skipTime(4 * MINUTE_MS);
  await saveApps(["clips", "chatter"]);
  expect(screen.getByText("11:00")).toBeOnTheScreen();
  expect(isAppShielded("clips")).toBe(false);
});

describe("saving a set that drops an item", () => {
  beforeEach(async () => {
    await openRestrictions({ apps: ["clips", "chatter"] });
    await tapButton("Remove app 1");
    await tapButton("Save");
  });

  test("can be confirmed only after a visible 10 seconds", async () => {
    expect(getButton("Remove in 10")).toBeDisabled();
    await advanceTime(9 * SECOND_MS);
    expect(getButton("Remove in 1")).toBeDisabled();
    expect(isAppShielded("clips")).toBe(true);
    await advanceTime(SECOND_MS);
    await tapButton("Remove");
    expect(THREE_APPS.map(isAppShielded)).toEqual([false, true, false]);
  });

  test("offers to keep it locked", async () => {
    await tapButton("Keep locked");
    expect(screen.getByText("Clips")).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
    expect(isAppShielded("clips")).toBe(true);
  });
});
