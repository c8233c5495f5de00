import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { useAppSelector } from "@/components/hooks/useStore";
import type { LocalDate } from "@/domain/dates/localDate";
import { getDailyTip } from "@/domain/plantings/overview";
import type { Planting } from "@/domain/plantings/planting";
import { selectVarietyById } from "@/store/varieties/varietySelectors";

export function VarietyAdvice({ planting, today }: { planting: Planting; today: LocalDate }): ReactElement {
  const { t } = useTranslation("plantings");
  const variety = useAppSelector((state) => selectVarietyById(state, planting.varietyId));
  if (variety === undefined) return <Banner tone="neutral" message={t("detail.unknownVariety")} />;

  const tip = getDailyTip(variety.tips, planting, today);
  return (
    <>
      {variety.safetyNote ? (
        <Banner tone="light" icon="alert-outline" title={t("detail.safety")} message={variety.safetyNote} />
      ) : null}
      {tip !== undefined && <Banner icon="lightbulb-on-outline" message={tip} />}
    </>
  );
}
