import { createSelector } from "@reduxjs/toolkit";

import { sumBy } from "@/domain/numbers/arithmetic";
import { listUpcomingJobs } from "@/domain/spreadsheets/jobCalendar";
import { selectToday } from "@/store/clock/todaySlice";
import { selectAllPlantings, selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { selectSeedSources } from "@/store/seeds/seedSourceSelectors";
import { selectVarieties } from "@/store/varieties/varietySelectors";

export const selectExportCounts = createSelector(
  [selectAllPlantings, selectOpenPlantings, selectVarieties, selectSeedSources, selectToday],
  (plantings, openPlantings, varieties, seedSources, today) => ({
    plantings: plantings.length,
    harvests: sumBy(plantings, ({ harvests, losses }) => harvests.length + losses.length),
    varieties: varieties.length,
    "seed-sources": seedSources.length,
    jobs: listUpcomingJobs(openPlantings, today).length,
  }),
);
