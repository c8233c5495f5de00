import { isIP } from "node:net";
import path from "node:path";
import { parseArgs } from "node:util";

import { getErrorMessage, StartupError } from "@/desktop/startupError";
import { DEFAULT_DESKTOP_PORT, MAX_PORT } from "@/domain/sync/desktopAddress";

const OPTIONS = {
  port: { type: "string", default: String(DEFAULT_DESKTOP_PORT) },
  "data-directory": { type: "string", default: "traylight-data" },
  host: { type: "string", default: "0.0.0.0" },
} as const;

export const USAGE = `Usage: npm run desktop -- [--port N] [--data-directory DIR] [--host ADDRESS]

  --port            0 selects a free port (default: ${OPTIONS.port.default})
  --data-directory  created if it is missing (default: ./${OPTIONS["data-directory"].default})
  --host            the IP address to listen on (default: ${OPTIONS.host.default}, every IPv4 interface)`;

export interface CompanionOptions {
  port: number;
  dataDirectory: string;
  host: string;
}

function createUsageError(message: string): StartupError {
  return new StartupError(`${message}\n\n${USAGE}`);
}

function readArguments(args: string[]): Record<keyof typeof OPTIONS, string> {
  try {
    return parseArgs({ args, options: OPTIONS }).values;
  } catch (error) {
    throw createUsageError(getErrorMessage(error));
  }
}

export function parseOptions(args: string[]): CompanionOptions {
  const { port, host, "data-directory": dataDirectory } = readArguments(args);
  if (!/^\d+$/.test(port) || Number(port) > MAX_PORT) {
    throw createUsageError(`--port must be an integer from 0 to ${MAX_PORT}, received "${port}"`);
  }
  if (isIP(host) === 0) throw createUsageError(`--host must be an IP address, received "${host}"`);
  if (dataDirectory.trim() === "") throw createUsageError("--data-directory must not be empty");
  return { port: Number(port), host, dataDirectory: path.resolve(dataDirectory) };
}
