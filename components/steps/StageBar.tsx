import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { STAGE_APPEARANCE } from "@/components/steps/stepAppearance";
import { TONE_TOKENS } from "@/components/theme/colors";
import { useAppearance } from "@/components/theme/useAppearance";
import { formatHarvestDayRange, listStageDurations } from "@/domain/varieties/stageDurations";
import type { Timings } from "@/domain/varieties/variety";

/** One segment for each stage, longer with its days. Pass `hasLegend={false}` only beside a list of the steps. */
export function StageBar({
  timings,
  hasLegend = true,
}: {
  timings: Timings;
  hasLegend?: boolean;
}): ReactElement {
  const { t } = useTranslation("steps");
  const { colors } = useAppearance();
  return (
    <View aria-hidden={!hasLegend} className="flex-row flex-wrap gap-x-[3px] gap-y-3">
      {listStageDurations(timings).map(({ stage, dayCount }) => {
        const { tone } = STAGE_APPEARANCE[stage];
        // A segment is at least as wide as its label, and wraps with it.
        return (
          <View key={stage} accessible={hasLegend} className="min-w-2.5" style={{ flexGrow: dayCount }}>
            <View
              className="h-2.5 rounded-full"
              style={{ backgroundColor: colors[TONE_TOKENS[tone].strong] }}
            />
            {hasLegend && (
              <View className="pr-1.5 pt-2">
                <AppText variant="caption" weight="semibold" tone={tone}>
                  {t(`stageBar.${stage}`)}
                </AppText>
                <AppText variant="caption" color="textMuted">
                  {stage === "harvest"
                    ? t("stageBar.harvestDays", { range: formatHarvestDayRange(timings) })
                    : t("dayCount", { count: dayCount })}
                </AppText>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
