import { expect, test } from "@playwright/test";

import { exportProductionBundle, MAX_BUNDLE_BYTES } from "@/scripts/benchmark/productionBundle";

let fileExtension, byteCount, assets, sources;

test.beforeAll(() => {
  ({ fileExtension, byteCount, assets, sources } = exportProductionBundle());
});

test("the bundle is Hermes bytecode of at most 4 MB", () => {
  expect(fileExtension).toBe(".hbc");
  expect(byteCount).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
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
