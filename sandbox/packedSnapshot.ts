/**
 * A third of the Python snapshot is zeros, and decompressing it is the slowest step of start-up. So
 * the page holds only its non-zero blocks, in two parts that decompress in parallel. A part is the
 * snapshot's length followed by (offset, block) records. Both numbers are unsigned 32-bit integers.
 */
const BLOCK_BYTES = 16 * 1024;
const INTEGER_BYTES = 4;

type Part = Uint8Array<ArrayBuffer>;

function packPart(snapshot: Uint8Array, offsets: number[]): Part {
  const part = new Uint8Array(INTEGER_BYTES + offsets.length * (INTEGER_BYTES + BLOCK_BYTES));
  const view = new DataView(part.buffer);
  view.setUint32(0, snapshot.length);
  offsets.forEach((offset, index) => {
    const position = INTEGER_BYTES + index * (INTEGER_BYTES + BLOCK_BYTES);
    view.setUint32(position, offset);
    part.set(snapshot.subarray(offset, offset + BLOCK_BYTES), position + INTEGER_BYTES);
  });
  return part;
}

export function packSnapshot(snapshot: Uint8Array): [Part, Part] {
  const offsets = [];
  for (let offset = 0; offset < snapshot.length; offset += BLOCK_BYTES) {
    if (snapshot.subarray(offset, offset + BLOCK_BYTES).some(Boolean)) offsets.push(offset);
  }
  const middle = Math.floor(offsets.length / 2);
  return [packPart(snapshot, offsets.slice(0, middle)), packPart(snapshot, offsets.slice(middle))];
}

export function unpackSnapshot(parts: [ArrayBuffer, ArrayBuffer]): Uint8Array {
  const snapshot = new Uint8Array(new DataView(parts[0]).getUint32(0));
  for (const part of parts) {
    const view = new DataView(part);
    const recordBytes = INTEGER_BYTES + BLOCK_BYTES;
    for (let position = INTEGER_BYTES; position < part.byteLength; position += recordBytes) {
      const offset = view.getUint32(position);
      const blockLength = Math.min(BLOCK_BYTES, snapshot.length - offset);
      snapshot.set(new Uint8Array(part, position + INTEGER_BYTES, blockLength), offset);
    }
  }
  return snapshot;
}
