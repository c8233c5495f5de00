import { createFakeServices, type FakeServices } from "@/dev/fakes/createFakeServices";
import { type Scenario, storeScenario } from "@/dev/scenarios/writeScenario";
import { createAppStore } from "@/store/createAppStore";
import { loadStoredData } from "@/store/persistence/loadStoredData";
import { TEST_NOW } from "@/test/support/builders";

export interface TestOptions extends Scenario {
  now?: Date;
  /** Pass the services of an earlier store or app to restart on its storage. */
  services?: FakeServices;
}

export async function prepareServices({
  now = TEST_NOW,
  services = createFakeServices({ now }),
  records,
  settings,
}: TestOptions) {
  if (records ?? settings) await storeScenario(services.storage, { records, settings });
  return services;
}

/** Returns the real store on fakes, after its load. */
export async function createTestStore(options: TestOptions = {}) {
  const services = await prepareServices(options);
  const store = createAppStore(services);
  await store.dispatch(loadStoredData());
  return { store, services };
}

/** Returns the store that a restart would load from the storage of `services`, which stays unchanged. */
export async function reopenStore(services: FakeServices) {
  const copy = createFakeServices({ now: TEST_NOW });
  copy.storage.entries = new Map(services.storage.entries);
  return (await createTestStore({ services: copy })).store;
}
