import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppNavigation } from "@/components/navigation/routes";
import type { Planting } from "@/domain/plantings/planting";
import { isAllocationAvailable } from "@/domain/workSheet/packingLists";

/** The notes, the customers, the label and the seed. */
export function PlantingFacts({ planting }: { planting: Planting }): ReactElement {
  const { t } = useTranslation(["plantings", "steps"]);
  const navigation = useAppNavigation();
  const { formatDate, formatWeight } = useFormatters();
  const { notes, allocations, seedLot } = planting;
  return (
    <>
      {notes !== "" && (
        <Section title={t("detail.notes")}>
          <Card>
            <AppText selectable>{notes}</AppText>
          </Card>
        </Section>
      )}
      {allocations.length > 0 && (
        <Section title={t("detail.customers")}>
          <Card padding="rows">
            {allocations.map(({ customerName, deliveryDate, grams, trayCount }, index) => (
              <ListRow
                key={index}
                icon="truck-delivery-outline"
                tone="presoak"
                title={customerName}
                subtitle={t(
                  isAllocationAvailable(planting, { deliveryDate })
                    ? "detail.delivery"
                    : "detail.missedDelivery",
                  { date: formatDate(deliveryDate) },
                )}
                value={
                  trayCount === undefined ? formatWeight(grams) : t("steps:trayCount", { count: trayCount })
                }
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t("detail.facts")}>
        <Card padding="rows">
          {planting.trayLabel !== "" && (
            <ListRow icon="tag-outline" title={t("edit.trayLabel")} value={planting.trayLabel} />
          )}
          <ListRow
            icon="scale"
            tone="stack"
            title={t("edit.seed")}
            value={formatWeight(planting.seedGramsPerTray)}
          />
          {seedLot && (
            <ListRow
              icon="barcode"
              tone="stack"
              title={t("detail.seedLot")}
              value={seedLot.lotNumber || t("detail.unnumberedLot")}
              onPress={() => {
                navigation.navigate("SeedLot", {
                  seedSourceId: seedLot.seedSourceId,
                  purchaseId: seedLot.purchaseId,
                });
              }}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
