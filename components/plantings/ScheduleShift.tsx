import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { useFormatters } from "@/components/hooks/useFormatters";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { getNextHarvestEvent } from "@/domain/plantings/overview";
import type { Planting } from "@/domain/plantings/planting";
import { canShiftOpenEvents, shiftOpenEvents } from "@/domain/plantings/scheduleEdits";
import { editPlantings } from "@/store/plantings/editPlantings";

const SHIFTS = [
  { dayCount: -1, labelKey: "timeline.earlier", icon: "minus" },
  { dayCount: 1, labelKey: "timeline.later", icon: "plus" },
] as const;

export function ScheduleShift({ planting }: { planting: Planting }): ReactElement {
  const { t } = useTranslation(["plantings", "steps"]);
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { formatDate } = useFormatters();

  function shiftSchedule(dayCount: number): void {
    const event = getNextHarvestEvent(shiftOpenEvents(planting, dayCount));
    if (event === undefined) return;
    showUndoToast(
      t("timeline.shifted", { step: t(`steps:action.${event.action}`), date: formatDate(event.date) }),
      dispatch(editPlantings([planting.id], (current) => shiftOpenEvents(current, dayCount))),
    );
  }

  return (
    <View className="gap-1.5">
      <AppText variant="caption" color="textMuted">
        {t("timeline.shiftPrompt")}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {SHIFTS.map(({ dayCount, labelKey, icon }) => (
          <Button
            key={dayCount}
            variant="secondary"
            isCompact
            className="grow"
            icon={icon}
            label={t(labelKey)}
            isDisabled={!canShiftOpenEvents(planting, dayCount)}
            onPress={() => {
              shiftSchedule(dayCount);
            }}
          />
        ))}
      </View>
    </View>
  );
}
