import type { AppContext } from "@/desktop/companion";
import { type FormPage, getSubmissionId, handleForm } from "@/desktop/page/formPage";
import { renderMissingPage } from "@/desktop/page/messagePages";
import { CHECKED_VALUE, type Field, VARIETY_CHOICES } from "@/desktop/page/parts/fields";
import { type PageResponse, redirectWithNotice } from "@/desktop/page/parts/layout";
import { renderDeleteButton } from "@/desktop/page/recordActions";
import { findSeedSource, listPlantings, saveChange, VARIETIES_BY_ID } from "@/desktop/storage/records";
import type { SeedSource } from "@/domain/seeds/seedSource";
import {
  createSeedSource,
  type SeedSourceFields,
  seedSourceFormSchema,
  type SeedSourceFormValues,
  toSeedSourceFormValues,
} from "@/domain/seeds/seedSourceForm";
import { i18n } from "@/i18n/i18n";

const t = i18n.getFixedT(null, "seedSources");

type FieldName = keyof SeedSourceFormValues;

function createVarietyField(context: AppContext, source: SeedSource | undefined): Field<FieldName> {
  const field = { name: "varietyId", label: t("editor.variety") } as const;
  const choices = [{ value: "", label: t("anyVariety") }, ...VARIETY_CHOICES];
  if (source?.varietyId === undefined) return { ...field, choices };

  const { id, varietyId } = source;
  if (!VARIETIES_BY_ID.has(varietyId))
    choices.push({ value: varietyId, label: i18n.t("desktop:customVariety") });
  const isLocked = listPlantings(context.var.companion.store).some(
    ({ seedLot }) => seedLot?.seedSourceId === id,
  );
  return isLocked
    ? {
        ...field,
        choices: choices.filter(({ value }) => value === varietyId),
        hint: t("editor.varietyLocked"),
      }
    : { ...field, choices };
}

function createForm(
  context: AppContext,
  source: SeedSource | undefined,
  buildRecord: (fields: SeedSourceFields) => SeedSource,
): Omit<FormPage<FieldName>, "title"> {
  const { isAffiliate, ...textValues } = toSeedSourceFormValues(source);
  return {
    section: "seedSources",
    backUrl: "/seed-sources",
    fields: [
      { name: "supplierName", label: t("editor.supplierName") },
      createVarietyField(context, source),
      { name: "url", label: t("editor.link") },
      { name: "pricePerUnit", label: t("editor.price"), type: "decimal", isHalfWidth: true },
      { name: "unit", label: t("editor.unit"), hint: t("editor.unitPlaceholder"), isHalfWidth: true },
      {
        name: "isAffiliate",
        label: t("editor.affiliate"),
        hint: t("editor.affiliateHint"),
        type: "checkbox",
      },
    ],
    initialValues: { ...textValues, isAffiliate: isAffiliate ? CHECKED_VALUE : "" },
    submitLabel: t("editor.save"),
    save: (values) => {
      const result = seedSourceFormSchema.safeParse({
        ...values,
        isAffiliate: values.isAffiliate === CHECKED_VALUE,
      });
      if (!result.success) return result.error;
      saveChange(context.var.companion, { kind: "seedSource", record: buildRecord(result.data) });
      return redirectWithNotice(context, "/seed-sources", "saved");
    },
  };
}

export function handleNewSeedSource(context: AppContext): PageResponse {
  const { store, getNow } = context.var.companion;
  const id = getSubmissionId(context);
  if (findSeedSource(store, id)) return redirectWithNotice(context, "/seed-sources", "saved");
  return handleForm(context, {
    ...createForm(context, undefined, (fields) => createSeedSource(id, fields, getNow())),
    title: t("editor.newTitle"),
  });
}

export function handleEditSeedSource(context: AppContext): PageResponse {
  const source = findSeedSource(context.var.companion.store, context.req.query("id") ?? "");
  if (source === undefined) return renderMissingPage(context);
  return handleForm(context, {
    ...createForm(context, source, (fields) => ({ ...source, ...fields, deleted: false })),
    title: t("editor.editTitle"),
    isEdit: true,
    isRecordDeleted: source.deleted,
    actions:
      !source.deleted &&
      renderDeleteButton(
        { kind: "seedSource", record: source },
        t("detail.deleteTitle", { name: source.supplierName }),
        t("detail.deleteMessage"),
      ),
  });
}
