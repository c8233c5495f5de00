import { getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { createScenario } from "@/dev/scenarios/writeScenario";
import { DAYS_PER_WEEK, listDates } from "@/domain/dates/localDate";
import { listRecentDaysToHarvest, suggestTimings } from "@/domain/learnedTimings/learnedTimings";

test.each(listDates("2026-09-01", DAYS_PER_WEEK))("suggests a later sunflower harvest on %s", (today) => {
  const variety = getBundledVariety("sunflower");
  const plantings = createScenario("farm", today).records.plantings.filter(
    ({ varietyId }) => varietyId === variety.id,
  );

  const suggestion = suggestTimings(listRecentDaysToHarvest(plantings, today), variety);

  expect(suggestion?.timings.harvestMinDays).toBe(variety.harvestMinDays + 2);
});
