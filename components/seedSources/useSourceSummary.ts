import { useTranslation } from "react-i18next";

import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useSeedText } from "@/components/seedSources/useSeedText";
import { sumRemainingGrams } from "@/domain/seeds/lotBalances";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { selectSourceLots } from "@/store/seeds/seedLotSelectors";

/** Each text is undefined when the source has no such figure. */
export function useSourceSummary(source: SeedSource): { balanceText?: string; priceText?: string } {
  const { t } = useTranslation("seedSources");
  const { formatWeight } = useFormatters();
  const { formatUnitPrice } = useSeedText();
  const remainingGrams = useAppSelector((state) => sumRemainingGrams(selectSourceLots(state, source)));
  return {
    balanceText:
      source.purchases.length > 0 ? t("stock.left", { weight: formatWeight(remainingGrams) }) : undefined,
    priceText: formatUnitPrice(source),
  };
}
