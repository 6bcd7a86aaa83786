/** A gzip file ends with the length of its content, as a little-endian 32-bit integer. */
const GZIP_LENGTH_BYTES = 4;

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Reads into one preallocated buffer, which is faster than `Response.arrayBuffer`. */
async function decompress(compressed: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer> {
  const lengthOffset = compressed.length - GZIP_LENGTH_BYTES;
  const bytes = new Uint8Array(new DataView(compressed.buffer).getUint32(lengthOffset, true));
  const source = new ReadableStream<BufferSource>({
    start(controller) {
      controller.enqueue(compressed);
      controller.close();
    },
  });
  const reader = source.pipeThrough(new DecompressionStream("gzip")).getReader();
  let offset = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes.set(chunk.value, offset);
    offset += chunk.value.length;
  }
  return bytes.buffer;
}

/** Receives the base64 chunks of a gzipped asset and replies with its bytes. */
async function decodeAsset({ data: chunks }: MessageEvent<string[]>): Promise<void> {
  const bytes = await decompress(decodeBase64(chunks.join("")));
  postMessage(bytes, { transfer: [bytes] });
}

addEventListener("message", (event) => decodeAsset(event).catch(reportError));
