import * as fc from "fast-check";

import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { flushStorage } from "@/store/persistence/flushStorage";
import { loadReadableData } from "@/store/persistence/loadStoredData";
import { getBucketKey, QUARANTINE_KEY_PREFIX } from "@/store/persistence/storageKeys";
import { saveRecords } from "@/store/records/recordThunks";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { plantingArbitrary } from "@/test/support/arbitraries";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

const BUCKET_KEY = getBucketKey("plantings", "planting-1");

const buildPlantings = (trayCount) =>
  ["planting-1", "planting-2", "planting-3"].map((id) => buildPlanting({ id, trayCount }));
const listTrayCounts = (store) =>
  [...store.getState().plantings.values()].map((planting) => planting.trayCount);

async function reopenStore(services) {
  const copy = createFakeServices({ now: TEST_NOW });
  copy.storage.entries = new Map(services.storage.entries);
  return (await createTestStore({ services: copy })).store;
}

test("loads exactly what was saved", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(plantingArbitrary, { maxLength: 4 }), { maxLength: 4 }),
      async (batches) => {
        const { store, services } = await createTestStore();
        for (const plantings of batches) store.dispatch(saveRecords({ plantings }));
        await store.dispatch(flushStorage());
        expect((await reopenStore(services)).getState().plantings).toEqual(store.getState().plantings);
      },
    ),
    { numRuns: 40 },
  );
});

test("keeps settings across a restart", async () => {
  const { store, services } = await createTestStore();
  store.dispatch(settingsChanged({ theme: "green" }));
  await store.dispatch(flushStorage());
  expect((await reopenStore(services)).getState().settings.theme).toBe("green");
});

test("rewrites only the changed record's key", async () => {
  const { store, services } = await createTestStore({ records: { plantings: buildPlantings(1) } });
  const multiSet = jest.spyOn(services.storage, "multiSet");
  store.dispatch(saveRecords({ plantings: [buildPlanting({ trayCount: 2 })] }));
  await store.dispatch(flushStorage());
  expect(multiSet.mock.calls).toEqual([[[[BUCKET_KEY, expect.any(String)]]]]);
});

test("stores a change that arrives during a write", async () => {
  const { store, services } = await createTestStore();
  for (let trayCount = 1; trayCount <= 20; trayCount += 1) {
    store.dispatch(saveRecords({ plantings: buildPlantings(trayCount) }));
    await Promise.resolve();
  }
  await store.dispatch(flushStorage());
  expect(listTrayCounts(await reopenStore(services))).toEqual([20, 20, 20]);
});

test("a retry that is itself interrupted leaves one whole version", async () => {
  for (let firstKeyCount = 0; firstKeyCount < 12; firstKeyCount += 1) {
    for (let secondKeyCount = 0; secondKeyCount < 24; secondKeyCount += 1) {
      const { store, services } = await createTestStore({ records: { plantings: buildPlantings(1) } });
      for (const [trayCount, keyCount] of [
        [2, firstKeyCount],
        [3, secondKeyCount],
      ]) {
        services.storage.failWrites = false;
        services.storage.interruptAfter(keyCount);
        store.dispatch(saveRecords({ plantings: buildPlantings(trayCount) }));
        await store.dispatch(flushStorage());
      }
      expect([
        [1, 1, 1],
        [2, 2, 2],
        [3, 3, 3],
      ]).toContainEqual(listTrayCounts(await reopenStore(services)));
    }
  }
});

describe("with a damaged key", () => {
  const DAMAGED_VALUE = JSON.stringify([buildPlanting(), { id: "broken" }]);

  async function createDamagedStore() {
    const services = createFakeServices({ now: TEST_NOW });
    services.storage.entries.set(BUCKET_KEY, DAMAGED_VALUE);
    return createTestStore({ services });
  }

  test("writes nothing before the grower continues", async () => {
    const { store, services } = await createDamagedStore();
    store.dispatch(saveRecords({ plantings: buildPlantings(2) }));
    await store.dispatch(flushStorage());
    expect([...services.storage.entries]).toEqual([[BUCKET_KEY, DAMAGED_VALUE]]);
  });

  test("continuing loads the key's valid records", async () => {
    const { store } = await createDamagedStore();
    await store.dispatch(loadReadableData());
    expect([...store.getState().plantings.keys()]).toEqual(["planting-1"]);
  });

  test("continuing keeps the original value under a quarantine key", async () => {
    const { store, services } = await createDamagedStore();
    await store.dispatch(loadReadableData());
    const quarantined = [...services.storage.entries].filter(([key]) =>
      key.startsWith(QUARANTINE_KEY_PREFIX),
    );
    expect(quarantined.map(([, value]) => value)).toEqual([DAMAGED_VALUE]);
  });
});
