import { mkdirSync } from "node:fs";
import path from "node:path";

import { lock } from "proper-lockfile";

import { getErrorMessage, StartupError } from "@/desktop/startupError";
import { syncDirectory } from "@/desktop/storage/dataFiles";

const STALE_TIMEOUT_MS = 3000;
/** The retries outlast the lock of a killed process, whose timestamp can be up to 1 s in the future. */
const RETRY_OPTIONS = { retries: 18, factor: 1, minTimeout: 250 };

/** Creates `directory` and locks it until the process exits. A process that loses its lock exits. */
export async function lockDataDirectory(directory: string): Promise<void> {
  try {
    if (mkdirSync(directory, { recursive: true, mode: 0o700 })) syncDirectory(path.dirname(directory));
    await lock(directory, {
      lockfilePath: path.join(directory, "companion.lock"),
      stale: STALE_TIMEOUT_MS,
      retries: RETRY_OPTIONS,
    });
  } catch (error) {
    throw new StartupError(
      (error as NodeJS.ErrnoException).code === "ELOCKED"
        ? `Another companion is using ${directory}. Stop it, or pass another --data-directory.`
        : `Cannot use --data-directory ${directory}: ${getErrorMessage(error)}`,
    );
  }
}
