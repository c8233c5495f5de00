import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { selectStockForecast } from "@/store/seeds/stockSelectors";

/** Warns when the variety's recorded stock is empty or runs out. Otherwise renders nothing. */
export function StockTag({ varietyId }: { varietyId: string | undefined }): ReactElement | null {
  const { t } = useTranslation("seedSources");
  const { formatShortDate } = useFormatters();
  const forecast = useAppSelector((state) => selectStockForecast(state, varietyId));
  if (forecast === undefined || forecast.lots.length === 0) return null;

  const { remainingGrams, runOutDate, shortfallGrams } = forecast;
  const runOutLabel = runOutDate && t("stock.runsOut", { date: formatShortDate(runOutDate) });
  const label = remainingGrams === 0 ? t("stock.empty") : runOutLabel;
  if (label === undefined) return null;
  return (
    <View className="pt-1">
      <Tag label={label} tone={shortfallGrams > 0 ? "danger" : "neutral"} icon="alert-circle-outline" />
    </View>
  );
}
