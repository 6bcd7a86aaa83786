import { buildDocument } from "@/test/support/domainFixtures";

import { splitArchivePage } from "./document";
import { sumMinutes } from "./ledger";

function buildHistory(entryCount) {
  const ledger = Array.from({ length: entryCount }, (_, index) => ({ id: index, minutes: 2 }));
  return buildDocument({
    ledger,
    tests: [..."abcde"],
    sessions: [..."xy"],
    balance: 30 + sumMinutes(ledger),
    archive: { id: "archive", pageCount: 1, minutes: 30 },
  });
}

test("a document with 79 ledger entries is not split", () => {
  expect(splitArchivePage(buildHistory(79))).toBeNull();
});

describe("a document with 80 ledger entries", () => {
  const document = buildHistory(80);
  const { page, remainder } = splitArchivePage(document);

  test.each(["ledger", "tests", "sessions"])("loses and repeats no record of %s", (key) => {
    expect([...page[key], ...remainder[key]]).toEqual(document[key]);
  });

  test("keeps 15 ledger entries", () => {
    expect(remainder.ledger).toHaveLength(15);
  });

  test("keeps the 3 tests that question selection reads", () => {
    expect(remainder.tests).toEqual([..."cde"]);
  });

  test("keeps the balance equal to the archived minutes plus the ledger", () => {
    expect(remainder.archive.minutes + sumMinutes(remainder.ledger)).toBe(remainder.balance);
  });

  test("counts the new page", () => {
    expect(remainder.archive).toMatchObject({ id: "archive", pageCount: 2 });
  });
});
