import { screen } from "@testing-library/react-native";

import { getItemTables } from "@/content/datasets";
import { SECOND_MS } from "@/domain/time";
import { device, seedQuestions } from "@/test/support/appDevice";
import {
  answerItem,
  endTest,
  isCode,
  launchToLessonItem,
  launchToQuestion,
  runCode,
  startTest,
} from "@/test/support/appFlows";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import { advanceTime, getButton, getHeading, tapButton } from "@/test/support/appScreen";

const PROGRAM_ERROR = { kind: "program", message: "NameError: name 'x' is not defined", line: 2 };
const SANDBOX_ERROR = { kind: "unavailable", message: "The page did not load.", line: null };

test("check 9: Code item timeout", async () => {
  await launchToQuestion(isCode);
  device.state.codeRunner.hangs = true;
  await runCode("while True:\n    pass");
  await advanceTime(5 * SECOND_MS - 1);
  expect(getButton("Run and submit")).toBeBusy();
  await advanceTime(1);
  expect(screen.getByText(/^Stopped after 5 seconds/)).toBeOnTheScreen();
  expect(getHeading("Incorrect")).toBeOnTheScreen();
});

test("Earn shows the expected output and the harness only after the answer", async () => {
  const item = await launchToQuestion(
    (candidate) => isCode(candidate) && candidate.testHarnessSource,
  );
  expect(screen.queryByText(/^(Expected|Checked with)$/)).toBeNull();
  await answerItem(item, false);
  expect(screen.getByText("Expected")).toBeOnTheScreen();
  expect(screen.getByText("Checked with")).toBeOnTheScreen();
});

test("in Earn the untouched starter cannot be submitted", async () => {
  await launchToQuestion(isCode);
  expect(getButton("Run and submit")).toBeDisabled();
});

test("in Earn an error is wrong, even with the expected output", async () => {
  const item = await launchToQuestion(isCode);
  device.state.codeRunner.error = PROGRAM_ERROR;
  await answerItem(item);
  expect(getHeading("Incorrect")).toBeOnTheScreen();
});

test.each([
  { error: PROGRAM_ERROR, message: "Line 2: NameError: name 'x' is not defined" },
  { error: { kind: "outputLimit", message: "", line: null }, message: /cut at 10,000 characters/ },
  { error: { kind: "crash", message: "", line: null }, message: /too much memory/ },
])("in Learn a $error.kind error is shown, and the next run works", async ({ error, message }) => {
  const { item } = await launchToLessonItem(isCode);
  device.state.codeRunner.error = error;
  await runCode("print(x)");
  expect(screen.getByText(message)).toBeOnTheScreen();
  device.state.codeRunner.error = null;
  await tapButton("Try again");
  await answerItem(item);
  expect(getHeading("Correct")).toBeOnTheScreen();
});

test("a SQL item shows its tables, and its result as a table", async () => {
  const { item } = await launchToLessonItem(
    (candidate) => isCode(candidate) && getItemTables(candidate).length > 0,
    { subjectId: "sql" },
  );
  expect(getHeading(`Table ${getItemTables(item)[0].name}`)).toBeOnTheScreen();
  const table = { columns: ["total"], rows: [["42"]] };
  jest
    .spyOn(device.services.codeRunner, "run")
    .mockResolvedValue({ output: "42", outputBeforeHarness: "", table, error: null });
  await runCode("SELECT 42 AS total");
  expect(screen.getByLabelText("total 42")).toBeOnTheScreen();
});

describe("a sandbox failure in Earn", () => {
  let item;

  beforeEach(async () => {
    item = await launchToQuestion(isCode);
    device.state.codeRunner.error = SANDBOX_ERROR;
    await answerItem(item);
  });

  test("is not scored, and Retry runs the same source", async () => {
    expect(screen.getByText(/This doesn’t count against you/)).toBeOnTheScreen();
    expect(screen.queryByText("Expected")).toBeNull();
    device.state.codeRunner.error = null;
    await tapButton("Retry");
    expect(getHeading("Correct")).toBeOnTheScreen();
  });

  test("lets the question be replaced", async () => {
    await tapButton("Another question");
    expect(screen.getByText("Question 1 of 5")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Code editor")).toBeNull();
  });
});

describe("the sandbox", () => {
  test("is not acquired at launch or for a test without code", async () => {
    const acquire = jest.spyOn(device.services.codeRunner, "acquire");
    await launchOnboardedApp();
    seedQuestions((items) => !items.some(isCode));
    await startTest();
    expect(acquire).not.toHaveBeenCalled();
  });

  test("is acquired when a test with code starts, and released after it", async () => {
    await launchOnboardedApp();
    seedQuestions((items) => !isCode(items[0]) && items.some(isCode));
    await startTest();
    expect(device.state.codeRunner.acquireCount).toBe(1);
    await endTest();
    expect(device.state.codeRunner.acquireCount).toBe(0);
  });

  test("is acquired for a lesson with code, and released when it closes", async () => {
    await launchToLessonItem(isCode);
    expect(device.state.codeRunner.acquireCount).toBeGreaterThan(0);
    await tapButton("Close lesson");
    expect(device.state.codeRunner.acquireCount).toBe(0);
  });
});
