import { buildSelection } from "@/test/support/domainFixtures";

import {
  addItem,
  countItems,
  findSaveRefusal,
  getActiveSelection,
  removeItem,
  subtractItems,
} from "./restrictions";

const CATEGORY = { categoryTokens: ["games"] };
const WEBSITE = { webDomainTokens: ["news"] };

test.each([
  ["2 apps", "free", null, buildSelection(2)],
  ["3 apps", "free", "freeAppLimit", buildSelection(3)],
  ["a category", "free", "freeKindLimit", buildSelection(0, CATEGORY)],
  ["a website", "free", "freeKindLimit", buildSelection(1, WEBSITE)],
  [
    "50 apps, a category and a website",
    "plus",
    null,
    buildSelection(50, { ...CATEGORY, ...WEBSITE }),
  ],
  ["51 apps", "plus", "systemLimit", buildSelection(51)],
  ["51 apps", "free", "systemLimit", buildSelection(51)],
  [
    "51 websites",
    "plus",
    "systemLimit",
    buildSelection(0, { webDomainTokens: buildSelection(51).appTokens }),
  ],
])("saving %s on %s has the refusal %s", (_, plan, refusal, draft) => {
  expect(findSaveRefusal(draft, buildSelection(0), plan)).toBe(refusal);
});

describe("after a downgrade", () => {
  const saved = buildSelection(5, CATEGORY);
  const newApp = { kind: "app", token: "new" };

  test("a removal is saved although the set is still over the limit", () => {
    expect(findSaveRefusal(buildSelection(4, CATEGORY), saved, "free")).toBeNull();
  });

  test("an addition is refused while the set is over the limit", () => {
    expect(findSaveRefusal(addItem(buildSelection(2), newApp), saved, "free")).toBe("freeAppLimit");
  });

  test("an addition is saved once the set fits", () => {
    expect(findSaveRefusal(addItem(buildSelection(1), newApp), saved, "free")).toBeNull();
  });
});

test("removing an item keeps an equal token of another kind", () => {
  const selection = buildSelection(1, { categoryTokens: ["app-0"] });
  const category = { kind: "category", token: "app-0" };
  expect(subtractItems(selection, removeItem(selection, category))).toEqual([category]);
});

test.each([
  [true, 3],
  [false, 0],
])("a set with isActive %j shields %i items", (isActive, itemCount) => {
  expect(countItems(getActiveSelection(buildSelection(2, { ...WEBSITE, isActive })))).toBe(
    itemCount,
  );
});
