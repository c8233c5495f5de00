import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";

import {
  createMemoryDesktop,
  type DesktopResponse,
  type MemoryDesktop,
  UNAUTHORIZED_RESPONSE,
} from "@/dev/sync/memoryDesktop";
import type { DesktopAddress } from "@/domain/sync/syncState";

/** "hang" never replies, "refuse" resets the connection, and "reject" replies with status 401. */
export const STAND_IN_MODES = ["normal", "hang", "refuse", "reject"] as const;

const HOST = "127.0.0.1";

/** The preview runs on another origin. A phone needs no CORS. */
const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Headers": "Authorization, Content-Type",
};

export interface StandInDesktop extends MemoryDesktop {
  address: DesktopAddress;
  /** Also settable with `PUT /mode/MODE`. */
  mode: (typeof STAND_IN_MODES)[number];
  stop: () => Promise<void>;
}

function sendResponse(response: ServerResponse, { status, body }: DesktopResponse): void {
  response
    .writeHead(status, { ...CORS_HEADERS, "Content-Type": "application/json" })
    .end(JSON.stringify(body));
}

async function serveRequest(
  desktop: StandInDesktop,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { method, url: path = "", headers } = request;
  const body = await readText(request);
  const requestedMode = STAND_IN_MODES.find((mode) => method === "PUT" && path === `/mode/${mode}`);
  if (requestedMode !== undefined) {
    desktop.mode = requestedMode;
    sendResponse(response, { status: 200, body: { mode: requestedMode } });
  } else if (method === "OPTIONS") {
    response.writeHead(204, CORS_HEADERS).end();
  } else if (desktop.mode === "refuse") {
    request.socket.resetAndDestroy();
  } else if (desktop.mode === "reject") {
    sendResponse(response, UNAUTHORIZED_RESPONSE);
  } else if (desktop.mode === "normal") {
    sendResponse(response, desktop.handleRequest({ path, authorization: headers.authorization, body }));
  }
}

/** Serves a `MemoryDesktop` on loopback. Port 0 selects a free port. */
export async function startStandInDesktop(port = 0): Promise<StandInDesktop> {
  const server = createServer().listen(port, HOST);
  await once(server, "listening");
  const desktop: StandInDesktop = {
    ...createMemoryDesktop(),
    address: { host: HOST, port: (server.address() as AddressInfo).port },
    mode: "normal",
    stop: async () => {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
  server.on("request", (request, response) => {
    // Reading the body rejects when the client aborts.
    serveRequest(desktop, request, response).catch(() => response.destroy());
  });
  return desktop;
}
