import { fireEvent, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/domain/time";
import { getCurrentQuestion, seedQuestions } from "@/test/support/appDevice";
import {
  answerItem,
  answerQuestions,
  getBalance,
  getOption,
  getWrongOption,
  isChoice,
  isFillIn,
  launchToQuestion,
  startTest,
} from "@/test/support/appFlows";
import { launchOnboardedApp, relaunchApp } from "@/test/support/appLaunch";
import {
  doubleTapButton,
  doubleTapThrough,
  enterForeground,
  getButton,
  getHeading,
  queryButton,
  queryHeading,
  runAndSettle,
  skipTime,
  swipeBack,
  tapButton,
  tapElement,
  typeText,
} from "@/test/support/appScreen";
import { removeMarkup } from "@/utils/markup";

test("check 3: First answer counts", async () => {
  const item = await launchToQuestion(isChoice);
  await answerItem(item, false);
  await runAndSettle(() => fireEvent.press(getOption(item, item.answer)));
  expect(getHeading("Incorrect")).toBeOnTheScreen();
  expect(getOption(item, getWrongOption(item))).toBeChecked();
  expect(getOption(item, item.answer)).toBeDisabled();
  expect(queryButton(/^(Check|Try again)$/)).toBeNull();
});

test("a typed answer is locked once it is submitted", async () => {
  await answerItem(await launchToQuestion(isFillIn), false);
  expect(screen.getByLabelText("Your answer")).toHaveProp("readOnly", true);
});

test("the explanation and the right answer follow the answer, and no hint is shown", async () => {
  const item = await launchToQuestion(isFillIn);
  const explanation = removeMarkup(item.explanation);
  expect(screen.queryByText(removeMarkup(item.hint))).toBeNull();
  expect(screen.queryByText(explanation)).toBeNull();
  await answerItem(item, false);
  expect(screen.getByText("The answer")).toBeOnTheScreen();
  expect(screen.getByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByText(removeMarkup(item.hint))).toBeNull();
});

test("Check is disabled until an option is chosen", async () => {
  await launchToQuestion(isChoice);
  expect(getButton("Check")).toBeDisabled();
});

test("a blank answer cannot be submitted, by the button or by the return key", async () => {
  await launchToQuestion(isFillIn);
  await typeText("Your answer", "  ");
  await runAndSettle(() => fireEvent(screen.getByLabelText("Your answer"), "submitEditing"));
  expect(getButton("Check")).toBeDisabled();
});

test("“I don’t know” counts as a wrong answer", async () => {
  await launchToQuestion(isFillIn);
  await tapButton("I don’t know");
  expect(getHeading("Incorrect")).toBeOnTheScreen();
});

test("options are not always in the course's order", async () => {
  await launchOnboardedApp();
  seedQuestions((items) => items.every(isChoice));
  await startTest();
  const shownIndexes = [];
  const courseIndexes = [];
  for (let questionIndex = 0; questionIndex < 5; questionIndex += 1) {
    const item = getCurrentQuestion();
    const radios = screen.getAllByRole("radio");
    shownIndexes.push(item.options.map((option) => radios.indexOf(getOption(item, option))));
    courseIndexes.push([...item.options.keys()]);
    await answerQuestions(1);
  }
  expect(shownIndexes).not.toEqual(courseIndexes);
});

test("a double tap on Check submits one answer", async () => {
  const item = await launchToQuestion(isChoice);
  await tapElement(getOption(item, item.answer));
  await doubleTapButton("Check");
  expect(screen.getByRole("progressbar", { name: "1 of 5 done" })).toBeOnTheScreen();
});

test("a double tap on Check does not press Continue, which replaces it", async () => {
  const item = await launchToQuestion(isChoice);
  await tapElement(getOption(item, item.answer));
  await doubleTapThrough("Check", () => getButton("Continue"));
  expect(getHeading("Correct")).toBeOnTheScreen();
});

describe.each([
  ["the close button", () => tapButton("Close test")],
  ["a swipe back", swipeBack],
])("leaving by %s", (_, leaveTest) => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await startTest();
    await answerQuestions(2);
    await leaveTest();
  });

  test("asks first, and the test can go on", async () => {
    expect(screen.getByText("You keep the 2 minutes you’ve earned so far.")).toBeOnTheScreen();
    await tapButton("Keep going");
    expect(queryHeading("End this test?")).toBeNull();
    expect(screen.getByText("Question 3 of 5")).toBeOnTheScreen();
  });

  test("credits the right answers so far once it is confirmed", async () => {
    await tapButton("End test");
    expect(getHeading("Test ended")).toBeOnTheScreen();
    expect(screen.getByLabelText("2 minutes added")).toBeOnTheScreen();
  });
});

test("leaving promises no minutes that the cap would cut", async () => {
  await launchOnboardedApp({ balance: 599 });
  await startTest();
  await answerQuestions(2);
  await tapButton("Close test");
  expect(screen.getByText(/you keep 1 of the 2 minutes/)).toBeOnTheScreen();
});

test("a trip to the background does not end the test", async () => {
  await launchOnboardedApp();
  await startTest();
  await answerQuestions(1);
  await skipTime(30 * MINUTE_MS);
  await enterForeground();
  expect(screen.getByText("Question 2 of 5")).toBeOnTheScreen();
});

test("a test that the app was killed in is credited exactly once", async () => {
  await launchOnboardedApp();
  await startTest();
  await answerQuestions(2, 1);
  await relaunchApp();
  expect(getBalance(2)).toBeOnTheScreen();
  await relaunchApp();
  expect(getBalance(2)).toBeOnTheScreen();
});
