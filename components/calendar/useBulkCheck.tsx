import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import type { AgendaActions } from "@/components/calendar/agendaActions";
import { Dialog } from "@/components/common/Dialog";
import { useAppDispatch, useAppSelector } from "@/components/hooks/useStore";
import { useUndoToast } from "@/components/hooks/useUndoToast";
import { ACTION_APPEARANCE } from "@/components/steps/stepAppearance";
import type { ScheduleEvent } from "@/domain/plantings/schedule";
import { checkEventsAsPlantedToday, listLatePlantEvents, uncheckEvents } from "@/store/calendar/bulkChecks";
import { selectToday } from "@/store/clock/todaySlice";
import { checkEvents } from "@/store/plantings/editPlantings";

type Events = readonly ScheduleEvent[];

interface BulkCheck extends Pick<AgendaActions, "checkAll" | "uncheckAll"> {
  dialog: ReactNode;
}

/** Checks or unchecks many events as one change with Undo. Asks once when they include late plantings. */
export function useBulkCheck(): BulkCheck {
  const { t } = useTranslation(["calendar", "common"]);
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const showUndoToast = useUndoToast();
  const [unconfirmedEvents, setUnconfirmedEvents] = useState<Events>([]);

  const checkAll = useCallback(
    (events: Events) => {
      if (listLatePlantEvents(events, today).length > 0) setUnconfirmedEvents(events);
      else showUndoToast(t("checked", { count: events.length }), dispatch(checkEvents(events)));
    },
    [dispatch, showUndoToast, t, today],
  );

  const uncheckAll = useCallback(
    (events: Events) =>
      showUndoToast(t("unchecked", { count: events.length }), dispatch(uncheckEvents(events))),
    [dispatch, showUndoToast, t],
  );

  const latePlantingCount = listLatePlantEvents(unconfirmedEvents, today).length;
  const closeDialog = (): void => setUnconfirmedEvents([]);

  function confirmAsPlanned(): void {
    closeDialog();
    showUndoToast(
      t("checked", { count: unconfirmedEvents.length }),
      dispatch(checkEvents(unconfirmedEvents)),
    );
  }

  function confirmPlantedToday(): void {
    closeDialog();
    const receipt = dispatch(checkEventsAsPlantedToday(unconfirmedEvents));
    showUndoToast(t("latePlantings.moved", { count: latePlantingCount }), receipt);
  }

  const dialog = (
    <Dialog
      isOpen={latePlantingCount > 0}
      {...ACTION_APPEARANCE.plantAndStack}
      title={t("latePlantings.title")}
      message={t("latePlantings.message", { count: latePlantingCount })}
      actions={[
        { label: t("latePlantings.asPlanned"), onPress: confirmAsPlanned },
        { label: t("latePlantings.today"), onPress: confirmPlantedToday, variant: "secondary" },
        { label: t("common:cancel"), onPress: closeDialog, variant: "text" },
      ]}
      onClose={closeDialog}
    />
  );
  return { checkAll, uncheckAll, dialog };
}
