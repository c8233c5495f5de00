import type { LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import { countRemainingTrays } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import type { Stage } from "@/domain/plantings/stage";
import { getGrowthProgress, getStage } from "@/domain/plantings/status";
import { listOverdueJobs, listOvernightSoakJobs } from "@/domain/workSheet/jobs";
import type { WorkIndex } from "@/domain/workSheet/workIndex";

export interface TodaySummary {
  openJobCount: number;
  doneJobCount: number;
  overdueJobCount: number;
  /** The trays that are not sown yet. */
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
  const countTrays = (...stages: Stage[]): number =>
    sumBy(openPlantings, (planting) =>
      stages.includes(getStage(planting, today)) ? countRemainingTrays(planting) : 0,
    );
  const { jobs } = getEntries(today);
  const doneJobCount = jobs.filter((job) => job.event.done).length;
  return {
    openJobCount: jobs.length - doneJobCount + listOvernightSoakJobs(openPlantings, today).length,
    doneJobCount,
    overdueJobCount: listOverdueJobs(openPlantings, today).length,
    plannedTrayCount: countTrays("planned", "presoak"),
    growingTrayCount: countTrays("stack", "blackout", "light"),
    readyTrayCount: countTrays("harvest"),
    featuredVarietyId: findMostGrownPlanting(openPlantings, today)?.varietyId,
  };
}
