import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PressableField } from "@/components/common/PressableField";
import { RadioRow } from "@/components/common/RadioRow";
import { SearchSheet } from "@/components/common/SearchSheet";
import { useAppSelector } from "@/components/hooks/useStore";
import { useSeedText } from "@/components/seedSources/useSeedText";
import type { SeedLot } from "@/domain/plantings/planting";
import { type LotBalance, toSeedLot } from "@/domain/seeds/lotBalances";
import { searchLots } from "@/domain/seeds/seedSearch";
import { joinDetails } from "@/i18n/joinDetails";
import { selectVarietyLots } from "@/store/seeds/seedLotSelectors";

interface SeedLotFieldProps {
  varietyId: string;
  value: SeedLot | undefined;
  onChange: (seedLot: SeedLot | undefined) => void;
}

/** Chooses one of the variety's lots, or none. Renders nothing while the variety has no purchases. */
export function SeedLotField({ varietyId, value, onChange }: SeedLotFieldProps): ReactElement | null {
  const { t } = useTranslation("seedSources");
  const { formatLotName, formatLotBalance, formatPurchase } = useSeedText();
  const lots = useAppSelector((state) => selectVarietyLots(state, varietyId));
  const [isOpen, setIsOpen] = useState(false);
  if (lots.length === 0) return null;

  const selectedLot = lots.find(({ purchase }) => purchase.id === value?.purchaseId);

  function renderOption(lot: LotBalance | null): ReactElement {
    return (
      <RadioRow
        title={lot ? formatLotName(lot.purchase.lotNumber) : t("lot.none")}
        subtitle={
          lot
            ? joinDetails([formatLotBalance(lot), lot.source.supplierName, formatPurchase(lot.purchase)])
            : t("lot.noneHint")
        }
        isSelected={lot?.purchase.id === value?.purchaseId}
        onPress={() => {
          setIsOpen(false);
          onChange(lot ? toSeedLot(lot) : undefined);
        }}
      />
    );
  }

  return (
    <>
      <PressableField
        label={t("lot.title")}
        value={value ? formatLotName(value.lotNumber) : t("lot.none")}
        hint={selectedLot && joinDetails([selectedLot.source.supplierName, formatLotBalance(selectedLot)])}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <SearchSheet
        isOpen={isOpen}
        title={t("lot.title")}
        searchLabel={t("lot.search")}
        searchItems={(query) => {
          const options = searchLots(lots, query).map((lot) => ({ lot }));
          return query === "" ? [{ lot: null }, ...options] : options;
        }}
        getItemKey={({ lot }: { lot: LotBalance | null }) => lot?.purchase.id ?? ""}
        renderItem={({ lot }) => renderOption(lot)}
        onClose={() => {
          setIsOpen(false);
        }}
      />
    </>
  );
}
