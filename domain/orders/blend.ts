import { z } from "zod";

import { dateTimeSchema, idSchema } from "@/domain/records/record";
import { nameSchema } from "@/domain/varieties/variety";

export const blendSchema = z.object({
  id: idSchema,
  name: nameSchema,
  parts: z.array(z.object({ varietyId: idSchema, percent: z.number().positive().max(100) })).min(1),
  updatedAt: dateTimeSchema,
  deleted: z.boolean(),
});

export type Blend = z.infer<typeof blendSchema>;
