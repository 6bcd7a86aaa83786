import { sumMinutes } from "@/domain/ledger";
import { fillArchive, finishTest } from "@/test/support/storeDriver";
import { killAtCall, listKeys, setUpStore } from "@/test/support/storeHarness";

import { DOCUMENT_KEY, getArchivePageKey } from "./keys";

async function setUpArchive(pageCount) {
  const app = await setUpStore({ balance: 5 });
  await fillArchive(app.store, pageCount);
  return app;
}

async function readWholeLedger(app) {
  const { archive, ledger } = app.document;
  const pages = await Promise.all(
    Array.from({ length: archive.pageCount }, (_, index) => app.actions.readArchivedLedger(index)),
  );
  return [...pages.flat(), ...ledger];
}

test("the pages and the document hold every entry once, and sum to the balance", async () => {
  const app = await setUpArchive(3);
  const ledger = await readWholeLedger(app);
  const unlockCount = app.document.nextRecordNumber - 2;
  expect(new Set(ledger.map(({ id }) => id)).size).toBe(1 + 2 * unlockCount);
  expect(ledger).toHaveLength(1 + 2 * unlockCount);
  expect(sumMinutes(ledger)).toBe(app.document.balance);
});

test("a page is never rewritten once the document counts it", async () => {
  const app = await setUpArchive(1);
  const write = jest.spyOn(app.services.storage, "write");
  await fillArchive(app.store, 2);
  const pageKeys = write.mock.calls.map(([key]) => key).filter((key) => key !== DOCUMENT_KEY);
  expect(pageKeys).toEqual([getArchivePageKey(app.document.archive.id, 1)]);
});

test("a launch reads no page", async () => {
  const app = await setUpArchive(2);
  const read = jest.spyOn(app.services.storage, "read");
  await app.relaunch();
  expect(read.mock.calls.filter(([key]) => key.startsWith("archive/"))).toEqual([]);
});

test("a kill between a page and its document loses and repeats nothing", async () => {
  const app = await setUpStore({ balance: 5 });
  const hasPage = () => listKeys(app.entries, "archive/").length > 0;
  const killed = killAtCall(app.services.storage, "write", hasPage);
  void fillArchive(app.store, 1);
  await killed;
  await app.relaunch();
  await finishTest(app.store);
  const ledger = await readWholeLedger(app);
  expect([app.document.archive.pageCount, app.document.balance]).toEqual([1, 10]);
  expect(new Set(ledger.map(({ id }) => id)).size).toBe(ledger.length);
  expect(sumMinutes(ledger)).toBe(10);
});

test.each([
  ["missing", () => undefined],
  ["truncated", (text) => text.slice(0, -10)],
  ["wrongly shaped", () => '{"ledger":[1]}'],
])("a %s page reads as null, and loses nothing else", async (_name, damageText) => {
  const app = await setUpArchive(2);
  const { document } = app;
  const key = getArchivePageKey(document.archive.id, 0);
  app.entries[key] = damageText(app.entries[key]);
  await app.relaunch();
  expect(await app.actions.readArchivedLedger(0)).toBeNull();
  expect(await app.actions.readArchivedLedger(1)).toHaveLength(65);
  expect(app.document).toEqual(document);
});
