import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/common/Card";
import { useAppSelector } from "@/components/hooks/useStore";
import { useAppNavigation } from "@/components/navigation/routes";
import { PlantingSummary } from "@/components/plantings/PlantingSummary";
import { StageTag } from "@/components/plantings/StageTag";
import { useAppearance } from "@/components/theme/useAppearance";
import { PlantingProgress } from "@/components/trays/PlantingProgress";
import type { Planting } from "@/domain/plantings/planting";
import { selectToday } from "@/store/clock/todaySlice";

/** A list row that opens the planting. It has no outer margin. */
export const PlantingCard = memo(function PlantingCard({ planting }: { planting: Planting }): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useAppearance();
  const today = useAppSelector(selectToday);
  return (
    <Card
      padding="compact"
      className={isLargeText ? "gap-1.5" : "flex-row items-center gap-3"}
      onPress={() => {
        navigation.navigate("PlantingDetail", { plantingId: planting.id });
      }}
    >
      <View className={isLargeText ? "" : "flex-1"}>
        <PlantingSummary planting={planting} thumbnailSize={64}>
          <View className="pt-1.5">
            <StageTag planting={planting} today={today} />
          </View>
        </PlantingSummary>
      </View>
      <PlantingProgress planting={planting} today={today} />
    </Card>
  );
});
