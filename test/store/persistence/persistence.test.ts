import * as fc from "fast-check";

import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { createAppStore } from "@/store/createAppStore";
import { flushStorage } from "@/store/persistence/flushStorage";
import { loadReadableData, loadStoredData } from "@/store/persistence/loadStoredData";
import { DOCUMENT_KEYS, getBucketKey, QUARANTINE_KEY_PREFIX } from "@/store/persistence/storageKeys";
import { saveRecords } from "@/store/records/recordThunks";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { plantingArbitrary } from "@/test/support/arbitraries";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { createTestStore, prepareServices, reopenStore } from "@/test/support/createTestStore";

const BUCKET_KEY = getBucketKey("plantings", "planting-1");

const buildPlantings = (trayCount) =>
  ["planting-1", "planting-2", "planting-3"].map((id) => buildPlanting({ id, trayCount }));
const listTrayCounts = (store) =>
  [...store.getState().plantings.values()].map((planting) => planting.trayCount);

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

test("an interruption at any write of a save leaves the old data or the new", async () => {
  let isStored = false;
  for (let keyCount = 0; !isStored; keyCount += 1) {
    const { store, services } = await createTestStore({ records: { plantings: buildPlantings(1) } });
    services.storage.interruptAfter(keyCount);
    store.dispatch(saveRecords({ plantings: buildPlantings(2) }));
    isStored = await store.dispatch(flushStorage());

    const expectedVersions = isStored
      ? [[2, 2, 2]]
      : [
          [1, 1, 1],
          [2, 2, 2],
        ];
    expect(expectedVersions).toContainEqual(listTrayCounts(await reopenStore(services)));
  }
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

describe("a second load", () => {
  test("keeps an edit that is not stored yet", async () => {
    const { store, services } = await createTestStore({ records: { plantings: buildPlantings(1) } });
    services.storage.failWrites = true;
    store.dispatch(saveRecords({ plantings: buildPlantings(2) }));
    await store.dispatch(loadStoredData());
    expect(listTrayCounts(store)).toEqual([2, 2, 2]);
  });

  test("reports no problem once an overlapping load has succeeded", async () => {
    const services = await prepareServices({ records: { plantings: buildPlantings(1) } });
    const store = createAppStore(services);
    store.subscribe(() => (services.storage.failReads ||= store.getState().storageStatus.isLoaded));

    const firstLoad = store.dispatch(loadStoredData());
    for (let tickCount = 0; tickCount < 10; tickCount += 1) await Promise.resolve();
    await Promise.all([firstLoad, store.dispatch(loadStoredData())]);

    expect(store.getState().storageStatus).toMatchObject({ isLoaded: true, loadProblem: null });
  });

  test("stores the error of the failed first load", async () => {
    const services = createFakeServices({ now: TEST_NOW });
    services.storage.failReads = true;
    const { store } = await createTestStore({ services });
    services.storage.failReads = false;

    await store.dispatch(loadStoredData());
    await store.dispatch(flushStorage());

    expect((await reopenStore(services)).getState().errorLog).toMatchObject([{ context: "Reading storage" }]);
  });
});

describe("with a stored setting that is out of range", () => {
  const OPTIONS = { settings: { font: "dyslexic", textScale: 9 } };

  test("the valid settings apply to the recovery screen", async () => {
    const { store } = await createTestStore(OPTIONS);
    expect(store.getState()).toMatchObject({
      storageStatus: { loadProblem: { kind: "damaged" } },
      settings: { font: "dyslexic", textScale: 1 },
    });
  });

  test("continuing resets only that setting", async () => {
    const { store, services } = await createTestStore(OPTIONS);
    await store.dispatch(loadReadableData());
    expect(JSON.parse(services.storage.entries.get(DOCUMENT_KEYS.settings))).toEqual({ font: "dyslexic" });
  });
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
