import { createSamplePlanting } from "@/dev/scenarios/samplePlanting";
import { addDays, type LocalDate } from "@/domain/dates/localDate";
import { addHarvest, addLoss } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import type { UserRecordLists } from "@/domain/records/collections";

/** A kitchen shelf with a tray at every stage. Each planting's id is "home-" and its variety id. */
export function createHomeRecords(today: LocalDate): UserRecordLists {
  function createTray(varietyId: string, ageDays: number, trayLabel: string, trayCount = 1): Planting {
    const plantDate = addDays(today, -ageDays);
    return createSamplePlanting(
      { id: `home-${varietyId}`, varietyId, plantDate, trayCount, trayLabel },
      today,
    );
  }

  return {
    plantings: [
      createTray("radish", 8, "Top shelf", 2),
      createTray("pea", 4, "Window"),
      createTray("kale", 4, "Bottom shelf"),
      createTray("mustard", 1, ""),
      createTray("broccoli", 0, "Top shelf", 2),
      createTray("sunflower", -3, "Window"),
      addHarvest(createTray("arugula", 20, "Window"), {
        id: "home-harvest",
        date: addDays(today, -10),
        trayCount: 1,
        grams: 180,
        isSecondCut: false,
      }),
      addLoss(createTray("basil", 30, "Bottom shelf"), {
        id: "home-loss",
        date: addDays(today, -19),
        trayCount: 1,
        reason: "mold",
      }),
    ],
  };
}
