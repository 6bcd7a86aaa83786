import { getBalance } from "@/test/support/appFlows";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import {
  finishSheetAnimation,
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
