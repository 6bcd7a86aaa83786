import { createReadStream, existsSync } from "node:fs";
import path from "node:path";

import { startLoopbackServer, type LoopbackServer } from "./loopbackServer";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../../dev/dist");
const CONTENT_TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
};

/** Serves the output of `npm run build:preview`. */
export function serveExport(): Promise<LoopbackServer> {
  return startLoopbackServer(({ url = "/" }, response) => {
    const { pathname } = new URL(url, "http://127.0.0.1");
    const filePath = path.join(EXPORT_DIRECTORY, pathname === "/" ? "index.html" : pathname);
    if (!existsSync(filePath)) return response.writeHead(404).end();
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
    response.writeHead(200, { "Content-Type": contentType, "Cache-Control": "max-age=3600" });
    createReadStream(filePath).pipe(response);
  });
}
