import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { renderUnicodeCompact } from "uqr";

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
// Local servers start here. They run in this process, which exits with Metro.
startMetro(values.port, values.clear);
