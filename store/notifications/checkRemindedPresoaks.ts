import type { NotificationTarget } from "@/domain/notifications/notificationRecord";
import { canStartPresoak } from "@/domain/plantings/presoak";
import { getSchedule } from "@/domain/plantings/schedule";
import { checkEvent } from "@/domain/plantings/scheduleEdits";
import { editPlantings } from "@/store/plantings/editPlantings";
import type { ChangeReceipt } from "@/store/records/recordThunks";
import type { AppThunk } from "@/store/storeTypes";

/** A delivered reminder outlives edits, so a presoak that has since moved to another day stays open. */
export function checkRemindedPresoaks({ date, plantingIds }: NotificationTarget): AppThunk<ChangeReceipt> {
  return editPlantings(plantingIds, (planting, { today }) =>
    canStartPresoak(planting) && getSchedule(planting).dates.presoak === date
      ? checkEvent(planting, "presoak", today)
      : planting,
  );
}
