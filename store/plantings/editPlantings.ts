import { groupBy } from "@/domain/collections/groupBy";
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

type EventReference = Pick<ScheduleEvent, "plantingId" | "type">;

/** Applies `edit` once to each planting that `events` name, with that planting's events. */
export function editEvents<Event extends EventReference>(
  events: readonly Event[],
  edit: (planting: Planting, plantingEvents: Event[], today: LocalDate) => Planting,
): AppThunk<ChangeReceipt> {
  const eventsByPlantingId = groupBy(events, (event) => event.plantingId);
  return editPlantings([...eventsByPlantingId.keys()], (planting, { today }) =>
    edit(planting, eventsByPlantingId.get(planting.id) ?? [], today),
  );
}

/** Checks `events` on their scheduled dates. Skips harvest events, which need the harvest sheet. */
export function checkEvents(events: readonly EventReference[]): AppThunk<ChangeReceipt> {
  return editEvents(events, (planting, plantingEvents, today) =>
    plantingEvents
      .map((event) => event.type)
      .filter(isCheckableEventType)
      .reduce((checked, type) => checkEvent(checked, type, today), planting),
  );
}
