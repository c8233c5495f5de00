import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Tag } from "@/components/common/Tag";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useOrderText } from "@/components/orders/useOrderText";
import { CropSummary } from "@/components/sowingPlan/CropSummary";
import { useRequirementText } from "@/components/sowingPlan/useRequirementText";
import {
  calculateSeedGrams,
  countSuppliedTrays,
  getShortfallCause,
  needsSowing,
  type Requirement,
} from "@/domain/sowingPlan/requirement";
import { selectToday } from "@/store/clock/todaySlice";
import { selectSpareTrayCount } from "@/store/sowingPlan/sowingPlanSelectors";

function SowingTags({ requirement }: { requirement: Requirement }): ReactElement {
  const { t } = useTranslation("orders");
  const { formatDate, formatWeight } = useFormatters();
  const { formatTrays } = useOrderText();
  const today = useAppSelector(selectToday);
  const { crop, startDate, plantDate, missingTrayCount, needsYield } = requirement;
  const spareTrayCount = useAppSelector((state) => selectSpareTrayCount(state, requirement));
  const hours = crop.recipe.timings.presoakHours;

  if (needsYield) return <Tag label={t("sowing.needsYield")} tone="light" icon="help-circle-outline" />;
  if (!needsSowing(requirement))
    return <Tag label={t("sowing.planned", { date: formatDate(plantDate) })} tone="accent" icon="check" />;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {getShortfallCause(requirement) !== "notSown" && (
        <Tag label={t("sowing.topUp", { trays: formatTrays(missingTrayCount) })} tone="light" icon="plus" />
      )}
      <Tag label={t("sowing.seed", { weight: formatWeight(calculateSeedGrams(requirement)) })} tone="stack" />
      {spareTrayCount > 0 && (
        <Tag
          label={t("sowing.spare", { trays: formatTrays(spareTrayCount) })}
          tone="accent"
          icon="swap-horizontal"
        />
      )}
      {hours > 0 && (
        <Tag
          label={
            startDate < today
              ? t("sowing.soakNow", { hours })
              : t("sowing.soakOn", { date: formatDate(startDate) })
          }
          tone="presoak"
          icon="water"
        />
      )}
    </View>
  );
}

export function SowingCard({
  requirement,
  onPress,
}: {
  requirement: Requirement;
  onPress: () => void;
}): ReactElement {
  const { formatTrays } = useOrderText();
  const { delivery, formula } = useRequirementText(requirement);
  const { variety } = requirement.crop;
  const trayCount = needsSowing(requirement) ? requirement.missingTrayCount : countSuppliedTrays(requirement);
  return (
    <Card padding="compact" className="mb-3" onPress={onPress}>
      <CropSummary
        varietyId={variety.id}
        name={variety.name}
        subtitle={delivery}
        figure={!requirement.needsYield && <AppText weight="bold">{formatTrays(trayCount)}</AppText>}
      >
        {formula !== undefined && (
          <AppText variant="caption" color="textMuted">
            {formula}
          </AppText>
        )}
        <SowingTags requirement={requirement} />
      </CropSummary>
    </Card>
  );
}
