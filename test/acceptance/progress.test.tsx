import { fireEvent, screen } from "@testing-library/react-native";

import { DAY_MS, SECOND_MS } from "@/domain/time";
import { getArchivePageKey } from "@/store/persistence/keys";
import { device, earnMinutes, prepareDevice, readStoredDocument } from "@/test/support/appDevice";
import { answerQuestions, getBalance, startTest } from "@/test/support/appFlows";
import { launchApp } from "@/test/support/appLaunch";
import {
  advanceTime,
  getButton,
  runAndSettle,
  skipTime,
  tapButton,
  tapTab,
} from "@/test/support/appScreen";

const OLDEST_ENTRY_TITLE = "Spanish test";
const MISSING_PAGE_MESSAGE = /^This part of your history can’t be read/;
const MAX_SCROLL_COUNT = 15;
const ROW_HEIGHT = 60;
const VIEWPORT = { x: 0, y: 0, width: 393, height: 700 };

async function launchToProgress() {
  await launchApp();
  await tapTab("Progress");
}

/** Writes one Spanish test, then enough unlocks to move it to the first archive page. */
async function prepareArchivedHistory() {
  const actions = await prepareDevice({ subjectId: "spanish", apps: ["clips"], balance: 5 });
  while (readStoredDocument().archive.pageCount === 0) {
    await actions.startUnlock({ kind: "all" }, 5);
    await actions.endUnlockEarly();
  }
}

/** Reports the layout and scroll events of a drag to the list's current end. */
async function scrollToEnd() {
  const list = screen.getByTestId("history");
  const contentSize = { width: VIEWPORT.width, height: list.props.data.length * ROW_HEIGHT };
  const contentOffset = { x: 0, y: contentSize.height - VIEWPORT.height };
  await runAndSettle(() => {
    fireEvent(list, "layout", { nativeEvent: { layout: VIEWPORT } });
    fireEvent(list, "contentSizeChange", contentSize.width, contentSize.height);
    fireEvent.scroll(list, {
      nativeEvent: { contentOffset, contentSize, layoutMeasurement: VIEWPORT },
    });
  });
  await advanceTime(SECOND_MS);
}

/** The list renders one batch of rows for each scroll. */
async function scrollToText(text) {
  for (let count = 0; count < MAX_SCROLL_COUNT && !screen.queryByText(text); count += 1) {
    await scrollToEnd();
  }
  return screen.getByText(text);
}

test("the first day has no history, and leads to a test", async () => {
  await prepareDevice();
  await launchToProgress();
  expect(screen.getByLabelText("Day streak: 0")).toBeOnTheScreen();
  expect(screen.getByLabelText("Lessons done: 0")).toBeOnTheScreen();
  await tapButton("Take a test");
  expect(getButton(/^Start/)).toBeOnTheScreen();
});

test("a finished test shows in the streak, the accuracy and the history", async () => {
  await prepareDevice();
  await launchToProgress();
  await startTest();
  await answerQuestions(4, 1);
  await tapButton("Home");
  await tapTab("Progress");
  expect(screen.getByLabelText("Day streak: 1")).toBeOnTheScreen();
  expect(screen.getByLabelText("Correct: 80%")).toBeOnTheScreen();
  expect(screen.getByText("4 of 5 right first time")).toBeOnTheScreen();
  expect(screen.getByText("+4 min")).toBeOnTheScreen();
});

describe("after activity on two days", () => {
  beforeEach(async () => {
    const actions = await prepareDevice({ apps: ["clips"], balance: 5 });
    device.services.clock.advance(DAY_MS);
    await earnMinutes(actions, 10);
    await actions.startUnlock({ kind: "all" }, 7);
    await launchToProgress();
  });

  test("VoiceOver reads each day of the chart", () => {
    expect(screen.getByRole("img", { name: /5 minutes earned, 0 spent$/ })).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: /5 minutes earned, 7 spent$/ })).toBeOnTheScreen();
  });

  test("the history is grouped by day, newest first", () => {
    const rows = screen.getAllByText(/^(Today|Yesterday|[+−]\d+ min)$/);
    expect(rows.map(({ props }) => props.children)).toEqual([
      "Today",
      "−7 min",
      "+5 min",
      "Yesterday",
      "+5 min",
    ]);
  });

  test("the streak is two days, until a day is skipped", async () => {
    expect(screen.getByLabelText("Day streak: 2")).toBeOnTheScreen();
    await skipTime(2 * DAY_MS);
    expect(screen.getByLabelText("Day streak: 0")).toBeOnTheScreen();
  });
});

test("an archive page is read only when the history is scrolled to its end", async () => {
  await prepareArchivedHistory();
  const read = jest.spyOn(device.services.storage, "read");
  await launchToProgress();
  expect(read).not.toHaveBeenCalledWith(expect.stringMatching(/^archive/));
  expect(await scrollToText(OLDEST_ENTRY_TITLE)).toBeOnTheScreen();
});

test("a missing archive page is reported, and the balance is intact", async () => {
  await prepareArchivedHistory();
  delete device.state.storage.entries[getArchivePageKey(readStoredDocument().archive.id, 0)];
  await launchToProgress();
  expect(await scrollToText(MISSING_PAGE_MESSAGE)).toBeOnTheScreen();
  await tapTab("Home");
  expect(getBalance(5)).toBeOnTheScreen();
});
