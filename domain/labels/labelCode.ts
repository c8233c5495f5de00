import { idSchema } from "@/domain/records/record";

/** Printed labels outlive app versions: never change this. It is not a URL, so no camera app tries to open it. */
const CODE_PREFIX = "Traylight planting ";

export function buildLabelCode(plantingId: string): string {
  return CODE_PREFIX + plantingId;
}

/** Returns the planting id, or undefined when `text` is not the code of a tray label. */
export function parseLabelCode(text: string): string | undefined {
  return text.startsWith(CODE_PREFIX) ? idSchema.safeParse(text.slice(CODE_PREFIX.length)).data : undefined;
}
