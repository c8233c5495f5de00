import type { AppContext } from "@/desktop/companion";
import { getFormUnit, getSubmissionId, handleForm } from "@/desktop/page/formPage";
import { renderMissingPage } from "@/desktop/page/messagePages";
import { buildUrl, findRequestedPlanting, getViewContext } from "@/desktop/page/pageContext";
import type { Field } from "@/desktop/page/parts/fields";
import { type PageResponse, redirectWithNotice } from "@/desktop/page/parts/layout";
import { findPlanting, saveChange } from "@/desktop/storage/records";
import type { LocalDate } from "@/domain/dates/localDate";
import type { WeightUnit } from "@/domain/numbers/weight";
import { countCutTrays, isFinished, removeHarvestOrLoss } from "@/domain/plantings/harvests";
import {
  createOutcomeFormSchema,
  getOutcomeFormValues,
  type OutcomeFormValues,
} from "@/domain/plantings/outcomeForm";
import {
  canRecordHarvest,
  canRemoveOutcome,
  createHarvestDraft,
  createLossDraft,
  getOutcomeLimits,
  listOutcomes,
  type OutcomeKind,
  putOutcome,
} from "@/domain/plantings/outcomes";
import { LOSS_REASONS, type Planting } from "@/domain/plantings/planting";
import { i18n } from "@/i18n/i18n";
import { describeTrays } from "@/i18n/trayText";

const t = i18n.getFixedT(null, "plantings");

export function listRecordableKinds(planting: Planting, today: LocalDate): OutcomeKind[] {
  const kinds: OutcomeKind[] = [];
  if (canRecordHarvest(planting, today)) kinds.push("harvest");
  if (countCutTrays(planting) > 0) kinds.push("secondCut");
  if (!isFinished(planting)) kinds.push("loss");
  return kinds;
}

function listFields(
  kind: OutcomeKind,
  maximumTrayCount: number,
  unit: WeightUnit,
): Field<keyof OutcomeFormValues>[] {
  const reasons = LOSS_REASONS.map((value) => ({ value, label: i18n.t(`steps:lossReason.${value}`) }));
  return [
    { name: "date", label: t("outcome.date"), type: "date", isHalfWidth: true },
    {
      name: "trayCount",
      label: t(`outcome.${kind}.trayCount`),
      hint: t("outcome.trayCountHint", { max: maximumTrayCount }),
      type: "integer",
      isHalfWidth: true,
    },
    kind === "loss"
      ? { name: "reason", label: t("outcome.reason"), choices: reasons }
      : {
          name: "weight",
          label: `${t("outcome.weight")} (${unit})`,
          hint: t("outcome.totalWeightHint"),
          type: "decimal",
        },
  ];
}

/** The outcome is added to the current version of the planting, and validated against its limits. */
export function handleNewOutcome(context: AppContext): PageResponse {
  const planting = findPlanting(context.var.companion.store, context.req.query("id") ?? "");
  if (planting === undefined) return renderMissingPage(context);
  const { id } = planting;
  const { today } = getViewContext(context);
  const entry = { id: getSubmissionId(context), date: today };
  const isAlreadySaved = listOutcomes(planting).some((outcome) => outcome.id === entry.id);
  const kind = listRecordableKinds(planting, today).find((name) => name === context.req.query("kind"));
  if (isAlreadySaved) return redirectWithNotice(context, "/planting", "saved", { id });
  if (kind === undefined)
    return redirectWithNotice(context, "/planting", isFinished(planting) ? "outdated" : "notPlanted", { id });

  const unit = getFormUnit(context);
  const draft =
    kind === "loss"
      ? createLossDraft(planting, entry)
      : createHarvestDraft(planting, { ...entry, isSecondCut: kind === "secondCut" });
  const limits = getOutcomeLimits(planting, draft, today);
  return handleForm(context, {
    section: "plantings",
    title: t(`outcome.${kind}.title`),
    subtitle: `${planting.varietySnapshot.name} · ${describeTrays(planting)}`,
    backUrl: buildUrl("/planting", { id }),
    fields: listFields(kind, limits.maximumTrayCount, unit),
    initialValues: { ...getOutcomeFormValues(draft, unit), trayCount: String(draft.trayCount) },
    isRecordDeleted: planting.deleted,
    messageValues: { min: limits.minimumTrayCount, max: limits.maximumTrayCount },
    submitLabel: t(`outcome.${kind}.save`),
    save: (values) => {
      const result = createOutcomeFormSchema(draft, limits, unit).safeParse({
        ...values,
        trayCount: Number(values.trayCount),
      });
      if (!result.success) return result.error;
      const record = { ...putOutcome(planting, result.data), deleted: false };
      saveChange(context.var.companion, { kind: "planting", record });
      return redirectWithNotice(context, "/planting", "saved", { id });
    },
  });
}

export function removeOutcome(context: AppContext): PageResponse {
  const planting = findRequestedPlanting(context);
  if (planting === undefined) return renderMissingPage(context);
  const { version, outcomeId = "" } = context.req.query();
  const isAllowed = version === planting.updatedAt && canRemoveOutcome(planting, outcomeId);
  if (isAllowed)
    saveChange(context.var.companion, { kind: "planting", record: removeHarvestOrLoss(planting, outcomeId) });
  return redirectWithNotice(context, "/planting", isAllowed ? "saved" : "outdated", { id: planting.id });
}
