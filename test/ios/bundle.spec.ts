import { mkdtempSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { readText, runExpoTool } from "./projectFiles";

const MAX_BUNDLE_BYTES = 4_000_000;
let outputDirectory, bundlePath, assets, sources;

test.beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "unlatch-export-"));
  runExpoTool("expo", [
    "export",
    "--platform",
    "ios",
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]);
  const metadata = JSON.parse(readText(outputDirectory, "metadata.json")).fileMetadata.ios;
  bundlePath = path.join(outputDirectory, metadata.bundle);
  assets = metadata.assets;
  sources = JSON.parse(readText(`${bundlePath}.map`)).sources;
});

test.afterAll(() => rmSync(outputDirectory, { recursive: true }));

test("the bundle is Hermes bytecode of at most 4 MB", () => {
  expect(path.extname(bundlePath)).toBe(".hbc");
  expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
});

test("the bundle holds the app and the native module", () => {
  expect(sources).toEqual(
    expect.arrayContaining(["/index.ts", "/app/App.tsx", "/modules/system-services/index.ts"]),
  );
});

test("the bundle holds nothing from dev/, test/ or scripts/", () => {
  expect(sources.filter((source) => /^\/(dev|test|scripts)\//.test(source))).toEqual([]);
});

test("the sandbox page is exported as an asset", () => {
  expect(assets.filter(({ ext }) => ext === "html")).toHaveLength(1);
});
