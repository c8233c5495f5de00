import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";

import { getRequestListener } from "@hono/node-server";

import { getPageHost, listListeningHosts, listPairingHosts } from "@/desktop/addresses";
import { createApp } from "@/desktop/app";
import type { Companion } from "@/desktop/companion";
import { type CompanionOptions, parseOptions, USAGE } from "@/desktop/options";
import { createPairing, type PairingCode } from "@/desktop/pairing";
import { getErrorMessage, StartupError } from "@/desktop/startupError";
import { openDataStore } from "@/desktop/storage/dataStore";
import { lockDataDirectory } from "@/desktop/storage/lockDataDirectory";
import { formatDesktopAddress } from "@/domain/sync/desktopAddress";

/** Returns the bound port. */
async function startServer(app: ReturnType<typeof createApp>, host: string, port: number): Promise<number> {
  const handleRequest = getRequestListener((request, { incoming }) =>
    app.fetch(request, { peerAddress: incoming.socket.remoteAddress ?? "" }),
  );
  const server = createServer((request, response) => void handleRequest(request, response));
  try {
    await once(server.listen(port, host), "listening");
  } catch (error) {
    throw new StartupError(
      (error as NodeJS.ErrnoException).code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop the program that uses it, or pass another --port.`
        : `Cannot listen on --host ${host} and --port ${port}: ${getErrorMessage(error)}`,
    );
  }
  return (server.address() as AddressInfo).port;
}

function printCode({ digits, expiresAt }: PairingCode): void {
  const time = expiresAt.toLocaleTimeString(undefined, { timeStyle: "short" });
  console.log(`Pairing code:   ${digits} (works once, until ${time})`);
}

async function startCompanion({ host, port: requestedPort, dataDirectory }: CompanionOptions): Promise<void> {
  await lockDataDirectory(dataDirectory);
  let port = requestedPort;
  const getNow = (): Date => new Date();
  const companion: Companion = {
    store: openDataStore(dataDirectory, console.error),
    pairing: createPairing(getNow, printCode),
    getNow,
    listPairingAddresses: () =>
      listPairingHosts(host, networkInterfaces()).map((pairingHost) => ({ host: pairingHost, port })),
    logError: console.error,
  };
  const app = createApp(companion);
  for (const listeningHost of listListeningHosts(host)) port = await startServer(app, listeningHost, port);

  const addresses = companion.listPairingAddresses().map(formatDesktopAddress);
  console.log(`Traylight companion. Press Ctrl+C to stop it.
Page:           http://${formatDesktopAddress({ host: getPageHost(host), port })}/
Data directory: ${dataDirectory}
Phone address:  ${addresses.join(" or ") || "none: this computer has no local network address"}`);
  companion.pairing.renewCode();
}

async function runCommand(args: string[]): Promise<void> {
  if (args.includes("--help")) console.log(USAGE);
  else await startCompanion(parseOptions(args));
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
