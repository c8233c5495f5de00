import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Icon, type IconName } from "@/components/common/Icon";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppSelector } from "@/components/hooks/useStore";
import { useOrderText } from "@/components/orders/useOrderText";
import { CropSummary } from "@/components/sowingPlan/CropSummary";
import type { Tone } from "@/components/theme/colors";
import {
  calculateSeedGrams,
  countSuppliedTrays,
  needsSowing,
  type Requirement,
} from "@/domain/sowingPlan/requirement";
import { selectToday } from "@/store/clock/todaySlice";
import { selectSpareTrayCount } from "@/store/sowingPlan/sowingPlanSelectors";

function Note({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="caption" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

/** What the grower needs for a sowing that is not a planting yet. */
function SowingNotes({ requirement }: { requirement: Requirement }): ReactElement {
  const { t } = useTranslation("orders");
  const { formatDate, formatWeight } = useFormatters();
  const { formatTrays } = useOrderText();
  const today = useAppSelector(selectToday);
  const spareTrayCount = useAppSelector((state) => selectSpareTrayCount(state, requirement));
  const suppliedTrayCount = countSuppliedTrays(requirement);
  const { crop, demand, startDate } = requirement;
  const { planningYield } = crop;
  const hours = crop.recipe.timings.presoakHours;
  const weight = formatWeight(calculateSeedGrams(requirement));
  const soakText =
    startDate < today
      ? t("sowing.soakNow", { weight, hours })
      : t("sowing.soakOn", { weight, date: formatDate(startDate) });

  return (
    <View className="gap-1 pt-1">
      {demand.grams > 0 && planningYield && (
        <Note
          icon="scale"
          tone="neutral"
          text={t(`sowing.yield.${planningYield.source}`, {
            weight: formatWeight(planningYield.gramsPerTray),
          })}
        />
      )}
      {hours > 0 ? (
        <Note icon="water" tone="presoak" text={soakText} />
      ) : (
        <Note icon="seed-outline" tone="stack" text={t("plan.seedTotal", { weight })} />
      )}
      {suppliedTrayCount > 0 && (
        <Note icon="plus" tone="light" text={t("sowing.topUp", { trays: formatTrays(suppliedTrayCount) })} />
      )}
      {spareTrayCount > 0 && (
        <Note icon="swap-horizontal" tone="accent" text={t("sowing.spare", { count: spareTrayCount })} />
      )}
    </View>
  );
}

function SowingStatus({ requirement }: { requirement: Requirement }): ReactElement {
  const { t } = useTranslation("orders");
  const { formatDate } = useFormatters();
  if (requirement.needsYield)
    return <Note icon="help-circle-outline" tone="light" text={t("sowing.needsYield")} />;
  if (needsSowing(requirement)) return <SowingNotes requirement={requirement} />;
  // Spare trays were sown before the requirement's own `plantDate`.
  const plantDate = requirement.supplies.at(-1)?.planting.plantDate ?? requirement.plantDate;
  return <Note icon="check" tone="accent" text={t("sowing.planned", { date: formatDate(plantDate) })} />;
}

interface SowingCardProps {
  requirement: Requirement;
  onPress: () => void;
}

export function SowingCard({ requirement, onPress }: SowingCardProps): ReactElement {
  const { formatDelivery, formatTrays } = useOrderText();
  const { variety } = requirement.crop;
  const trayCount = needsSowing(requirement) ? requirement.missingTrayCount : countSuppliedTrays(requirement);
  return (
    <Card padding="compact" className="mb-3" onPress={onPress}>
      <CropSummary
        varietyId={variety.id}
        name={variety.name}
        subtitle={formatDelivery(requirement)}
        figure={!requirement.needsYield && <AppText weight="bold">{formatTrays(trayCount)}</AppText>}
      >
        <SowingStatus requirement={requirement} />
      </CropSummary>
    </Card>
  );
}
