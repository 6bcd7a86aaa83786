import type { AssetName } from "../protocol";

function readElements(name: AssetName | "assetDecoder"): string[] {
  const elements = document.querySelectorAll(`script[data-asset="${name}"]`);
  return Array.from(elements, (element) => element.textContent);
}

export function createScriptUrl(parts: BlobPart[]): string {
  return URL.createObjectURL(new Blob(parts, { type: "text/javascript" }));
}

const decoderUrl = createScriptUrl(readElements("assetDecoder"));

/** Decodes an embedded asset. Each gets its own worker, so that several decode in parallel. */
export function readAsset(name: AssetName): Promise<ArrayBuffer> {
  const decoder = new Worker(decoderUrl);
  return new Promise<ArrayBuffer>((resolve, reject) => {
    decoder.onmessage = ({ data }) => resolve(data);
    decoder.onerror = ({ message }) => reject(new Error(`Cannot decode ${name}: ${message}`));
    decoder.postMessage(readElements(name));
  }).finally(() => decoder.terminate());
}
