import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { renderUnicodeCompact } from "uqr";

import { STAND_IN_PAIRING_CODE } from "@/dev/sync/memoryDesktop";
import { STAND_IN_MODES, startStandInDesktop } from "@/dev/sync/standInDesktop";
import { formatDesktopAddress } from "@/domain/sync/desktopAddress";

/** Not the companion's port, so that both can run at once. */
const STAND_IN_PORT = 8766;

function printAddresses(port: string): void {
  const lanAddress = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
  if (lanAddress === undefined) {
    console.log("Phone:   unavailable, because this computer has no network address");
  } else {
    const phoneUrl = `exp://${lanAddress}:${port}`;
    console.log(`${renderUnicodeCompact(phoneUrl)}\n\nPhone:   ${phoneUrl} (Expo Go, on the same network)`);
  }
  console.log(`Browser: http://localhost:${port}\n`);
}

async function startSyncStandIn(): Promise<void> {
  const { address } = await startStandInDesktop(STAND_IN_PORT).catch((error: unknown) => {
    if (error instanceof Error && "code" in error && error.code === "EADDRINUSE")
      return startStandInDesktop();
    throw error;
  });
  const baseUrl = `http://${formatDesktopAddress(address)}`;
  console.log(
    `Sync:    ${baseUrl}, pairing code ${STAND_IN_PAIRING_CODE} (a stand-in desktop, for the browser)`,
  );
  console.log(`         curl -X PUT ${baseUrl}/mode/MODE, with one of ${STAND_IN_MODES.join(", ")}\n`);
}

function startMetro(port: string, shouldClearCache: boolean): void {
  const expoCliPath = createRequire(__filename).resolve("expo/bin/cli");
  const args = [expoCliPath, "start", "dev", "--port", port, ...(shouldClearCache ? ["--clear"] : [])];
  const metro = spawn(process.execPath, args, {
    stdio: "inherit",
    // Headless mode skips the React Native DevTools download, and also Expo's own QR code.
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => metro.kill(signal));
  metro.on("exit", (exitCode) => process.exit(exitCode ?? 0));
}

const { values } = parseArgs({
  options: { port: { type: "string", default: "8081" }, clear: { type: "boolean", default: false } },
});

printAddresses(values.port);
// The stand-in runs in this process, which exits with Metro.
void startSyncStandIn().then(() => startMetro(values.port, values.clear));
