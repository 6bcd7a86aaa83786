function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Receives the base64 chunks of a gzipped asset and replies with its bytes. */
async function decodeAsset({ data: chunks }: MessageEvent<string[]>): Promise<void> {
  const compressed = new ReadableStream<BufferSource>({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(decodeBase64(chunk)));
      controller.close();
    },
  });
  const stream = compressed.pipeThrough(new DecompressionStream("gzip"));
  const bytes = await new Response(stream).arrayBuffer();
  postMessage(bytes, { transfer: [bytes] });
}

addEventListener("message", (event) => decodeAsset(event).catch(reportError));
