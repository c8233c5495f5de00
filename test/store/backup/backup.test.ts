import { isDeepStrictEqual } from "node:util";

import * as fc from "fast-check";

import { createFarmRecords } from "@/dev/scenarios/farmScenario";
import { USER_COLLECTION_NAMES } from "@/domain/records/collections";
import { readBackup, shareBackup } from "@/store/backup/backupThunks";
import { previewRestore, restoreBackup, undoRestore } from "@/store/backup/restoreThunks";
import { logError } from "@/store/errors/logError";
import { flushStorage } from "@/store/persistence/flushStorage";
import { dataChanged } from "@/store/records/recordActions";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { plantingArbitrary } from "@/test/support/arbitraries";
import { buildCustomVariety, buildPlanting } from "@/test/support/builders";
import { createTestStore, reopenStore } from "@/test/support/createTestStore";
import { createSyncedPhone, getDesktopPlanting } from "@/test/support/syncFixtures";

const EARLIER = "2026-08-01T00:00:00.000Z";
const LATER = "2026-08-20T00:00:00.000Z";

async function exportText({ store, services }) {
  await store.dispatch(shareBackup());
  return services.files.sharedFiles[0].text;
}

function readText(text, byteCount = text.length) {
  return readBackup(
    { name: "backup.json", byteCount, readBytes: async () => Buffer.from(text) },
    () => undefined,
  );
}

const createBackup = async (options) => readText(await exportText(await createTestStore(options)));
const dispatchRestore = (store, backup, keys = []) =>
  store.dispatch(restoreBackup(backup, { undeletedKeys: new Set(keys), restoresSettings: true }));
const getRestorableState = (store) =>
  ["settings", ...USER_COLLECTION_NAMES].map((name) => store.getState()[name]);
const getPlanting = (store) => store.getState().plantings.get("planting-1");

async function preparePlantingRestore(backupFields, localFields) {
  const backup = await createBackup({ records: { plantings: [buildPlanting(backupFields)] } });
  const { store } = await createTestStore({ records: { plantings: [buildPlanting(localFields)] } });
  return { backup, store };
}

test("a backup restored into an empty app gives the same data", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(plantingArbitrary), fc.nat(), async (plantings, seed) => {
      const farm = createFarmRecords(20, "2026-09-01", seed);
      const source = await createTestStore({
        records: {
          ...farm,
          plantings: [...farm.plantings, ...plantings],
          customVarieties: [buildCustomVariety(), buildCustomVariety({ id: "custom-2", deleted: true })],
          varietyPreferences: [{ id: "pea", seedGramsPer1020: 300, updatedAt: EARLIER, deleted: false }],
        },
        settings: { theme: "green", rackSlotCount: 24 },
      });
      const { store } = await createTestStore();
      dispatchRestore(store, await readText(await exportText(source)));
      expect(getRestorableState(store)).toEqual(getRestorableState(source.store));
    }),
    { numRuns: 15 },
  );
});

test("a backup holds no sync state", async () => {
  const source = await createTestStore();
  source.services.syncTokenStore.token = "secret-token";
  source.store.dispatch(dataChanged({ sync: { desktop: { host: "farm-desk.local", port: 4815 } } }));
  expect(await exportText(source)).not.toMatch(/secret-token|farm-desk/);
});

test("restoring twice merges the error log once", async () => {
  const source = await createTestStore();
  source.store.dispatch(logError(new Error("disk full"), "Writing storage"));
  const backup = await readText(await exportText(source));
  const { store } = await createTestStore();
  dispatchRestore(store, backup);
  dispatchRestore(store, backup);
  expect(store.getState().errorLog).toEqual(source.store.getState().errorLog);
});

test.each([
  ["an older backup keeps the phone's version", EARLIER, LATER, 2],
  ["a newer backup replaces the phone's version", LATER, EARLIER, 1],
])("%s", async (_name, backupUpdatedAt, localUpdatedAt, expectedTrayCount) => {
  const { backup, store } = await preparePlantingRestore(
    { updatedAt: backupUpdatedAt },
    { updatedAt: localUpdatedAt, trayCount: 2 },
  );
  dispatchRestore(store, backup);
  expect(getPlanting(store).trayCount).toBe(expectedTrayCount);
});

describe("a planting that was deleted since the backup", () => {
  const prepareRestore = () =>
    preparePlantingRestore({ updatedAt: EARLIER }, { updatedAt: LATER, deleted: true });

  test("is listed in the preview", async () => {
    const { backup, store } = await prepareRestore();
    expect(store.dispatch(previewRestore(backup)).entries).toMatchObject([{ outcome: "deletedSince" }]);
  });

  test("stays deleted by default", async () => {
    const { backup, store } = await prepareRestore();
    dispatchRestore(store, backup);
    expect(getPlanting(store).deleted).toBe(true);
  });

  test("is newer than its tombstone once it is brought back", async () => {
    const { backup, store } = await prepareRestore();
    dispatchRestore(store, backup, ["plantings:planting-1"]);
    expect([getPlanting(store).deleted, getPlanting(store).updatedAt > LATER]).toEqual([false, true]);
  });

  test("is deleted again by undo", async () => {
    const { backup, store } = await prepareRestore();
    store.dispatch(undoRestore(dispatchRestore(store, backup, ["plantings:planting-1"])));
    expect(getPlanting(store).deleted).toBe(true);
  });
});

describe("a planting whose deletion has synced", () => {
  async function prepareRestore() {
    const phone = await createSyncedPhone();
    const backup = await readText(await exportText(phone));
    phone.editPlanting({ deleted: true });
    await phone.sync();
    return { phone, receipt: dispatchRestore(phone.store, backup, ["plantings:planting-1"]) };
  }

  const listDeletedFlags = (phone) => [
    phone.getPlanting().deleted,
    getDesktopPlanting(phone.desktop).deleted,
  ];

  test("stays on both devices after the next sync once it is brought back", async () => {
    const { phone } = await prepareRestore();
    await phone.sync();
    expect(listDeletedFlags(phone)).toEqual([false, false]);
  });

  test("is deleted on both devices again when the restore is undone after a sync", async () => {
    const { phone, receipt } = await prepareRestore();
    await phone.sync();
    phone.store.dispatch(undoRestore(receipt));
    await phone.sync();
    expect(listDeletedFlags(phone)).toEqual([true, true]);
  });
});

test("undo keeps an answer to the notification prompt that followed the restore", async () => {
  const { store } = await createTestStore();
  const receipt = dispatchRestore(store, await createBackup());
  store.dispatch(settingsChanged({ hasAnsweredNotificationPrompt: true }));
  store.dispatch(undoRestore(receipt));
  expect(store.getState().settings.hasAnsweredNotificationPrompt).toBe(true);
});

test("restoring resets since", async () => {
  const { store } = await createTestStore();
  store.dispatch(dataChanged({ sync: { since: LATER } }));
  dispatchRestore(store, await createBackup());
  expect(store.getState().sync.since).toBeNull();
});

test("a restored variety is renamed when another has its name", async () => {
  const backup = await createBackup({
    records: { customVarieties: [buildCustomVariety({ id: "other", name: "GARDEN MIX" })] },
  });
  const { store } = await createTestStore({ records: { customVarieties: [buildCustomVariety()] } });
  dispatchRestore(store, backup);
  expect(store.getState().customVarieties.get("other").name).toBe("GARDEN MIX (copy)");
});

describe("restoring a newer and an unknown planting", () => {
  const BACKUP_OPTIONS = {
    records: {
      plantings: [buildPlanting({ updatedAt: LATER, trayCount: 5 }), buildPlanting({ id: "planting-2" })],
    },
    settings: { theme: "dark" },
  };
  const LOCAL_OPTIONS = { records: { plantings: [buildPlanting({ updatedAt: EARLIER })] } };

  test("undo returns exactly the previous data, without tombstones", async () => {
    const { store } = await createTestStore(LOCAL_OPTIONS);
    const initialData = getRestorableState(store);
    store.dispatch(undoRestore(dispatchRestore(store, await createBackup(BACKUP_OPTIONS))));
    expect(getRestorableState(store)).toEqual(initialData);
  });

  test("an interruption at any write leaves the old data or the new", async () => {
    const backup = await createBackup(BACKUP_OPTIONS);
    const outcomes = new Set();
    let isStored = false;
    for (let keyCount = 0; !isStored; keyCount += 1) {
      const { store, services } = await createTestStore(LOCAL_OPTIONS);
      const initialData = getRestorableState(store);
      services.storage.interruptAfter(keyCount);
      dispatchRestore(store, backup);
      isStored = await store.dispatch(flushStorage());

      const reopenedData = getRestorableState(await reopenStore(services));
      const isRestored = !isDeepStrictEqual(reopenedData, initialData);
      outcomes.add(isRestored);
      expect(reopenedData).toEqual(isRestored || isStored ? getRestorableState(store) : initialData);
    }
    expect([...outcomes]).toEqual([false, true]);
  });
});

describe("reading a file", () => {
  let text;
  beforeAll(async () => {
    text = await exportText(await createTestStore({ records: { plantings: [buildPlanting()] } }));
  });

  test.each([
    ["a spreadsheet", () => "Crop,Trays\nPea,2", "notBackup"],
    ["other JSON", () => '{"plantings":[]}', "notBackup"],
    ["an empty file", () => "", "notBackup"],
    ["a truncated backup", () => text.slice(0, -40), "damaged"],
    ["a backup saved as Latin-1", () => Buffer.from(text.replace("Radish", "Rädish"), "latin1"), "damaged"],
    ["a version that is text", () => text.replace('"formatVersion":1', '"formatVersion":"1"'), "damaged"],
    ["a newer version", () => text.replace('"formatVersion":1', '"formatVersion":2'), "newerVersion"],
  ])("refuses %s", async (_name, getText, refusal) => {
    await expect(readText(getText())).rejects.toMatchObject({ refusal });
  });

  test("refuses more than 50 MB", async () => {
    await expect(readText(text, 50_000_001)).rejects.toMatchObject({ refusal: "tooLarge" });
  });

  test("names an invalid field", async () => {
    await expect(readText(text.replace('"trayCount":1', '"trayCount":0'))).rejects.toMatchObject({
      location: "plantings[0].trayCount",
    });
  });

  test("accepts a byte-order mark and Windows line ends", async () => {
    const savedByEditor = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n")}`;
    expect(await readText(savedByEditor)).toEqual(await readText(text));
  });
});
