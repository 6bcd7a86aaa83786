import { createTestDevice, finishTest, launchStore } from "@/test/support/storeDriver";
import { ALL, failNextCall, listKeys, setUpStore } from "@/test/support/storeHarness";

import { openStore } from "./openStore";
import { replaceDocument } from "./persistence/documentStorage";
import { DOCUMENT_KEY, ENTITLEMENT_KEY, LESSONS_KEY } from "./persistence/keys";

const changeFields = (changes) => (text) => JSON.stringify({ ...JSON.parse(text), ...changes });
const truncateText = (text) => text.slice(0, -20);

async function setUpDamage(damageText = truncateText) {
  const app = await setUpStore({ balance: 10, isPlus: true });
  await app.actions.startUnlock(ALL, 5);
  app.entries[DOCUMENT_KEY] = damageText(app.entries[DOCUMENT_KEY]);
  return app;
}

test("a fresh install starts empty", async () => {
  const store = await launchStore(createTestDevice().services);
  expect(store.getState()).toMatchObject({
    plan: "free",
    lessonProgress: [],
    document: { balance: 0, ledger: [], tests: [], restrictions: { appTokens: [] } },
  });
});

test("opening does not wait for the App Store", async () => {
  const app = await setUpStore({ isPlus: true });
  app.device.state.billing.slow = true;
  const { store } = await openStore(app.services);
  expect(store.getState().plan).toBe("plus");
});

test("a subscriber sees a change only once it is written", async () => {
  const app = await setUpStore();
  const agreements = new Set();
  app.store.subscribe(() =>
    agreements.add(JSON.stringify(app.document) === app.entries[DOCUMENT_KEY]),
  );
  await finishTest(app.store);
  expect([...agreements]).toEqual([true]);
});

test("the store opens on a full disk", async () => {
  const app = await setUpStore({ balance: 5 });
  app.setDiskFull(true);
  await app.relaunch();
  expect([app.document.balance, app.state.syncFailure]).toEqual([5, null]);
});

test("a failed read is reported, and Retry opens the data", async () => {
  const app = await setUpStore({ balance: 5 });
  failNextCall(app.services.storage, "read", "storageFailed");
  expect(await openStore(app.services)).toEqual({ status: "storageFailed" });
  await app.relaunch();
  expect(app.document.balance).toBe(5);
});

test("a damaged entitlement cache is restored from the App Store", async () => {
  const app = await setUpStore({ isPlus: true });
  app.entries[ENTITLEMENT_KEY] = truncateText(app.entries[ENTITLEMENT_KEY]);
  await app.relaunch();
  expect(app.state.plan).toBe("plus");
});

describe("an unusable document", () => {
  test.each([
    ["is truncated", "unreadable", truncateText],
    ["is empty", "unreadable", () => ""],
    ["is null", "unreadable", () => "null"],
    ["is an array", "unreadable", () => "[]"],
    ["lacks a field", "unreadable", changeFields({ ledger: undefined })],
    ["has a balance that is text", "unreadable", changeFields({ balance: "5" })],
    ["has a balance over the cap", "unreadable", changeFields({ balance: 601 })],
    ["has an invalid nested record", "unreadable", changeFields({ activeUnlock: { id: "a" } })],
    ["has a newer version", "newerVersion", changeFields({ version: 2 })],
    ["has a newer version and another shape", "newerVersion", () => '{"version":7}'],
  ])("that %s is reported as %s, and nothing is written", async (_name, status, damageText) => {
    const app = await setUpDamage(damageText);
    const entries = { ...app.entries };
    expect(await openStore(app.services)).toEqual({ status });
    expect(app.entries).toEqual(entries);
  });

  test("does not stop the launch from relocking after a missed callback", async () => {
    const app = await setUpDamage();
    app.device.state.screenTime.missesMonitorCallback = true;
    app.advanceMinutes(5);
    await openStore(app.services);
    expect(app.isShielded()).toBe(true);
  });

  test("a fresh start keeps a copy, even after a second call", async () => {
    const app = await setUpDamage();
    const damagedText = app.entries[DOCUMENT_KEY];
    await replaceDocument(app.services);
    await replaceDocument(app.services);
    expect(listKeys(app.entries, "unreadable/").map((key) => app.entries[key])).toEqual([
      damagedText,
    ]);
  });

  test("a fresh start keeps lessons and the plan, and ends the unlock", async () => {
    const app = await setUpDamage();
    const record = { lessonId: "a", status: "done", completedItemIds: [], updatedAt: "2027-01-01" };
    app.entries[LESSONS_KEY] = JSON.stringify([record]);
    await replaceDocument(app.services);
    await app.relaunch();
    expect(app.state).toMatchObject({
      plan: "plus",
      lessonProgress: [record],
      document: { balance: 0 },
    });
    expect(app.device.state.screenTime.openTarget).toBeNull();
  });

  test("a fresh start replaces nothing if the copy cannot be written", async () => {
    const app = await setUpDamage();
    failNextCall(app.services.storage, "write", "storageFailed");
    await expect(replaceDocument(app.services)).rejects.toThrow();
    expect(await openStore(app.services)).toEqual({ status: "unreadable" });
  });
});
