import type { LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { getGrowthProgress, getStatus, type PlantingStatus } from "@/domain/plantings/status";
import { listOverdueJobs } from "@/domain/workSheet/jobs";
import type { WorkIndex } from "@/domain/workSheet/workIndex";

export interface TodaySummary {
  openJobCount: number;
  doneJobCount: number;
  overdueJobCount: number;
  /** Planned and presoaking trays. */
  plannedTrayCount: number;
  growingTrayCount: number;
  readyTrayCount: number;
  /** The variety of the open planting that is nearest to its harvest. */
  featuredVarietyId: string | undefined;
}

function findMostGrownPlanting(plantings: readonly Planting[], today: LocalDate): Planting | undefined {
  const maxProgress = Math.max(...plantings.map((planting) => getGrowthProgress(planting, today)));
  return plantings.find((planting) => getGrowthProgress(planting, today) === maxProgress);
}

export function summarizeToday({ openPlantings, getEntries }: WorkIndex, today: LocalDate): TodaySummary {
  const countTrays = (...statuses: PlantingStatus[]): number =>
    sumBy(openPlantings, (planting) =>
      statuses.includes(getStatus(planting, today)) ? countRemainingTrays(planting) : 0,
    );
  const { jobs } = getEntries(today);
  const doneJobCount = jobs.filter((job) => job.event.done).length;
  return {
    openJobCount: jobs.length - doneJobCount,
    doneJobCount,
    overdueJobCount: listOverdueJobs(openPlantings, today).length,
    plannedTrayCount: countTrays("planned", "presoaking"),
    growingTrayCount: countTrays("growing"),
    readyTrayCount: countTrays("harvestReady"),
    featuredVarietyId: findMostGrownPlanting(openPlantings, today)?.varietyId,
  };
}
