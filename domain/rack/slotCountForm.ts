import { z } from "zod";

import { numberInputSchema } from "@/domain/numbers/numberInput";
import { MAX_RACK_SLOT_COUNT } from "@/domain/settings/settings";

/** A blank field turns the capacity warnings off. */
export const slotCountFormSchema = z.object({
  slotCount: numberInputSchema.pipe(
    z.int({ error: "rack:slots.range" }).min(1).max(MAX_RACK_SLOT_COUNT).optional(),
  ),
});
