import { addFarmOrders } from "@/dev/scenarios/farmOrders";
import { createFarmPlantings } from "@/dev/scenarios/farmPlantings";
import { addFarmSeedSources } from "@/dev/scenarios/farmSeedSources";
import { createRandom } from "@/dev/scenarios/random";
import type { LocalDate } from "@/domain/dates/localDate";
import type { UserRecordLists } from "@/domain/records/collections";

export function createFarmRecords(plantingCount: number, today: LocalDate, seed: number): UserRecordLists {
  const random = createRandom(seed);
  const plantings = createFarmPlantings(plantingCount, today, random);
  return addFarmSeedSources(addFarmOrders({ plantings }, today, random), today, random);
}
