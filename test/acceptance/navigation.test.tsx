import { screen } from "@testing-library/react-native";

import { SECOND_MS } from "@/domain/time";
import { getBalance } from "@/test/support/appFlows";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import {
  advanceTime,
  finishSheetAnimation,
  getAnnouncements,
  getHeading,
  getSheetBackdrop,
  queryHeading,
  swipeBack,
  swipeSheetDown,
  tapButton,
  tapElement,
  tapTab,
} from "@/test/support/appScreen";

async function openLessonList() {
  await launchOnboardedApp();
  await tapTab("Learn");
  await tapButton("French");
  await tapButton("Foundation");
}

test("a second tap on a tab returns to its root", async () => {
  await openLessonList();
  await tapTab("Learn");
  expect(getHeading("Languages")).toBeOnTheScreen();
});

test("a tab keeps its screen while another tab is visited", async () => {
  await openLessonList();
  await tapTab("Home");
  await tapTab("Learn");
  expect(getHeading("French · Foundation")).toBeOnTheScreen();
});

test("a swipe back returns to the previous screen", async () => {
  await openLessonList();
  await swipeBack();
  expect(getHeading("French")).toBeOnTheScreen();
});

test("the other tabs mount after Home, before they are selected", async () => {
  const querySettings = () => screen.queryByText("Reset progress", { includeHiddenElements: true });
  await launchOnboardedApp();
  expect(querySettings()).toBeNull();
  await advanceTime(SECOND_MS);
  expect(querySettings()).toBeOnTheScreen();
});

describe("a banner in a hidden tab", () => {
  beforeEach(async () => {
    await launchOnboardedApp({ balance: 600 });
    await advanceTime(SECOND_MS);
  });

  test("is not announced", () => {
    expect(getAnnouncements()).toEqual([]);
  });

  test("is announced at the first visit to that tab only", async () => {
    for (const tabName of ["Earn", "Home", "Earn"]) await tapTab(tabName);
    expect(getAnnouncements()).toEqual([expect.stringContaining("Your balance is full")]);
  });
});

describe("a change that is made on another tab", () => {
  const queryCountdown = () => screen.queryByText(/^End now/, { includeHiddenElements: true });

  beforeEach(async () => {
    await launchOnboardedApp({ apps: ["clips"], balance: 5 });
    await tapTab("Earn");
    await tapButton("Unlock · 5 min");
    await tapButton("Unlock for 5 minutes");
  });

  test("does not render the hidden tab at once", () => {
    expect(queryCountdown()).toBeNull();
  });

  test("reaches the hidden tab within a second", async () => {
    await advanceTime(SECOND_MS);
    expect(queryCountdown()).toBeOnTheScreen();
  });

  test("is shown as soon as the hidden tab is selected", async () => {
    await tapTab("Home");
    expect(queryCountdown()).toBeOnTheScreen();
  });
});

describe("a sheet", () => {
  beforeEach(async () => {
    await launchOnboardedApp({ apps: ["clips"], balance: 5 });
    await tapButton("Unlock");
  });

  test.each([
    ["a long swipe", () => swipeSheetDown(200)],
    ["a fast swipe", () => swipeSheetDown(20, 1_500)],
    ["a tap outside", () => tapElement(getSheetBackdrop())],
    ["its close button", () => tapButton("Close")],
  ])("closes by %s", async (_, closeSheet) => {
    await closeSheet();
    await finishSheetAnimation();
    expect(queryHeading("Unlock")).toBeNull();
    expect(getBalance(5)).toBeOnTheScreen();
  });

  test("stays open after a short, slow swipe", async () => {
    await swipeSheetDown(20);
    expect(getHeading("Unlock")).toBeOnTheScreen();
  });
});
