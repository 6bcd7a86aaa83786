import type { AssetName } from "../protocol";

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Decodes an asset that the build embedded as gzipped, base64-encoded script elements. */
export function readAsset(name: AssetName): Promise<ArrayBuffer> {
  const elements = document.querySelectorAll(`script[data-asset="${name}"]`);
  const chunks = Array.from(elements, (element) => decodeBase64(element.textContent));
  const compressed = new ReadableStream<BufferSource>({
    start(controller) {
      chunks.forEach((chunk) => controller.enqueue(chunk));
      controller.close();
    },
  });
  return new Response(compressed.pipeThrough(new DecompressionStream("gzip"))).arrayBuffer();
}
