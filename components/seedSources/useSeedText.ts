import { useTranslation } from "react-i18next";

import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import type { LotBalance } from "@/domain/seeds/lotBalances";
import type { Purchase, SeedSource } from "@/domain/seeds/seedSource";
import { joinDetails } from "@/i18n/joinDetails";
import { selectVarietiesById } from "@/store/varieties/varietySelectors";

interface SeedText {
  formatVarietyName: (varietyId: string | undefined) => string;
  formatLotName: (lotNumber: string) => string;
  formatLotBalance: (lot: LotBalance) => string;
  formatPurchase: (purchase: Purchase) => string;
  /** Undefined when the source has no price. */
  formatUnitPrice: (source: SeedSource) => string | undefined;
}

export function useSeedText(): SeedText {
  const { t } = useTranslation("seedSources");
  const { formatWeight, formatPrice, formatDateWithYear } = useFormatters();
  const varietiesById = useAppSelector(selectVarietiesById);
  return {
    formatVarietyName: (varietyId) =>
      varietyId === undefined ? t("anyVariety") : (varietiesById.get(varietyId)?.name ?? t("unknownVariety")),
    formatLotName: (lotNumber) => (lotNumber === "" ? t("lot.unnumbered") : t("lot.name", { lotNumber })),
    formatLotBalance: ({ remainingGrams, purchase }) =>
      remainingGrams === 0
        ? t("lot.usedUp", { total: formatWeight(purchase.grams) })
        : t("lot.remaining", {
            remaining: formatWeight(remainingGrams),
            total: formatWeight(purchase.grams),
          }),
    formatPurchase: ({ date, price }) =>
      joinDetails([
        t("purchase.bought", { date: formatDateWithYear(date) }),
        price === undefined ? undefined : formatPrice(price),
      ]),
    formatUnitPrice: ({ pricePerUnit, unit }) => {
      if (pricePerUnit === undefined) return undefined;
      const price = formatPrice(pricePerUnit);
      return unit ? t("price.perUnit", { price, unit }) : price;
    },
  };
}
