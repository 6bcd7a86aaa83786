import { screen } from "@testing-library/react-native";
import { useEffect, useState } from "react";

import { SECOND_MS } from "@/domain/time";
import { StackContainer } from "@/services/adapters/StackContainer";
import { FakeTokenLabel } from "@/test/fakes/FakeTokenLabel";
import { device, prepareDevice } from "@/test/support/appDevice";
import { answerQuestions, getBalance, startTest } from "@/test/support/appFlows";
import { launchApp, takeConsoleMessages } from "@/test/support/appLaunch";
import { advanceTime, getHeading, runAndSettle, tapButton, tapTab } from "@/test/support/appScreen";

const ERROR_MESSAGE = "TokenLabel failed to render.";

let setIsThrowing;

/** Home stays mounted under the other screens, so its label can throw while any is shown. */
function ThrowingTokenLabel({ item }) {
  const [isThrowing, setState] = useState(false);
  useEffect(() => {
    setIsThrowing = setState;
  }, []);
  if (isThrowing) throw new Error(ERROR_MESSAGE);
  return <FakeTokenLabel item={item} />;
}

async function launchWithThrowingView() {
  await prepareDevice({ apps: ["clips"], balance: 5 });
  await launchApp({ TokenLabel: ThrowingTokenLabel });
}

async function causeRenderError() {
  await runAndSettle(() => setIsThrowing(true));
  expect(takeConsoleMessages()).toEqual([expect.stringContaining(ERROR_MESSAGE)]);
}

test("a render error shows a recovery screen that leads back to Home", async () => {
  await launchWithThrowingView();
  await causeRenderError();
  expect(getHeading("Something went wrong")).toBeOnTheScreen();
  expect(screen.queryByText(new RegExp(ERROR_MESSAGE))).toBeNull();
  await tapButton("Back to Home");
  expect(getBalance(5)).toBeOnTheScreen();
});

test("recovery ends and credits the test that the error interrupted", async () => {
  await launchWithThrowingView();
  await startTest();
  await answerQuestions(2);
  await causeRenderError();
  await tapButton("Back to Home");
  expect(getBalance(7)).toBeOnTheScreen();
  await startTest();
  expect(screen.getByText("Question 1 of 5")).toBeOnTheScreen();
});

test("recovery does not follow the launch link again", async () => {
  device.state.application.initialUrl = "unlatch://earn";
  await launchWithThrowingView();
  await causeRenderError();
  await tapButton("Back to Home");
  expect(getBalance(5)).toBeOnTheScreen();
});

describe("a render error in a tab that was never opened", () => {
  function ThrowingLearnStack({ screens }) {
    if (screens[0].key.startsWith("Subjects")) throw new Error("The Learn stack failed to render.");
    return <StackContainer screens={screens} />;
  }

  beforeEach(async () => {
    await prepareDevice({ balance: 5 });
    await launchApp({ StackContainer: ThrowingLearnStack });
    await advanceTime(SECOND_MS);
    expect(takeConsoleMessages()).toHaveLength(1);
  });

  test("leaves Home usable", () => {
    expect(getBalance(5)).toBeOnTheScreen();
  });

  test("shows the recovery screen when that tab is opened", async () => {
    await tapTab("Learn");
    expect(takeConsoleMessages()).toHaveLength(1);
    expect(getHeading("Something went wrong")).toBeOnTheScreen();
  });
});
