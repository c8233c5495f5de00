import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** Chromium contacts Google's services at start-up unless these flags are set. */
const LAUNCH_FLAGS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];

/** Returns `CHROMIUM_PATH` if it is set, or else the first Chromium executable on `PATH`. */
function findChromiumPath(environment: Record<string, string | undefined> = process.env): string {
  const configuredPath = environment.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) throw new Error(`CHROMIUM_PATH does not exist: ${configuredPath}`);
    return configuredPath;
  }
  const executablePath = (environment.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

/** Returns the options for Playwright's `chromium.launch`. */
export function createLaunchOptions(): { executablePath: string; args: string[] } {
  return { executablePath: findChromiumPath(), args: LAUNCH_FLAGS };
}
