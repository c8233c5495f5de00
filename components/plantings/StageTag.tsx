import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/common/Tag";
import { OVERDUE_APPEARANCE, STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { getStage, isOverdue } from "@/domain/plantings/status";

export function StageTag({ planting, today }: { planting: Planting; today: LocalDate }): ReactElement {
  const { t } = useTranslation("steps");
  const stage = getStage(planting, today);
  return isOverdue(planting, today) ? (
    <Tag label={t("overdue")} {...OVERDUE_APPEARANCE} />
  ) : (
    <Tag label={t(`stage.${stage}`)} {...STAGE_APPEARANCE[stage]} />
  );
}
