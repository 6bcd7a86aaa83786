import path from "node:path";

import { device, readStoredDocument } from "@/test/support/appDevice";
import { startTest } from "@/test/support/appFlows";
import { launchApp } from "@/test/support/appLaunch";
import { getHeading, tapTab } from "@/test/support/appScreen";
import { BYTE_BOUNDS, countStorageBytes } from "@/test/support/historyBytes";

const CONTENT_DIRECTORY = path.resolve(__dirname, "../../content");

let historyState;

/** Returns the evaluated JSON files of content/, but for the courses' lists of lesson titles. */
function listEvaluatedCourseFiles() {
  return Object.keys(require.cache)
    .filter((filePath) => filePath.startsWith(CONTENT_DIRECTORY) && filePath.endsWith(".json"))
    .map((filePath) => path.relative(CONTENT_DIRECTORY, filePath))
    .filter((filePath) => path.basename(filePath) !== "course.json");
}

beforeAll(async () => {
  // Generating a history loads every level, so it gets a module registry of its own.
  await jest.isolateModulesAsync(async () => {
    historyState = await jest.requireActual("@/test/support/historyGenerator").generateHistory(7);
  });
});

beforeEach(() => {
  for (const [fakeName, fakeState] of Object.entries(historyState)) {
    Object.assign(device.state[fakeName], JSON.parse(JSON.stringify(fakeState)));
  }
});

// It must stay the only test of this file that loads a level, since modules are evaluated once.
test("launch evaluates no course items, and a test evaluates only its own level", async () => {
  await launchApp();
  expect(getHeading("Unlatch")).toBeOnTheScreen();
  expect(listEvaluatedCourseFiles()).toEqual([]);

  await startTest();
  const { subjectId, level } = readStoredDocument().activeTest;
  const directories = listEvaluatedCourseFiles()
    .filter((filePath) => path.basename(filePath) !== "datasets.json")
    .map(path.dirname);
  expect(new Set(directories)).toEqual(new Set([path.join(subjectId, level)]));
});

test("launch neither acquires nor runs the sandbox", async () => {
  const acquire = jest.spyOn(device.services.codeRunner, "acquire");
  await launchApp();
  expect(getHeading("Unlatch")).toBeOnTheScreen();
  expect(acquire).not.toHaveBeenCalled();
  expect(device.state.codeRunner.lastSource).toBeNull();
});

test("the rendered app opens Progress within that operation's byte bounds", async () => {
  const totals = countStorageBytes(device);
  await launchApp();
  Object.assign(totals, { read: 0, written: 0 });
  await tapTab("Progress");
  expect(getHeading("Progress")).toBeOnTheScreen();
  expect(totals).toEqual(BYTE_BOUNDS["Open Progress"]);
});
