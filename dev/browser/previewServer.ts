import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { once } from "node:events";
import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import path from "node:path";

const EXPORT_DIRECTORY = path.resolve(__dirname, "../dist");

export interface PreviewServer {
  url: string;
  close: () => void;
}

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (!existsSync(path.join(EXPORT_DIRECTORY, "index.html"))) {
    throw new Error(`${EXPORT_DIRECTORY} has no index.html. Run "npm run build:preview" first.`);
  }
  const app = new Hono().use(serveStatic({ root: EXPORT_DIRECTORY }));
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
