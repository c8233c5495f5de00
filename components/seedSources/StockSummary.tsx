import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { StatTile, StatTileRow } from "@/components/common/StatTile";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { PLAN_WEEK_COUNT } from "@/domain/sowingPlan/sowingPlan";
import { selectStockForecast } from "@/store/seeds/stockSelectors";

/** The stock of the source's variety. Renders nothing while the source has no purchases. */
export function StockSummary({ source }: { source: SeedSource }): ReactElement | null {
  const { t } = useTranslation("seedSources");
  const navigation = useAppNavigation();
  const { formatWeight, formatShortDate, formatDate } = useFormatters();
  const forecast = useAppSelector((state) => selectStockForecast(state, source.varietyId));
  if (source.purchases.length === 0) return null;
  if (forecast === undefined) {
    const openEditor = (): void => {
      navigation.navigate("SeedSourceEditor", { seedSourceId: source.id });
    };
    return (
      <Banner
        tone="light"
        message={t("detail.noVariety")}
        action={{ label: t("detail.chooseVariety"), onPress: openEditor }}
      />
    );
  }

  const { lots, remainingGrams, neededGrams, shortfallGrams, runOutDate } = forecast;
  const isLow = shortfallGrams > 0;
  return (
    <>
      <StatTileRow>
        <StatTile value={formatWeight(remainingGrams)} label={t("stock.inStock")} />
        <StatTile value={formatWeight(neededGrams)} label={t("stock.needed", { count: PLAN_WEEK_COUNT })} />
        {runOutDate !== undefined && (
          <StatTile
            value={formatShortDate(runOutDate)}
            label={t("stock.runOutLabel")}
            tone={isLow ? "danger" : undefined}
          />
        )}
      </StatTileRow>
      {lots.length > source.purchases.length && (
        <AppText variant="caption" color="textMuted">
          {t("stock.allSources")}
        </AppText>
      )}
      {isLow && runOutDate !== undefined && (
        <Banner
          tone="light"
          icon="cart-outline"
          message={t("stock.buy", {
            weight: formatWeight(shortfallGrams),
            date: formatDate(runOutDate),
            count: PLAN_WEEK_COUNT,
          })}
        />
      )}
      {runOutDate === undefined && neededGrams > 0 && (
        <Banner tone="accent" icon="check-circle-outline" message={t("stock.sufficient")} />
      )}
    </>
  );
}
