import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag } from "@/components/common/Tag";
import { ACTION_APPEARANCE, OVERDUE_APPEARANCE, STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { getStage, isOverdue } from "@/domain/plantings/status";

export function StageTag({ planting, today }: { planting: Planting; today: LocalDate }): ReactElement {
  const { t } = useTranslation("steps");
  const stage = getStage(planting, today);
  if (isOverdue(planting, today)) return <Tag label={t("overdue")} {...OVERDUE_APPEARANCE} />;
  if (stage === "planned" && planting.plantDate === today) {
    return <Tag label={t("readyToPlant")} {...ACTION_APPEARANCE.plantAndStack} />;
  }
  return <Tag label={t(`stage.${stage}`)} {...STAGE_APPEARANCE[stage]} />;
}
