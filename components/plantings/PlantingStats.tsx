import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatTile, StatTileRow } from "@/components/common/StatTile";
import { useFormatters } from "@/components/hooks/useFormatters";
import {
  countRemainingTrays,
  getYieldGrams,
  getYieldGramsPerTray,
  isFinished,
} from "@/domain/plantings/harvests";
import { getTotalSeedGrams, type Planting } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";

export function PlantingStats({ planting }: { planting: Planting }): ReactElement {
  const { t } = useTranslation(["plantings", "steps"]);
  const { formatWeight, formatShortDate } = useFormatters();
  const remainingCount = countRemainingTrays(planting);
  const isPartlyFinished = remainingCount > 0 && remainingCount < planting.trayCount;
  const yieldGrams = getYieldGrams(planting);
  const gramsPerTray = planting.trayCount > 1 ? getYieldGramsPerTray(planting) : undefined;
  return (
    <StatTileRow>
      <StatTile
        value={t("steps:trayCount", { count: isPartlyFinished ? remainingCount : planting.trayCount })}
        label={isPartlyFinished ? t("stats.remaining") : planting.trayLabel || t("stats.batch")}
      />
      {yieldGrams === undefined ? (
        <StatTile value={formatWeight(getTotalSeedGrams(planting))} label={t("stats.seed")} />
      ) : (
        <StatTile value={formatWeight(yieldGrams)} label={t("stats.yield")} tone="accent" />
      )}
      {gramsPerTray !== undefined && (
        <StatTile value={formatWeight(gramsPerTray)} label={t("stats.yieldPerTray")} />
      )}
      {gramsPerTray === undefined &&
        (isFinished(planting) ? (
          <StatTile value={formatShortDate(planting.plantDate)} label={t("stats.planted")} />
        ) : (
          <StatTile
            value={formatShortDate(getSchedule(planting).dates.harvestStart)}
            label={t("stats.firstCut")}
          />
        ))}
    </StatTileRow>
  );
}
