import type { LocalDate } from "@/domain/dates/localDate";
import { isCheckableEventType, type ScheduleEvent } from "@/domain/plantings/schedule";
import { checkEvent, recordPlantedToday, uncheckEvent } from "@/domain/plantings/scheduleEdits";
import { editEvents } from "@/store/plantings/editPlantings";
import type { ChangeReceipt } from "@/store/records/recordThunks";
import type { AppThunk } from "@/store/storeTypes";

export function listLatePlantEvents(events: readonly ScheduleEvent[], today: LocalDate): ScheduleEvent[] {
  return events.filter((event) => event.type === "plant" && event.date < today);
}

/** Checks `events`, but moves each late planting to today, which leaves its later steps open. */
export function checkEventsAsPlantedToday(events: readonly ScheduleEvent[]): AppThunk<ChangeReceipt> {
  return editEvents(events, (planting, plantingEvents, today) => {
    const isLate = listLatePlantEvents(plantingEvents, today).length > 0;
    let edited = isLate ? recordPlantedToday(planting, today) : planting;
    for (const { type } of plantingEvents) {
      if (isCheckableEventType(type) && (!isLate || type === "presoak"))
        edited = checkEvent(edited, type, today);
    }
    return edited;
  });
}

export function uncheckEvents(events: readonly ScheduleEvent[]): AppThunk<ChangeReceipt> {
  return editEvents(events, (planting, plantingEvents) =>
    plantingEvents
      .map((event) => event.type)
      .filter(isCheckableEventType)
      .reduce(uncheckEvent, planting),
  );
}
