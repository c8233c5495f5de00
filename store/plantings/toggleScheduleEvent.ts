import { toLocalDate } from "@/domain/dates/localDate";
import { canRecordHarvest, createHarvestDraft } from "@/domain/plantings/outcomes";
import type { Harvest } from "@/domain/plantings/planting";
import { isCheckableEventType, type ScheduleEvent } from "@/domain/plantings/schedule";
import { uncheckEvent } from "@/domain/plantings/scheduleEdits";
import { checkEvents, editPlantings } from "@/store/plantings/editPlantings";
import { selectPlantingById } from "@/store/plantings/plantingSelectors";
import type { ChangeReceipt } from "@/store/records/recordThunks";
import type { AppThunk } from "@/store/storeTypes";

export type ToggleResult =
  | { type: "checked" | "unchecked"; receipt: ChangeReceipt }
  | { type: "harvestRequired"; harvest: Harvest }
  | { type: "plantDateRequired" | "notPlanted" | "plantingMissing" };

/** Checks or unchecks `event`. Where the grower must say more first, it changes nothing and returns what. */
export function toggleScheduleEvent(event: ScheduleEvent): AppThunk<ToggleResult> {
  return (dispatch, getState, { clock, createId }) => {
    const { plantingId, type, date, done } = event;
    const today = toLocalDate(clock.getNow());
    const planting = selectPlantingById(getState(), plantingId);
    if (planting === undefined) return { type: "plantingMissing" };

    if (!isCheckableEventType(type)) {
      const recordedHarvest = done ? planting.harvests.find((harvest) => harvest.date === date) : undefined;
      if (recordedHarvest) return { type: "harvestRequired", harvest: recordedHarvest };
      if (!canRecordHarvest(planting, today)) return { type: "notPlanted" };
      const harvest = createHarvestDraft(planting, { id: createId(), date: today, isSecondCut: false });
      return { type: "harvestRequired", harvest };
    }
    if (done) {
      const receipt = dispatch(editPlantings([plantingId], (current) => uncheckEvent(current, type)));
      return { type: "unchecked", receipt };
    }
    // After a later step is done, the tray cannot have been planted today.
    if (type === "plant" && date !== today && event.isPending) return { type: "plantDateRequired" };
    return { type: "checked", receipt: dispatch(checkEvents([event])) };
  };
}
