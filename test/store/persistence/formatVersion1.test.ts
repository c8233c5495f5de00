import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { getSchedule } from "@/domain/plantings/schedule";
import { readBackup } from "@/store/backup/backupThunks";
import { restoreBackup } from "@/store/backup/restoreThunks";
import { flushStorage } from "@/store/persistence/flushStorage";
import { dataChanged } from "@/store/records/recordActions";
import backupFixture from "@/test/fixtures/format-1/backup.json";
import storageFixture from "@/test/fixtures/format-1/storage.json";
import { createTestStore } from "@/test/support/createTestStore";

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

const listStoredRecords = (collectionName) =>
  Object.entries(storageFixture).flatMap(([key, value]) =>
    key.startsWith(`traylight/${collectionName}/`) ? value : [],
  );

describe("stored data of format version 1", () => {
  function openFixture() {
    const services = createFakeServices();
    services.storage.entries = new Map(
      Object.entries(storageFixture).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    return createTestStore({ services });
  }

  test.each([...Object.keys(backupFixture.records), "unsentChanges", "replacedVersions"])(
    "opens with all of its %s",
    async (name) => {
      const { store } = await openFixture();
      expect(store.getState()[name].size).toBeGreaterThan(0);
      expect(store.getState()[name]).toEqual(indexById(listStoredRecords(name)));
    },
  );

  test.each(["settings", "sync", "errorLog"])("opens with its %s", async (name) => {
    const { store } = await openFixture();
    expect(store.getState()[name]).toMatchObject(storageFixture[`traylight/${name}`]);
  });

  test("keeps its schedule", async () => {
    const { store } = await openFixture();
    expect(getSchedule(store.getState().plantings.get("planting-full")).dates).toEqual({
      presoak: "2026-08-28",
      plant: "2026-08-28",
      unstack: "2026-09-01",
      lightsOn: "2026-09-02",
      harvestStart: "2026-09-08",
      harvestEnd: "2026-09-13",
    });
  });

  test("stores each planting again under the key that it came from", async () => {
    const { store, services } = await openFixture();
    store.dispatch(dataChanged({ put: { plantings: [...store.getState().plantings.values()] } }));
    await store.dispatch(flushStorage());
    const storedValues = [...services.storage.entries].map(([key, value]) => [key, JSON.parse(value)]);
    expect(Object.fromEntries(storedValues)).toEqual(storageFixture);
  });
});

describe("a backup of format version 1", () => {
  async function restoreFixture() {
    const bytes = Buffer.from(JSON.stringify(backupFixture));
    const backup = await readBackup(
      { name: "backup.json", byteCount: bytes.length, readBytes: async () => bytes },
      () => undefined,
    );
    const { store } = await createTestStore();
    store.dispatch(restoreBackup(backup, { undeletedKeys: new Set(), restoresSettings: true }));
    return store.getState();
  }

  test.each(Object.entries(backupFixture.records))("restores all of its %s", async (name, records) => {
    expect((await restoreFixture())[name]).toEqual(indexById(records));
  });

  test("restores its settings and error log", async () => {
    expect(await restoreFixture()).toMatchObject({
      settings: backupFixture.settings,
      errorLog: backupFixture.errorLog,
    });
  });
});
