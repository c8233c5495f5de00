import { type Html, renderTag } from "@/desktop/page/parts/elements";
import { OVERDUE_APPEARANCE, STAGE_APPEARANCE } from "@/desktop/page/parts/icons";
import type { LocalDate } from "@/domain/dates/localDate";
import { getOutcomeKind, isLoss, type Outcome } from "@/domain/plantings/outcomes";
import type { Planting } from "@/domain/plantings/planting";
import { getStage, isOverdue } from "@/domain/plantings/status";
import type { Formatters } from "@/i18n/formatters";
import { i18n } from "@/i18n/i18n";

export function describeOutcome(outcome: Outcome, formatters: Formatters): { title: string; detail: string } {
  const name = i18n.t(`plantings:outcome.${getOutcomeKind(outcome)}.name`);
  let result: string = i18n.t("plantings:outcome.unweighed");
  if (isLoss(outcome)) result = i18n.t(`steps:lossReason.${outcome.reason}`);
  else if (outcome.grams !== undefined) result = formatters.formatWeight(outcome.grams);
  return {
    title: `${name}, ${i18n.t("steps:trayCount", { count: outcome.trayCount })}`,
    detail: `${formatters.formatDate(outcome.date)} · ${result}`,
  };
}

export function renderStageTag(planting: Planting, today: LocalDate): Html {
  if (isOverdue(planting, today)) return renderTag(OVERDUE_APPEARANCE, i18n.t("steps:overdue"));
  const stage = getStage(planting, today);
  return renderTag(STAGE_APPEARANCE[stage], i18n.t(`steps:stage.${stage}`));
}
