import { z } from "zod";

import { dateTimeSchema, idSchema } from "@/domain/records/record";

export const MAX_ERROR_LOG_ENTRY_COUNT = 500;

export const errorLogEntrySchema = z.object({
  id: idSchema,
  at: dateTimeSchema,
  level: z.enum(["warn", "error"]),
  message: z.string(),
  context: z.string(),
});

export type ErrorLogEntry = z.infer<typeof errorLogEntrySchema>;
