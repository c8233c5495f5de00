import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { pairReplySchema, type SyncReply } from "@/domain/sync/wireFormat";

export interface CompanionProcess {
  /** The page's origin. */
  url: string;
  /** The first pairing code that the process printed. */
  code: string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

export function createDataDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), "traylight-companion-"));
}

/** Runs the real companion on loopback. Rejects with its exit code and output if it exits at start-up. */
export function startCompanionProcess(dataDirectory: string, port = 0): Promise<CompanionProcess> {
  const options = ["--host", "127.0.0.1", "--port", String(port), "--data-directory", dataDirectory];
  // The tsx command would start a child of its own, which a signal to this process would not reach.
  const child = spawn(process.execPath, ["--import", "tsx", "desktop/main.ts", ...options]);
  const closed = once(child, "close");
  async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
    child.kill(signal);
    await closed;
  }

  return new Promise((resolve, reject) => {
    let output = "";
    function readOutput(chunk: Buffer): void {
      output += chunk.toString();
      const [, url, code] = /Page: +(\S+)\/\n.*?Pairing code: +(\d{6})/s.exec(output) ?? [];
      if (url !== undefined && code !== undefined) resolve({ url, code, stop });
    }
    child.stdout.on("data", readOutput);
    child.stderr.on("data", readOutput);
    closed.then(() => reject(new Error(`Exit code ${String(child.exitCode)}: ${output}`)), reject);
  });
}

async function postJson(url: string, body: unknown, headers?: Record<string, string>): Promise<unknown> {
  const response = await fetch(url, { method: "POST", body: JSON.stringify(body), headers });
  if (!response.ok) throw new Error(`POST ${url} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function requestCompanionToken({ url, code }: CompanionProcess): Promise<string> {
  return pairReplySchema.parse(await postJson(`${url}/pair`, { code })).token;
}

export async function requestCompanionSync(
  { url }: CompanionProcess,
  token: string,
  request: unknown,
): Promise<SyncReply> {
  return (await postJson(`${url}/sync`, request, { Authorization: `Bearer ${token}` })) as SyncReply;
}
