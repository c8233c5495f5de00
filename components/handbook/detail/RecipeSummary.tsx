import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { ListRow } from "@/components/common/ListRow";
import { Sheet } from "@/components/common/Sheet";
import { StatTile, StatTileRow } from "@/components/common/StatTile";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { StageBar } from "@/components/steps/StageBar";
import { TraySizeField } from "@/components/varieties/TraySizeField";
import { useTraySizeName } from "@/components/varieties/useTraySizeName";
import { formatHarvestDayRange } from "@/domain/varieties/stageDurations";
import type { FigureField, VarietyFigure } from "@/domain/varieties/varietyFigures";
import type { Recipe } from "@/domain/varieties/varietyPreference";

interface RecipeSummaryProps {
  recipe: Recipe;
  figures: readonly VarietyFigure[];
}

/** The days and the seed amount that the next planting starts from. */
export function RecipeSummary({ recipe, figures }: RecipeSummaryProps): ReactElement {
  const { t } = useTranslation(["handbook", "steps"]);
  const { formatWeight } = useFormatters();
  const traySizeName = useTraySizeName();
  const [isTraySheetOpen, setIsTraySheetOpen] = useState(false);
  const { timings, seedGramsPerTray } = recipe;
  const seedWeight = formatWeight(seedGramsPerTray);

  function markEstimate(value: string, ...fields: FigureField[]): string {
    const isEstimated = figures.some(({ field, origin }) => origin === "estimated" && fields.includes(field));
    return isEstimated ? t("figures.estimatedValue", { value }) : value;
  }

  return (
    <>
      <StatTileRow>
        <StatTile
          label={t("field.germinationDays")}
          value={markEstimate(t("steps:dayCount", { count: timings.germinationDays }), "germinationDays")}
        />
        <StatTile
          label={t("detail.harvest")}
          value={markEstimate(
            t("steps:dayRange", { range: formatHarvestDayRange(timings) }),
            "harvestMinDays",
            "harvestMaxDays",
          )}
        />
        <StatTile label={t("detail.seedPerTray")} value={markEstimate(seedWeight, "seedingRateGPer1020")} />
      </StatTileRow>
      <Card padding="rows">
        <View className="gap-3 py-3">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText weight="semibold" isHeading>
              {t("detail.stages")}
            </AppText>
            {figures.some(({ origin }) => origin === "adjusted") && (
              <Tag label={t("detail.adjusted")} tone="accent" icon="tune-variant" />
            )}
          </View>
          <StageBar timings={timings} />
        </View>
        <Divider />
        <ListRow
          title={t("detail.yourTray")}
          value={traySizeName}
          onPress={() => {
            setIsTraySheetOpen(true);
          }}
        />
      </Card>
      <Sheet
        isOpen={isTraySheetOpen}
        title={t("detail.seedPerTray")}
        onClose={() => {
          setIsTraySheetOpen(false);
        }}
      >
        <TraySizeField />
        <StatTileRow>
          <StatTile label={t("detail.seedForTray", { size: traySizeName })} value={seedWeight} />
        </StatTileRow>
      </Sheet>
    </>
  );
}
