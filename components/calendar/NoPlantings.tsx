import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { EmptyState } from "@/components/common/EmptyState";
import { Section } from "@/components/common/Section";
import { useAppSelector } from "@/components/hooks/useStore";
import { TrayIllustration } from "@/components/illustrations/TrayIllustration";
import { VarietyThumbnail } from "@/components/illustrations/VarietyThumbnail";
import { useAppNavigation } from "@/components/navigation/routes";
import { useAppearance } from "@/components/theme/useAppearance";
import { formatHarvestDayRange } from "@/domain/varieties/stageDurations";
import { selectIllustration, selectVarietyById } from "@/store/varieties/varietySelectors";

const EASY_VARIETY_IDS = ["radish", "broccoli", "pea"];

function EasyCropCard({ varietyId }: { varietyId: string }): ReactElement | null {
  const { t } = useTranslation(["calendar", "steps"]);
  const navigation = useAppNavigation();
  const { isLargeText } = useAppearance();
  const variety = useAppSelector((state) => selectVarietyById(state, varietyId));
  const illustration = useAppSelector((state) => selectIllustration(state, varietyId));
  if (variety === undefined) return null;

  const days = t("steps:dayRange", { range: formatHarvestDayRange(variety) });
  return (
    <Card
      padding="compact"
      accessibilityLabel={t("empty.cropLabel", { name: variety.name, days })}
      onPress={() => navigation.navigate("NewPlanting", { varietyId })}
      className={`items-center ${isLargeText ? "flex-row gap-3" : "flex-1 gap-1.5"}`}
    >
      <VarietyThumbnail illustration={illustration} size={64} />
      <View className={isLargeText ? "flex-1" : "items-center"}>
        <AppText weight="semibold">{variety.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {days}
        </AppText>
      </View>
    </Card>
  );
}

export function NoPlantings(): ReactElement {
  const { t } = useTranslation("calendar");
  const navigation = useAppNavigation();
  const { isLargeText } = useAppearance();
  const illustration = useAppSelector((state) => selectIllustration(state, "broccoli"));
  return (
    <View className="grow justify-center">
      <EmptyState
        illustration={
          <View className="w-2/3 max-w-[300px]">
            <TrayIllustration illustration={illustration} stage="harvest" />
          </View>
        }
        title={t("empty.title")}
        message={t("empty.message")}
        action={{ label: t("empty.action"), onPress: () => navigation.navigate("NewPlanting") }}
      />
      <Section title={t("empty.easyCrops")}>
        <View className={`gap-3 ${isLargeText ? "" : "flex-row"}`}>
          {EASY_VARIETY_IDS.map((varietyId) => (
            <EasyCropCard key={varietyId} varietyId={varietyId} />
          ))}
        </View>
      </Section>
    </View>
  );
}
