import { readFile } from "node:fs/promises";
import path from "node:path";
import { gzipSync } from "node:zlib";

import { packSnapshot } from "@/sandbox/packedSnapshot";
import type { AssetName } from "@/sandbox/protocol";

import { bundleScript } from "./bundleScript";
import { createPythonSnapshot } from "./createPythonSnapshot";
import { PYODIDE_DIRECTORY } from "./paths";

/** Blob workers inherit this policy, so it also denies them the network. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  // `data:` lets the JavaScript worker locate a syntax error.
  "script-src 'unsafe-inline' 'unsafe-eval' 'wasm-unsafe-eval' data:",
  "worker-src blob:",
  "base-uri 'none'",
  "form-action 'none'",
].join("; ");

/** 64 KB as base64. WebKit's parse time grows much faster than the length of an element. */
const CHUNK_BYTES = 48 * 1024;

function renderDataElement(name: string, text: string): string {
  return `<script type="text/plain" data-asset="${name}">${text}</script>`;
}

function renderAsset(name: string, content: string | Uint8Array): string {
  const compressed = gzipSync(content);
  const elements = [];
  for (let offset = 0; offset < compressed.length; offset += CHUNK_BYTES) {
    const chunk = compressed.toString("base64", offset, offset + CHUNK_BYTES);
    elements.push(renderDataElement(name, chunk));
  }
  return elements.join("\n");
}

/** Returns the HTML of the sandbox page, with every interpreter embedded. */
export async function renderPage(): Promise<string> {
  const [pythonSnapshot1, pythonSnapshot2] = packSnapshot(await createPythonSnapshot());
  const assets: Record<AssetName, string | Uint8Array> = {
    pythonWorker: await bundleScript("sandbox/workers/python.ts"),
    pythonModule: await readFile(path.join(PYODIDE_DIRECTORY, "pyodide.asm.wasm")),
    pythonSnapshot1,
    pythonSnapshot2,
    pythonStandardLibrary: await readFile(path.join(PYODIDE_DIRECTORY, "python_stdlib.zip")),
    javascriptWorker: await bundleScript("sandbox/workers/javascript.ts"),
    sqlWorker: await bundleScript("sandbox/workers/sql.ts"),
    sqlModule: await readFile(require.resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm")),
  };
  return [
    "<!doctype html>",
    '<html lang="en">',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    "<title>Code sandbox</title>",
    ...Object.entries(assets).map(([name, content]) => renderAsset(name, content)),
    renderDataElement("assetDecoder", await bundleScript("sandbox/workers/assetDecoder.ts")),
    `<script>${await bundleScript("sandbox/page/main.ts")}</script>`,
    "</html>",
  ].join("\n");
}
