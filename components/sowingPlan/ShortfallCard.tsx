import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useOrderText } from "@/components/orders/useOrderText";
import { CropSummary } from "@/components/sowingPlan/CropSummary";
import { SpareTraysButton } from "@/components/sowingPlan/SpareTraysButton";
import { getSchedule } from "@/domain/plantings/schedule";
import { getEarliestDeliveryDate } from "@/domain/sowingPlan/crop";
import { getShortfallCause, hasShortage, type Requirement } from "@/domain/sowingPlan/requirement";
import { selectToday } from "@/store/clock/todaySlice";

export function ShortfallCard({
  requirement,
  onPress,
}: {
  requirement: Requirement;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation("orders");
  const { formatDate, formatDateRange } = useFormatters();
  const { formatAmount, formatDelivery, formatTrays } = useOrderText();
  const today = useAppSelector(selectToday);
  const { crop, shortage, missingTrayCount, mistimedSupplies } = requirement;
  const isShort = hasShortage(requirement);
  const label = isShort
    ? t("shortfall.amount", { amount: formatAmount(shortage) })
    : t("shortfall.marginUsed", { trays: formatTrays(missingTrayCount) });
  const date = formatDate(getEarliestDeliveryDate(crop, today));
  const mistimedDates = mistimedSupplies[0] && getSchedule(mistimedSupplies[0].planting).dates;
  const range = mistimedDates && formatDateRange(mistimedDates.harvestStart, mistimedDates.harvestEnd);

  return (
    <Card padding="compact" className="mb-3 gap-3">
      <Pressable role="button" onPress={onPress} className="active:opacity-60">
        <CropSummary
          varietyId={crop.variety.id}
          name={crop.variety.name}
          subtitle={formatDelivery(requirement)}
          figure={<Tag label={label} tone={isShort ? "danger" : "light"} icon="alert-circle-outline" />}
        >
          <AppText variant="caption" color="textMuted">
            {isShort
              ? t(`shortfall.cause.${getShortfallCause(requirement)}`, { date, range })
              : t("shortfall.marginUsedMessage")}
          </AppText>
        </CropSummary>
      </Pressable>
      <SpareTraysButton requirement={requirement} />
    </Card>
  );
}
