import { execFileSync } from "node:child_process";

/**
 * Runs the script at `scriptPath` with TZ set to `timeZone`, and returns the JSON that it prints. It needs
 * a process of its own, because Jest gives tests a copy of `process.env`.
 */
export function runInTimeZone(timeZone: string, scriptPath: string) {
  const output = execFileSync(process.execPath, ["--import", "tsx", scriptPath], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output.toString());
}
