import { z } from "zod";

import { parseDesktopAddress } from "@/domain/sync/desktopAddress";
import type { DesktopAddress } from "@/domain/sync/syncState";

export interface PairingInput {
  address: DesktopAddress;
  code: string;
}

/** Returns the six digits without the spaces or hyphens that group them, or undefined for any other text. */
export function parsePairingCode(text: string): string | undefined {
  const code = text.replace(/[\s-]/g, "");
  return /^\d{6}$/.test(code) ? code : undefined;
}

export const pairingFormSchema = z
  .object({ host: z.string(), port: z.string(), code: z.string() })
  .transform((values, context) => {
    const result = parseDesktopAddress(values.host, values.port);
    const code = parsePairingCode(values.code);
    if ("error" in result) {
      const field = result.error === "portInvalid" ? "port" : "host";
      context.addIssue({ code: "custom", path: [field], message: `sync:error.${result.error}` });
    }
    if (code === undefined) {
      context.addIssue({ code: "custom", path: ["code"], message: "sync:error.codeInvalid" });
    }
    return "address" in result && code !== undefined ? { address: result.address, code } : undefined;
  })
  .nonoptional();
