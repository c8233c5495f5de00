import { z } from "zod";

import { type LocalDate, localDateSchema } from "@/domain/dates/localDate";
import { MAX_NAME_LENGTH } from "@/domain/varieties/variety";

/** What the grower needs to find a record that stops a sync. Any value but `field` can be the invalid one. */
export interface InvalidRecord {
  field: string;
  id?: string;
  name?: string;
  varietyId?: string;
  trayLabel?: string;
  plantDate?: LocalDate;
}

const FIELD_PATH_PATTERN = /changes\.(\d+)\.record\.(\w{1,40})/;

const textSchema = z
  .string()
  .transform((text) => text.trim().slice(0, MAX_NAME_LENGTH) || undefined)
  .optional()
  .catch(undefined);

const bodySchema = z.object({ changes: z.array(z.unknown()) });

const changeSchema = z.object({
  record: z.object({
    id: textSchema,
    varietyId: textSchema,
    supplierName: textSchema,
    varietySnapshot: z.object({ name: textSchema }).optional().catch(undefined),
    trayLabel: textSchema,
    plantDate: localDateSchema.optional().catch(undefined),
  }),
});

/** Returns the record of `body` that `errorText` names with a path such as "changes.3.record.notes". */
export function findInvalidRecord(body: unknown, errorText: string): InvalidRecord | undefined {
  const [, index, field] = FIELD_PATH_PATTERN.exec(errorText) ?? [];
  const change = bodySchema.safeParse(body).data?.changes[Number(index)];
  const record = changeSchema.safeParse(change).data?.record;
  if (field === undefined || record === undefined) return undefined;
  const { supplierName, varietySnapshot, ...values } = record;
  return { ...values, field, name: supplierName ?? varietySnapshot?.name };
}
