import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/common/useToast";
import { useAppDispatch } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { PlantDateDialog } from "@/components/plantings/PlantDateDialog";
import { useOutcomeSheet } from "@/components/plantings/useOutcomeSheet";
import type { ScheduleEvent } from "@/domain/plantings/schedule";
import { toggleScheduleEvent } from "@/store/plantings/toggleScheduleEvent";

interface EventToggle {
  /** Has a stable identity, so memoized rows can take it. */
  toggleEvent: (event: ScheduleEvent) => void;
  /** Render this once in the screen, outside any virtualized list. */
  overlays: ReactNode;
}

/** The behavior of an event's checkbox on every screen. */
export function useEventToggle(): EventToggle {
  const { t } = useTranslation("plantings");
  const { t: translateStep } = useTranslation("steps");
  const dispatch = useAppDispatch();
  const showUndoToast = useUndoToast();
  const { showToast } = useToast();
  const { openOutcomeSheet, outcomeSheet } = useOutcomeSheet();
  const [plantEvent, setPlantEvent] = useState<ScheduleEvent>();

  const toggleEvent = useCallback(
    (event: ScheduleEvent) => {
      const result = dispatch(toggleScheduleEvent(event));
      switch (result.type) {
        case "checked":
        case "unchecked":
          showUndoToast(
            t(`event.${result.type}`, { step: translateStep(`action.${event.action}`) }),
            result.receipt,
          );
          break;
        case "harvestRequired":
          openOutcomeSheet(event.plantingId, result.harvest);
          break;
        case "plantDateRequired":
          setPlantEvent(event);
          break;
        case "notPlanted":
        case "plantingMissing":
          showToast({ message: t(`event.${result.type}`), tone: "neutral" });
      }
    },
    [dispatch, openOutcomeSheet, showToast, showUndoToast, t, translateStep],
  );

  return {
    toggleEvent,
    overlays: (
      <>
        {outcomeSheet}
        {plantEvent && (
          <PlantDateDialog
            event={plantEvent}
            onClose={() => {
              setPlantEvent(undefined);
            }}
          />
        )}
      </>
    ),
  };
}
