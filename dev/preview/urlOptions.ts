import { z } from "zod";

import type { PreviewOptions } from "@/dev/preview/previewApi";
import { SCENARIO_NAMES } from "@/dev/scenarios/writeScenario";
import { settingsSchema } from "@/domain/settings/settings";

const { theme, font, textScale } = settingsSchema.shape;

const querySchema = z
  .object({
    scenario: z.enum(SCENARIO_NAMES),
    theme,
    font,
    textScale: z.coerce.number().pipe(textScale),
    now: z.iso.datetime({ local: true }),
  })
  .partial();

/** Throws an error that names each invalid parameter of the page's URL. */
export function readUrlOptions(): PreviewOptions {
  const result = querySchema.safeParse(Object.fromEntries(new URLSearchParams(location.search)));
  if (!result.success) throw new Error(`Invalid URL parameters:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function isMenuHiddenByUrl(): boolean {
  return new URLSearchParams(location.search).get("menu") === "hidden";
}

/** Removes the parameters whose values are now in storage, so that a reload keeps later edits. */
export function removeStoredOptionsFromUrl(): void {
  const url = new URL(location.href);
  for (const name of ["scenario", "theme", "font", "textScale"]) url.searchParams.delete(name);
  history.replaceState(history.state, "", url);
}
