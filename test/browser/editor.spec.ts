import { expect } from "@playwright/test";

import { test } from "../support/browserFixtures";
import { getEditor, getLessonItem, resumeLesson } from "../support/browserItems";
import { buildDeviceState, finishOnboarding, resumeLessonAt } from "../support/browserState";

async function openEmptyEditor(app, subjectId) {
  const item = getLessonItem(subjectId, "code");
  await app.launch(await buildDeviceState([finishOnboarding, resumeLessonAt(item)]));
  await resumeLesson(app);
  const editor = getEditor(app);
  await editor.clear();
  return editor;
}

test("Enter indents a Python block, and Backspace removes one level", async ({ app }) => {
  const editor = await openEmptyEditor(app, "python");
  await editor.pressSequentially("for n in [1]:\nif n:\nprint(n)\n");
  await editor.press("Backspace");
  await editor.pressSequentially("pass");
  await expect(editor).toHaveValue("for n in [1]:\n    if n:\n        print(n)\n    pass");
});

test("a closing brace ends a JavaScript indent", async ({ app }) => {
  const editor = await openEmptyEditor(app, "javascript");
  await editor.pressSequentially("if (a) {\nb();\n}");
  await expect(editor).toHaveValue("if (a) {\n  b();\n}");
});

test("a symbol key inserts at the cursor, and typing continues after it", async ({ app, page }) => {
  const editor = await openEmptyEditor(app, "javascript");
  await editor.pressSequentially("log;");
  await editor.press("ArrowLeft");
  await app.pressButtons("Insert (");
  await page.keyboard.type("42");
  await app.pressButtons("Insert )");
  await expect(editor).toHaveValue("log(42);");
});

test("smart quotes and dashes become the characters that were pressed", async ({ app }) => {
  const editor = await openEmptyEditor(app, "javascript");
  await editor.pressSequentially("log(“ok”, ‘a’); n—;");
  await expect(editor).toHaveValue(`log("ok", 'a'); n--;`);
});

test("a smart quote in the middle of a line leaves the cursor after it", async ({ app }) => {
  const editor = await openEmptyEditor(app, "javascript");
  await editor.pressSequentially("log()");
  await editor.press("ArrowLeft");
  await editor.pressSequentially("“ok”");
  await expect(editor).toHaveValue('log("ok")');
});

for (const lineCount of [3, 100]) {
  test(`a new first line renumbers the ${lineCount} lines after it`, async ({ app }) => {
    const editor = await openEmptyEditor(app, "python");
    const lines = Array.from({ length: lineCount }, (_, index) => `(${index})`);
    await editor.fill(lines.join("\n"));
    await editor.press("Control+Home");
    await editor.pressSequentially("a\n");
    const numberedLines = ["a", ...lines].map((line, index) => `${index + 1}${line}`);
    await expect(editor.locator("xpath=../div")).toHaveText(numberedLines.join(""));
  });
}
