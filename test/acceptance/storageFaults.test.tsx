import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { MINUTE_MS } from "@/domain/time";
import { DOCUMENT_KEY, LESSONS_KEY } from "@/store/persistence/keys";
import { device, isAppShielded, prepareDevice } from "@/test/support/appDevice";
import {
  answerItem,
  getBalance,
  isChoice,
  isFillIn,
  launchToLessonItem,
  launchToQuestion,
  pickApps,
} from "@/test/support/appFlows";
import { launchApp, launchOnboardedApp } from "@/test/support/appLaunch";
import {
  enterForeground,
  getButton,
  getHeading,
  queryButton,
  queryHeading,
  skipTime,
  tapButton,
} from "@/test/support/appScreen";

function getSaveError() {
  return screen.getByText(ERROR_MESSAGES.storageFailed);
}

describe("a failed write", () => {
  test("leaves an Earn question unanswered, to be submitted again", async () => {
    const item = await launchToQuestion(isChoice);
    device.state.storage.isFull = true;
    await answerItem(item);
    expect(getSaveError()).toBeOnTheScreen();
    expect(queryHeading("Correct")).toBeNull();
    device.state.storage.isFull = false;
    await tapButton("Check");
    expect(getHeading("Correct")).toBeOnTheScreen();
  });

  test("keeps the typed answer of a lesson item", async () => {
    const { item } = await launchToLessonItem(isFillIn);
    device.state.storage.isFull = true;
    await answerItem(item);
    expect(getSaveError()).toBeOnTheScreen();
    expect(queryHeading("Correct")).toBeNull();
    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue(item.answer);
  });

  test("opens no app and charges nothing", async () => {
    await launchOnboardedApp({ apps: ["clips"], balance: 5 });
    await tapButton("Unlock");
    device.state.storage.isFull = true;
    await tapButton("Unlock for 5 minutes");
    expect(getSaveError()).toBeOnTheScreen();
    expect(isAppShielded("clips")).toBe(true);
    expect(getBalance(5)).toBeOnTheScreen();
  });

  test("keeps the draft of the restrictions", async () => {
    await launchOnboardedApp();
    await tapButton("Restrictions");
    await pickApps(["clips"]);
    device.state.storage.isFull = true;
    await tapButton("Save");
    expect(getSaveError()).toBeOnTheScreen();
    expect(screen.getByText("Clips")).toBeOnTheScreen();
    expect(isAppShielded("clips")).toBe(false);
  });

  test("after End early relocks at once, and the refund follows the next sync", async () => {
    await launchOnboardedApp({ apps: ["clips"], unlockMinutes: 15 });
    device.state.storage.isFull = true;
    await tapButton("End early");
    expect(getSaveError()).toBeOnTheScreen();
    expect(isAppShielded("clips")).toBe(true);
    device.state.storage.isFull = false;
    await skipTime(5 * MINUTE_MS);
    await enterForeground();
    expect(getBalance(15)).toBeOnTheScreen();
  });
});

describe.each([
  ["truncated", "Your data can’t be read", (text) => text.slice(0, 40)],
  ["misshapen", "Your data can’t be read", () => JSON.stringify({ version: 1, balance: "5" })],
  ["newer", "Update Unlatch", (text) => JSON.stringify({ ...JSON.parse(text), version: 99 })],
])("a %s document", (_, title, damageDocument) => {
  let validText;
  let damagedText;

  beforeEach(async () => {
    await prepareDevice({ balance: 5 });
    validText = device.state.storage.entries[DOCUMENT_KEY];
    damagedText = damageDocument(validText);
    device.state.storage.entries[DOCUMENT_KEY] = damagedText;
    await launchApp();
  });

  test("is reported and never overwritten", async () => {
    await tapButton("Retry");
    expect(getHeading(title)).toBeOnTheScreen();
    expect(screen.getByText("It still can’t be opened.")).toBeOnTheScreen();
    expect(device.state.storage.entries[DOCUMENT_KEY]).toBe(damagedText);
  });

  test("opens with Retry once it is readable", async () => {
    device.state.storage.entries[DOCUMENT_KEY] = validText;
    await tapButton("Retry");
    expect(getBalance(5)).toBeOnTheScreen();
  });

  test("is kept as a copy after a confirmed fresh start", async () => {
    await tapButton("Start fresh");
    expect(device.state.storage.entries[DOCUMENT_KEY]).toBe(damagedText);
    await tapButton("Start over");
    expect(getButton("Allow Screen Time access")).toBeOnTheScreen();
    expect(Object.values(device.state.storage.entries)).toContain(damagedText);
  });
});

test("a failed read offers Retry and no fresh start", async () => {
  await prepareDevice({ balance: 5 });
  jest.spyOn(device.services.storage, "read").mockRejectedValueOnce(new Error("EIO"));
  await launchApp();
  expect(queryButton("Start fresh")).toBeNull();
  await tapButton("Retry");
  expect(getBalance(5)).toBeOnTheScreen();
});

test("unreadable lesson progress is reported, and loses no minutes", async () => {
  await prepareDevice({ balance: 5 });
  device.state.storage.entries[LESSONS_KEY] = "[{";
  await launchApp();
  expect(screen.getByText("Some progress couldn’t be read")).toBeOnTheScreen();
  expect(getBalance(5)).toBeOnTheScreen();
});
