import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { PROJECT_ROOT, SANDBOX_PAGE_PATH } from "./sandbox/paths";
import { renderPage } from "./sandbox/renderPage";

const INPUT_DIRECTORIES = [
  "sandbox/interpreters",
  "sandbox/page",
  "sandbox/workers",
  "scripts/sandbox",
];
const INPUT_FILES = [
  "package-lock.json",
  "sandbox/packedSnapshot.ts",
  "sandbox/protocol.ts",
  "types/runResult.ts",
];

function hashInputs(): string {
  const directoryFiles = INPUT_DIRECTORIES.flatMap((directory) =>
    fs.readdirSync(path.join(PROJECT_ROOT, directory)).map((name) => path.join(directory, name)),
  );
  const hash = createHash("sha256");
  for (const file of [...INPUT_FILES, ...directoryFiles].sort()) {
    hash.update(file).update(fs.readFileSync(path.join(PROJECT_ROOT, file)));
  }
  return hash.digest("hex");
}

async function buildSandbox(): Promise<void> {
  const stamp = `\n<!-- inputs: ${hashInputs()} -->\n`;
  if (fs.existsSync(SANDBOX_PAGE_PATH) && fs.readFileSync(SANDBOX_PAGE_PATH).includes(stamp))
    return;

  const page = (await renderPage()) + stamp;
  // The rename is atomic, so a concurrent command never reads a partial page.
  const temporaryPath = `${SANDBOX_PAGE_PATH}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(SANDBOX_PAGE_PATH), { recursive: true });
  fs.writeFileSync(temporaryPath, page);
  fs.renameSync(temporaryPath, SANDBOX_PAGE_PATH);
  const relativePath = path.relative(PROJECT_ROOT, SANDBOX_PAGE_PATH);
  console.log(`Built ${relativePath} (${(page.length / 1e6).toFixed(1)} MB)`);
}

buildSandbox().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
