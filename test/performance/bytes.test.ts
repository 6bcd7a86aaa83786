import {
  DOCUMENT_KEY,
  ENTITLEMENT_KEY,
  LESSONS_KEY,
  REVIEW_COUNTS_KEY,
  getReviewKey,
} from "@/store/persistence/keys";
import { BYTE_BOUNDS, MAX_VALUE_BYTES, measurePeakBytes } from "@/test/support/historyBytes";
import { generateHistory } from "@/test/support/historyGenerator";
import { OPERATIONS } from "@/test/support/historyUsage";
import { generateWorstCase } from "@/test/support/historyWorstCase";

const HISTORY_DAY_COUNT = 100;

function getValueBytes(state, key) {
  return Buffer.byteLength(state.storage.entries[key]);
}

function testByteBounds(getState) {
  let peaks;
  beforeAll(async () => {
    peaks = await measurePeakBytes(getState(), 2);
  });

  test.each(OPERATIONS)("%s stays within its bounds", (operation) => {
    expect(peaks.get(operation).read).toBeLessThanOrEqual(BYTE_BOUNDS[operation].read);
    expect(peaks.get(operation).written).toBeLessThanOrEqual(BYTE_BOUNDS[operation].written);
  });
}

describe(`after ${HISTORY_DAY_COUNT} days of heavy use`, () => {
  let state;
  beforeAll(async () => {
    state = await generateHistory(HISTORY_DAY_COUNT);
  });

  test("the history is larger than every bound, so no operation can cover all of it", () => {
    const bounds = Object.values(BYTE_BOUNDS).flatMap(Object.values);
    const storedText = Object.values(state.storage.entries).join("");
    expect(Buffer.byteLength(storedText)).toBeGreaterThan(Math.max(...bounds));
  });

  testByteBounds(() => state);
});

describe("in the format's worst case", () => {
  let state;
  beforeAll(async () => {
    state = await generateWorstCase();
  });

  test.each([
    ["document", DOCUMENT_KEY],
    ["lessons", LESSONS_KEY],
    ["reviewSchedule", getReviewKey({ subjectId: "javascript", level: "foundation" })],
    ["reviewCounts", REVIEW_COUNTS_KEY],
    ["entitlement", ENTITLEMENT_KEY],
  ])("the %s value fits its maximum", (name, key) => {
    expect(getValueBytes(state, key)).toBeLessThanOrEqual(MAX_VALUE_BYTES[name]);
  });

  testByteBounds(() => state);
});
