import { type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { isCheckableEventType, type ScheduleEvent } from "@/domain/plantings/schedule";
import { checkEvent } from "@/domain/plantings/scheduleEdits";
import { selectPlantingById } from "@/store/plantings/plantingSelectors";
import { type ChangeReceipt, saveRecords } from "@/store/records/recordThunks";
import type { AppThunk } from "@/store/storeTypes";

export interface EditContext {
  now: Date;
  today: LocalDate;
  createId: () => string;
}

/** Applies `edit` to the current version of each planting, and saves those that it changes. */
export function editPlantings(
  plantingIds: Iterable<string>,
  edit: (planting: Planting, context: EditContext) => Planting,
): AppThunk<ChangeReceipt> {
  return (dispatch, getState, { clock, createId }) => {
    const now = clock.getNow();
    const context = { now, today: toLocalDate(now), createId };
    const plantings: Planting[] = [];
    for (const plantingId of new Set(plantingIds)) {
      const planting = selectPlantingById(getState(), plantingId);
      if (planting === undefined) continue;
      const edited = edit(planting, context);
      if (edited !== planting) plantings.push(edited);
    }
    return dispatch(saveRecords({ plantings }));
  };
}

/** Checks `events` on their scheduled dates. Skips harvest events, which need the harvest sheet. */
export function checkEvents(
  events: readonly Pick<ScheduleEvent, "plantingId" | "type">[],
): AppThunk<ChangeReceipt> {
  return editPlantings(
    events.map((event) => event.plantingId),
    (planting, { today }) => {
      let checked = planting;
      for (const { plantingId, type } of events) {
        if (plantingId === planting.id && isCheckableEventType(type))
          checked = checkEvent(checked, type, today);
      }
      return checked;
    },
  );
}
