import { parseArgs } from "node:util";
import { z } from "zod";

import { PHONE_CONTEXT_OPTIONS, SMALL_PHONE_VIEWPORT } from "@/dev/browser/previewContext";
import { THEME_NAMES } from "@/domain/settings/settings";

const viewportSchema = z
  .string()
  .regex(/^\d+x\d+$/, "Expected WIDTHxHEIGHT, for example 360x640")
  .transform((text) => ({ width: Number(text.split("x")[0]), height: Number(text.split("x")[1]) }));

const optionsSchema = z
  .object({
    url: z.url().optional(),
    filter: z.string().default(""),
    theme: z
      .string()
      .default("light")
      .transform((text) => text.split(","))
      .pipe(z.array(z.enum(THEME_NAMES))),
    viewport: viewportSchema.optional(),
    "large-text": z.boolean().default(false),
    "full-height": z.boolean().default(false),
    audit: z.boolean().default(false),
  })
  .transform((values) => ({
    url: values.url,
    filter: new RegExp(values.filter),
    themes: values.theme,
    viewport:
      values.viewport ?? (values["large-text"] ? SMALL_PHONE_VIEWPORT : PHONE_CONTEXT_OPTIONS.viewport),
    usesLargeText: values["large-text"],
    isFullHeight: values["full-height"],
    shouldAudit: values.audit,
  }));

export type ScreenshotOptions = z.infer<typeof optionsSchema>;

export function parseScreenshotOptions(args: string[]): ScreenshotOptions {
  const { values } = parseArgs({
    args,
    options: {
      url: { type: "string" },
      filter: { type: "string" },
      theme: { type: "string" },
      viewport: { type: "string" },
      "large-text": { type: "boolean" },
      "full-height": { type: "boolean" },
      audit: { type: "boolean" },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
