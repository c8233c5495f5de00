import { useTranslation } from "react-i18next";

import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useOrderText } from "@/components/orders/useOrderText";
import type { Requirement } from "@/domain/sowingPlan/requirement";
import { selectSettings } from "@/store/settings/settingsSelectors";

interface RequirementText {
  /** "For Wed, Sep 16: Harbor Bistro" */
  delivery: string;
  /** "(1 kg + 10%) ÷ 300 g own yield = 3.67". Undefined when no weight is divided by a yield. */
  formula: string | undefined;
}

export function useRequirementText({
  crop,
  demand,
  deliveryDate,
  exactTrayCount,
}: Requirement): RequirementText {
  const { t } = useTranslation("orders");
  const { formatDate, formatNumber, formatWeight } = useFormatters();
  const { formatNames, formatTrays } = useOrderText();
  const margin = useAppSelector((state) => selectSettings(state).safetyMarginPercent);
  const names = formatNames(demand.portions.map((portion) => portion.customerName));
  const delivery = t("sowing.delivery", { date: formatDate(deliveryDate), names });
  if (demand.grams === 0 || crop.planningYield === undefined) return { delivery, formula: undefined };

  const division = t("sowing.formula", {
    weight: formatWeight(demand.grams),
    margin: formatNumber(margin, 1),
    yield: formatWeight(crop.planningYield.gramsPerTray),
    source: t(`sowing.source.${crop.planningYield.source}`),
  });
  const formula =
    demand.trayCount > 0
      ? t("amountPair", { first: division, second: formatTrays(demand.trayCount) })
      : division;
  return {
    delivery,
    formula: t("sowing.formulaResult", { formula, exact: formatNumber(exactTrayCount, 2) }),
  };
}
