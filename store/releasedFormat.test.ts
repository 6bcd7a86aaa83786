import { findItem } from "@/content/loadLevel";
import { sumMinutes } from "@/domain/ledger";
import version1Entries from "@/test/fixtures/storageVersion1.json";
import { createTestDevice, launchStore } from "@/test/support/storeDriver";

import { openStore } from "./openStore";

/** The time from `START_MS` to the fixture's last write. */
const FIXTURE_ELAPSED_MS = 86_940_000;

const parseEntry = (key) => JSON.parse(version1Entries[key]);

function createVersion1Device() {
  const device = createTestDevice();
  device.state.storage.entries = { ...version1Entries };
  device.state.screenTime.authorization = "approved";
  device.services.clock.advance(FIXTURE_ELAPSED_MS);
  device.setAirplaneMode(true);
  return device;
}

describe("data stored by version 1", () => {
  test("opens with its document, lessons, review counts and plan", async () => {
    const { store } = await openStore(createVersion1Device().services);
    const { version: _version, ...documentFields } = parseEntry("document");
    expect(store.getState()).toMatchObject({
      document: documentFields,
      lessonProgress: parseEntry("learning/lessons"),
      reviewCounts: parseEntry("learning/reviewCounts"),
      entitlement: { period: "yearly", inTrial: true },
      plan: "plus",
      hasDamagedProgress: false,
    });
  });

  test("has a readable archive page that completes the ledger", async () => {
    const { store } = await openStore(createVersion1Device().services);
    const archivedLedger = await store.actions.readArchivedLedger(0);
    expect(sumMinutes([...archivedLedger, ...store.getState().document.ledger])).toBe(59);
  });

  test("has review schedules that are read whole", async () => {
    const { store } = await openStore(createVersion1Device().services);
    const storedCounts = parseEntry("learning/reviewCounts");
    // The only due items are the misses. One that has left the course since is dropped.
    const missedItemIds = Object.keys(storedCounts)
      .flatMap(parseEntry)
      .filter(({ correctCount }) => correctCount === 0)
      .map(({ itemId }) => itemId);
    expect(await store.actions.loadDueItemIds()).toEqual(missedItemIds.filter(findItem));
    expect(store.getState().hasDamagedProgress).toBe(false);
  });

  test("has its interrupted test credited and its unlock refunded by the first sync", async () => {
    const store = await launchStore(createVersion1Device().services);
    expect(store.getState().document).toMatchObject({
      balance: 59 + 4 + 15,
      activeTest: null,
      activeUnlock: null,
    });
  });
});
