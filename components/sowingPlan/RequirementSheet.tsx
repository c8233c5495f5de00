import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Divider } from "@/components/common/Divider";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import { Sheet } from "@/components/common/Sheet";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { useOrderText } from "@/components/orders/useOrderText";
import { SpareTraysButton } from "@/components/sowingPlan/SpareTraysButton";
import { countSuppliedTrays, type Requirement } from "@/domain/sowingPlan/requirement";
import { selectSettings } from "@/store/settings/settingsSelectors";

function Arithmetic({ requirement }: { requirement: Requirement }): ReactElement {
  const { t } = useTranslation("orders");
  const { formatDate, formatNumber, formatWeight } = useFormatters();
  const { formatTrays } = useOrderText();
  const margin = useAppSelector((state) => selectSettings(state).safetyMarginPercent);
  const { crop, demand, marginFactor, exactTrayCount, requiredTrayCount, missingTrayCount } = requirement;
  const { planningYield } = crop;
  const suppliedTrayCount = countSuppliedTrays(requirement);
  // The two differ with spare trays, weighed cuts or another tray size.
  const coveredTrayCount = requiredTrayCount - missingTrayCount;

  return (
    <Card padding="rows">
      {demand.grams > 0 && (
        <>
          <ListRow title={t("arithmetic.ordered")} value={formatWeight(demand.grams)} />
          <ListRow
            title={t("arithmetic.withMargin", { margin: formatNumber(margin, 1) })}
            value={formatWeight(demand.grams * marginFactor)}
          />
          <ListRow
            title={t("arithmetic.yield")}
            subtitle={
              planningYield &&
              t(`arithmetic.source.${planningYield.source}`, { count: planningYield.harvestCount })
            }
            value={planningYield ? `÷ ${formatWeight(planningYield.gramsPerTray)}` : t("sowing.needsYield")}
          />
        </>
      )}
      {demand.trayCount > 0 && (
        <ListRow title={t("arithmetic.wholeTrays")} value={formatTrays(demand.trayCount)} />
      )}
      {!requirement.needsYield && (
        <>
          <Divider />
          <ListRow
            title={t("arithmetic.required")}
            subtitle={t("arithmetic.rounding", { exact: formatNumber(exactTrayCount, 2) })}
            value={formatTrays(requiredTrayCount)}
          />
          <ListRow
            title={t("arithmetic.existing")}
            subtitle={
              suppliedTrayCount === coveredTrayCount
                ? undefined
                : t("arithmetic.existingShare", { trays: formatTrays(suppliedTrayCount) })
            }
            value={`− ${formatTrays(coveredTrayCount)}`}
          />
          <Divider />
          <ListRow
            title={t(requirement.canSowInTime ? "arithmetic.missing" : "arithmetic.short")}
            subtitle={t("arithmetic.plantDate", {
              date: formatDate(requirement.plantDate),
              count: crop.recipe.timings.harvestMinDays,
            })}
            value={formatTrays(missingTrayCount)}
          />
        </>
      )}
    </Card>
  );
}

interface RequirementSheetProps {
  requirement: Requirement;
  onEditYield: () => void;
  onClose: () => void;
}

export function RequirementSheet({ requirement, onEditYield, onClose }: RequirementSheetProps): ReactElement {
  const { t } = useTranslation("orders");
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { formatAmount, formatTrays } = useOrderText();
  const { crop, demand, deliveryDate } = requirement;
  const supplies = [...requirement.supplies, ...requirement.mistimedSupplies];

  return (
    <Sheet
      isOpen
      title={t("arithmetic.title", { name: crop.variety.name, date: formatDate(deliveryDate) })}
      onClose={onClose}
    >
      <Arithmetic requirement={requirement} />
      <SpareTraysButton requirement={requirement} onAllocated={onClose} />
      {demand.grams > 0 && crop.planningYield?.source !== "own" && (
        <Button variant="secondary" isCompact label={t("arithmetic.changeYield")} onPress={onEditYield} />
      )}
      <Section title={t("arithmetic.customers")}>
        <Card padding="rows">
          {demand.portions.map((portion) => (
            <ListRow
              key={portion.orderId}
              title={portion.customerName}
              value={formatAmount(portion)}
              onPress={() => {
                onClose();
                navigation.navigate("OrderDetail", { orderId: portion.orderId });
              }}
            />
          ))}
        </Card>
      </Section>
      {supplies.length > 0 && (
        <Section title={t("arithmetic.plantings")}>
          <Card padding="rows">
            {supplies.map(({ planting: { id, trayCount, plantDate, trayLabel } }, index) => (
              <ListRow
                key={id}
                title={t("arithmetic.planting", {
                  trays: formatTrays(trayCount),
                  date: formatDate(plantDate),
                })}
                subtitle={index < requirement.supplies.length ? trayLabel : t("arithmetic.mistimed")}
                onPress={() => {
                  onClose();
                  navigation.navigate("PlantingDetail", { plantingId: id });
                }}
              />
            ))}
          </Card>
        </Section>
      )}
    </Sheet>
  );
}
