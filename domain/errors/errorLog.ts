import { z } from "zod";

import { dateTimeSchema, idSchema } from "@/domain/records/record";

export const MAX_ERROR_LOG_ENTRY_COUNT = 500;

export const errorLogEntrySchema = z.object({
  id: idSchema,
  at: dateTimeSchema,
  level: z.enum(["warn", "error"]),
  message: z.string(),
  context: z.string(),
  /** The top frames, one on each line. */
  stack: z.string().optional(),
});

export type ErrorLogEntry = z.infer<typeof errorLogEntrySchema>;

function formatEntry({ at, level, context, message, stack }: ErrorLogEntry): string {
  const details = stack ? `${message}\n${stack}` : message;
  return `${at} ${level.toUpperCase()} ${context}\n${details.replace(/^/gm, "  ")}`;
}

/** Returns the exported text, newest entry first. */
export function formatErrorLog(entries: readonly ErrorLogEntry[], appVersion: string, now: Date): string {
  const header = [
    `Traylight ${appVersion} error log`,
    `Exported: ${now.toISOString()}`,
    `UTC offset in minutes: ${-now.getTimezoneOffset()}`,
    `Entries: ${entries.length}`,
  ].join("\n");
  return `${[header, ...entries.map(formatEntry).reverse()].join("\n\n")}\n`;
}
