import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

const stopCallbacks: (() => Promise<unknown>)[] = [];

afterEach(() => Promise.all(stopCallbacks.splice(0).map((stopServer) => stopServer())));

/** Resolves to the base URL of a server that stops after the current test. */
export async function startLoopbackServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  stopCallbacks.push(() => {
    server.close().closeAllConnections();
    return once(server, "close");
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
