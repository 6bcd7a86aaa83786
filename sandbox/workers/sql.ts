import initializeSqlite from "@sqlite.org/sqlite-wasm";

import { createSqlInterpreter } from "../interpreters/sql";
import type { WorkerAssets } from "../protocol";
import { provideWasmFiles } from "./provideWasmFiles";
import { serveInterpreter } from "./serveInterpreter";

/** These file systems would keep data between runs. */
const DISABLED_FILE_SYSTEMS = { kvvfs: true, opfs: true, "opfs-sahpool": true, "opfs-wl": true };

serveInterpreter(async ({ module }: WorkerAssets["sql"]) => {
  provideWasmFiles(module);
  Object.assign(globalThis, { sqlite3ApiConfig: { disable: { vfs: DISABLED_FILE_SYSTEMS } } });
  return createSqlInterpreter(await initializeSqlite());
});
