import { type Html, renderTag } from "@/desktop/page/parts/elements";
import { OVERDUE_APPEARANCE, STAGE_APPEARANCE } from "@/desktop/page/parts/icons";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { getStage, isOverdue } from "@/domain/plantings/status";
import { i18n } from "@/i18n/i18n";

export function describeTrays({ trayCount, trayLabel }: Planting): string {
  return [i18n.t("steps:trayCount", { count: trayCount }), trayLabel].filter(Boolean).join(" · ");
}

export function renderStageTag(planting: Planting, today: LocalDate): Html {
  if (isOverdue(planting, today)) return renderTag(OVERDUE_APPEARANCE, i18n.t("steps:overdue"));
  const stage = getStage(planting, today);
  return renderTag(STAGE_APPEARANCE[stage], i18n.t(`steps:stage.${stage}`));
}
