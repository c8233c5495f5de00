import type { ScheduleEvent } from "@/domain/plantings/schedule";

/** The callbacks of agenda rows. The object has a stable identity, so that rows can be memoized. */
export interface AgendaActions {
  openPlanting: (plantingId: string) => void;
  toggleEvent: (event: ScheduleEvent) => void;
  checkAll: (events: readonly ScheduleEvent[]) => void;
  uncheckAll: (events: readonly ScheduleEvent[]) => void;
  toggleExpansion: (key: string) => void;
}
