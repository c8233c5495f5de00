import { PLANTINGS_PER_WEEK } from "@/dev/scenarios/farmPlantings";
import { createFarmRecords } from "@/dev/scenarios/farmScenario";
import { createHomeRecords } from "@/dev/scenarios/homeScenario";
import { type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import type { UserRecordLists } from "@/domain/records/collections";
import type { Settings } from "@/domain/settings/settings";
import type { KeyValueStorage } from "@/services/AppServices";
import { createPersistence } from "@/store/persistence/createPersistence";
import { DOCUMENT_KEYS } from "@/store/persistence/storageKeys";

export const SCENARIO_NAMES = ["empty", "home", "farm", "large"] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export interface Scenario {
  records?: UserRecordLists;
  settings?: Partial<Settings>;
}

const SEED = 1;
const FARM_SETTINGS: Partial<Settings> = { rackSlotCount: 160 };

export function createScenario(name: ScenarioName, today: LocalDate): Scenario {
  switch (name) {
    case "empty":
      return {};
    case "home":
      return { records: createHomeRecords(today) };
    case "farm":
      return { records: createFarmRecords(52 * PLANTINGS_PER_WEEK, today, SEED), settings: FARM_SETTINGS };
    case "large":
      return { records: createFarmRecords(5000, today, SEED), settings: FARM_SETTINGS };
  }
}

/** Replaces everything in `storage` with `scenario`, in the app's own format. */
export async function storeScenario(
  storage: KeyValueStorage,
  { records, settings }: Scenario,
): Promise<void> {
  const keys = await storage.getAllKeys();
  if (keys.length > 0) await storage.multiRemove(keys);

  const persistence = createPersistence(storage);
  persistence.queueRecords({ put: records });
  if (settings !== undefined) persistence.queueValue(DOCUMENT_KEYS.settings, settings);
  await persistence.flush();
}

export function writeScenario(name: ScenarioName, storage: KeyValueStorage, now: Date): Promise<void> {
  return storeScenario(storage, createScenario(name, toLocalDate(now)));
}
