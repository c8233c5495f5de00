import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/common/Banner";
import { Button, type ButtonProps } from "@/components/common/Button";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import type { LocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { getSowingDate, startPresoak } from "@/domain/plantings/presoak";
import { getStage } from "@/domain/plantings/status";
import { editPlantings } from "@/store/plantings/editPlantings";

export function PresoakButton({
  plantingId,
  variant,
}: { plantingId: string } & Pick<ButtonProps, "variant">): ReactElement {
  const { t } = useTranslation("plantings");
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  return (
    <Button
      variant={variant}
      icon={STAGE_APPEARANCE.presoak.icon}
      label={t("presoak.start")}
      onPress={() => {
        const receipt = dispatch(
          editPlantings([plantingId], (planting, { now }) => startPresoak(planting, now)),
        );
        showUndoToast(t("presoak.started"), receipt);
      }}
    />
  );
}

/** Shows the time to drain and the planting date while the seed soaks. */
export function PresoakBanner({
  planting,
  today,
}: {
  planting: Planting;
  today: LocalDate;
}): ReactElement | null {
  const { t } = useTranslation("plantings");
  const { formatDate, formatDateTime } = useFormatters();
  if (planting.presoakEndsAt === undefined || getStage(planting, today) !== "presoak") return null;
  return (
    <Banner
      {...STAGE_APPEARANCE.presoak}
      title={t("presoak.title", { drainTime: formatDateTime(planting.presoakEndsAt) })}
      message={
        getSowingDate(planting) > planting.plantDate
          ? t("presoak.overnightMessage")
          : t("presoak.message", { plantDate: formatDate(planting.plantDate) })
      }
    />
  );
}
