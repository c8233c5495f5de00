import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import { TONE_TOKENS } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";
import { formatHarvestDayRange, listStageDurations } from "@/domain/varieties/stageDurations";
import type { Timings } from "@/domain/varieties/variety";

/** One segment for each stage, as long as its days. Pass `hasLegend={false}` only beside a list of the steps. */
export function StageBar({
  timings,
  hasLegend = true,
}: {
  timings: Timings;
  hasLegend?: boolean;
}): ReactElement {
  const { t } = useTranslation("steps");
  const { colors } = useAppearance();
  const durations = listStageDurations(timings);
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row gap-[3px]">
        {durations.map(({ stage, dayCount }) => (
          <View
            key={stage}
            className="h-2.5 min-w-2.5 rounded-full"
            style={{
              flex: dayCount,
              backgroundColor: colors[TONE_TOKENS[STAGE_APPEARANCE[stage].tone].strong],
            }}
          />
        ))}
      </View>
      {hasLegend && (
        <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
          {durations.map(({ stage, dayCount }) => (
            <View key={stage} accessible>
              <AppText variant="caption" weight="semibold" tone={STAGE_APPEARANCE[stage].tone}>
                {t(`stageBar.${stage}`)}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {stage === "harvest"
                  ? t("stageBar.harvestDays", { range: formatHarvestDayRange(timings) })
                  : t("dayCount", { count: dayCount })}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
