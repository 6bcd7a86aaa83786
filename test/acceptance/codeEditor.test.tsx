import { fireEventAsync, screen } from "@testing-library/react-native";

import { device } from "@/test/support/appDevice";
import { isCode, launchToLessonItem } from "@/test/support/appFlows";
import { getButton, getHeading, moveCursor, tapButton, typeText } from "@/test/support/appScreen";

const EDITOR = "Code editor";

function getEditor() {
  return screen.getByLabelText(EDITOR);
}

async function openEditor(source, subjectId = "python") {
  const { item } = await launchToLessonItem(isCode, { subjectId });
  await typeText(EDITOR, source);
  return item;
}

test("a symbol key inserts at the cursor", async () => {
  await openEditor("print1)");
  await moveCursor(EDITOR, 5);
  await tapButton("Insert (");
  await tapButton('Insert "');
  expect(getEditor().props.value).toBe('print("1)');
});

test.each([
  ["python", "tab", "    "],
  ["javascript", "tab", "  "],
  ["sql", "SELECT", "SELECT "],
])("in %s the %s key inserts its text", async (subjectId, key, insertion) => {
  await openEditor("", subjectId);
  await tapButton(`Insert ${key}`);
  expect(getEditor().props.value).toBe(insertion);
});

test("a new line after a colon is indented", async () => {
  await openEditor("if ready:");
  await moveCursor(EDITOR, 9);
  await typeText(EDITOR, "if ready:\n");
  expect(getEditor().props.value).toBe("if ready:\n    ");
});

test("the cursor that iOS reports for the text before an auto-indent is ignored", async () => {
  await openEditor("if ready:");
  await moveCursor(EDITOR, 9);
  await typeText(EDITOR, "if ready:\n");
  const nativeEvent = { text: "if ready:\n", selection: { start: 10, end: 10 } };
  await fireEventAsync(getEditor(), "selectionChange", { nativeEvent });
  await tapButton("Insert [");
  expect(getEditor().props.value).toBe("if ready:\n    [");
});

test("closing a lesson with typed code asks first", async () => {
  await openEditor("total = 1");
  await tapButton("Close lesson");
  await tapButton("Keep editing");
  expect(getEditor().props.value).toBe("total = 1");
});

test("discarding the typed code closes the lesson", async () => {
  await openEditor("total = 1");
  await tapButton("Close lesson");
  await tapButton("Discard changes");
  expect(getHeading("Unlatch")).toBeOnTheScreen();
});

test("smart quotes and dashes become the characters that were pressed", async () => {
  await openEditor("print(“ok”, ‘a’); n—");
  await tapButton("Run");
  expect(device.state.codeRunner.lastSource).toBe("print(\"ok\", 'a'); n--");
});

test("autocorrect and automatic capitals are off", async () => {
  await openEditor("");
  expect(getEditor().props).toMatchObject({ autoCorrect: false, autoCapitalize: "none" });
});

test("blank source cannot be run", async () => {
  await openEditor(" \n");
  expect(getButton("Run")).toBeDisabled();
});

test("Reset asks first, then restores the starter", async () => {
  const item = await openEditor("draft = 1");
  await tapButton("Reset code");
  await tapButton("Keep my code");
  expect(getEditor().props.value).toBe("draft = 1");
  await tapButton("Reset code");
  await tapButton("Start over");
  expect(getEditor().props.value).toBe(item.codeStarter ?? "");
});

test("source over 20,000 characters is refused with a message", async () => {
  const longestSource = "#".repeat(20_000);
  await openEditor(longestSource);
  await typeText(EDITOR, `${longestSource}#`);
  expect(screen.getByText(/^Code can be up to 20,000 characters/)).toBeOnTheScreen();
  expect(getEditor().props.value).toHaveLength(20_000);
});
