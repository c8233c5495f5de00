import { useTranslation } from "react-i18next";

import { useFormatters } from "@/components/hooks/useFormatters";
import type { LotBalance } from "@/domain/seeds/lotBalances";
import type { Purchase, SeedSource } from "@/domain/seeds/seedSource";

interface SeedText {
  formatLotName: (lotNumber: string) => string;
  formatLotBalance: (lot: LotBalance) => string;
  formatPurchase: (purchase: Purchase) => string;
  /** Undefined when the source has no price. */
  formatUnitPrice: (source: SeedSource) => string | undefined;
}

export function joinDetails(details: readonly (string | undefined)[]): string {
  return details.filter((detail) => detail !== undefined && detail !== "").join(" · ");
}

export function useSeedText(): SeedText {
  const { t } = useTranslation("seedSources");
  const { formatWeight, formatPrice, formatDateWithYear } = useFormatters();
  return {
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
