import { packSnapshot, unpackSnapshot } from "./packedSnapshot";

const SNAPSHOT_BYTES = 200_001;

function createSnapshot(nonZeroOffsets) {
  const snapshot = new Uint8Array(SNAPSHOT_BYTES);
  nonZeroOffsets.forEach((offset, index) => (snapshot[offset] = index + 1));
  return snapshot;
}

test.each([[[]], [[0]], [[16_383, 16_384, 100_000, SNAPSHOT_BYTES - 1]]])(
  "restores a snapshot with non-zero bytes at %j",
  (offsets) => {
    const snapshot = createSnapshot(offsets);
    const restored = unpackSnapshot(packSnapshot(snapshot).map((part) => part.buffer));
    expect(Buffer.compare(restored, snapshot)).toBe(0);
  },
);

test("leaves out blocks of zeros", () => {
  const [firstPart, secondPart] = packSnapshot(createSnapshot([0, 100_000]));
  expect(firstPart.length + secondPart.length).toBeLessThan(SNAPSHOT_BYTES / 4);
});
