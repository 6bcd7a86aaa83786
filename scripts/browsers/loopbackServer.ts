import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export interface LoopbackServer {
  port: number;
  url: string;
  getConnectionCount(): number;
  close(): Promise<void>;
}

/** Starts an HTTP server on a free port of 127.0.0.1. */
export async function startLoopbackServer(listener?: RequestListener): Promise<LoopbackServer> {
  let connectionCount = 0;
  const server = createServer(listener).on("connection", () => connectionCount++);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    getConnectionCount: () => connectionCount,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
