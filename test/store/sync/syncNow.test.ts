import { createFakeStorage } from "@/dev/fakes/fakeStorage";
import { createMemoryDesktop, STAND_IN_PAIRING_CODE, STAND_IN_TOKEN } from "@/dev/sync/memoryDesktop";
import { MAX_NOTES_LENGTH } from "@/domain/plantings/planting";
import { getSchedule } from "@/domain/plantings/schedule";
import { MAX_PAGE_SIZE } from "@/domain/sync/desktopMerge";
import { flushStorage } from "@/store/persistence/flushStorage";
import { dataChanged } from "@/store/records/recordActions";
import { saveRecords } from "@/store/records/recordThunks";
import type { RootState } from "@/store/storeTypes";
import { BATCH_SIZE } from "@/store/sync/exchangeChanges";
import { pairDesktop, unpairDesktop } from "@/store/sync/pairing";
import { syncNow } from "@/store/sync/syncNow";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";
import {
  buildWireChange,
  createPairedPhone,
  createSyncedPhone,
  editOnDesktop,
  getDesktopPlanting,
  HARVEST,
  LATER_TIME,
  pickCoreFields,
  SEED_SOURCE,
  startTestDesktop,
} from "@/test/support/syncFixtures";

const NO_RECORDS = { planting: 0, seedSource: 0 };

const listIds = (count: number) => Array.from({ length: count }, (_, index) => `planting-${index}`);

function selectSyncedData({ plantings, seedSources, unsentChanges, replacedVersions, sync }: RootState) {
  return { plantings, seedSources, unsentChanges, replacedVersions, sync };
}

afterEach(() => {
  jest.useRealTimers();
});

test("sends plantings and seed sources over HTTP", async () => {
  const desktop = await startTestDesktop();
  const { store } = await createTestStore({
    records: { plantings: [buildPlanting()], seedSources: [SEED_SOURCE] },
  });

  await store.dispatch(pairDesktop({ address: desktop.address, code: STAND_IN_PAIRING_CODE }));

  expect(await store.dispatch(syncNow())).toEqual({
    summary: { sent: { planting: 1, seedSource: 1 }, received: NO_RECORDS },
  });
  expect([...desktop.records.keys()]).toEqual(["planting:planting-1", "seedSource:source-1"]);
});

test("changes no record when a sync is repeated", async () => {
  const { store, sync } = await createSyncedPhone();
  const { plantings } = store.getState();

  expect(await sync()).toEqual({ summary: { sent: NO_RECORDS, received: NO_RECORDS } });
  expect(store.getState().plantings).toBe(plantings);
});

test("gives a second phone the name, schedule and checks of a custom variety's planting", async () => {
  const { desktop, getPlanting } = await createSyncedPhone({
    varietyId: "custom-1",
    varietySnapshot: { ...buildPlanting().varietySnapshot, name: "Garden mix", stackDays: 5 },
    completedEvents: { plant: "2026-09-01" },
  });
  const second = await createPairedPhone(desktop);

  await second.sync();

  expect(second.getPlanting()).toEqual(getPlanting());
  expect(getSchedule(second.getPlanting()).dates.unstack).toBe("2026-09-06");
});

test("keeps checks and harvests when the desktop stores only the core fields", async () => {
  const localFields = { harvests: [HARVEST], completedEvents: { plant: "2026-09-01" }, seedGramsPerTray: 40 };
  const phone = await createSyncedPhone(localFields);
  const record = {
    ...pickCoreFields(getDesktopPlanting(phone.desktop)),
    notes: "Desktop",
    updatedAt: LATER_TIME,
  };
  phone.desktop.saveChanges([{ kind: "planting", record }]);

  await phone.sync();

  expect(phone.getPlanting()).toMatchObject({ ...localFields, notes: "Desktop" });
  expect(phone.listReplacedVersions()).toEqual([]);
});

test("keeps the mark of a record that is edited during the request", async () => {
  const phone = await createSyncedPhone();
  phone.editPlanting({ notes: "Before" });
  await phone.syncWithInterception((response) => {
    phone.editPlanting({ notes: "During" });
    return response;
  });

  await phone.sync();

  expect(getDesktopPlanting(phone.desktop).notes).toBe("During");
});

test.each(["first", "later"])(
  "sends a record that is restored during a %s sync in the next one",
  async (kind) => {
    const phone = await (kind === "first" ? createPairedPhone() : createSyncedPhone());
    await phone.syncWithInterception((response) => {
      const plantings = [buildPlanting({ id: "restored" })];
      phone.store.dispatch(dataChanged({ put: { plantings }, sync: { since: null } }));
      return response;
    });

    await phone.sync();

    expect(getDesktopPlanting(phone.desktop, "restored")).toBeDefined();
  },
);

test("discards the reply when the phone is unpaired during the request", async () => {
  const phone = await createSyncedPhone();

  await phone.syncWithInterception(async (response) => {
    await phone.store.dispatch(unpairDesktop());
    return response;
  });

  expect(phone.store.getState().sync).toMatchObject({ desktop: null, since: null, lastSyncAt: null });
});

test("sends every record to a newly paired desktop", async () => {
  const { services } = await createSyncedPhone();
  const phone = await createPairedPhone(createMemoryDesktop(), { services });

  await phone.sync();

  expect(phone.desktop.records.size).toBe(1);
});

test.each([
  ["invalidReply", 200, `${STAND_IN_TOKEN} is not JSON`],
  [
    "invalidRecord",
    200,
    JSON.stringify({
      serverTime: LATER_TIME,
      changes: [buildWireChange({ id: "valid" }), buildWireChange({ trayCount: 0 })],
    }),
  ],
  ["invalidReply", 200, JSON.stringify({ serverTime: "2000-01-01T00:00:00Z", changes: [], hasMore: true })],
  ["tokenRejected", 401, STAND_IN_TOKEN],
  ["refused", 500, STAND_IN_TOKEN],
])("fails with %s, changes nothing and logs no token (case %#)", async (failure, status, body) => {
  const phone = await createSyncedPhone();
  phone.editPlanting({ notes: "Unsent" });
  const before = phone.store.getState();

  expect(await phone.syncWithInterception(() => new Response(body, { status }))).toMatchObject({ failure });

  const { errorLog } = phone.store.getState();
  expect(phone.store.getState()).toEqual({ ...before, errorLog });
  expect(errorLog).toHaveLength(1);
  expect([...phone.services.storage.entries.values(), JSON.stringify(errorLog)].join()).not.toContain(
    STAND_IN_TOKEN,
  );
});

test("names the record and the field that make a reply invalid", async () => {
  const phone = await createSyncedPhone({ trayLabel: "Rack A1" });
  editOnDesktop(phone.desktop, { notes: "x".repeat(MAX_NOTES_LENGTH + 1) });

  expect(await phone.sync()).toMatchObject({
    failure: "invalidRecord",
    record: { name: "Radish", trayLabel: "Rack A1", plantDate: "2026-09-01", field: "notes" },
  });
});

test("names the record and the field that the desktop refuses", async () => {
  const phone = await createSyncedPhone();
  phone.store.dispatch(saveRecords({ seedSources: [{ ...SEED_SOURCE, pricePerUnit: -1 }] }));

  expect(await phone.sync()).toMatchObject({
    failure: "recordRefused",
    record: { name: "Valley Seeds", field: "pricePerUnit" },
  });
});

test("does not count a record as sent when the desktop's version replaces it", async () => {
  const phone = await createSyncedPhone();
  phone.editPlanting({ notes: "Phone" });
  editOnDesktop(phone.desktop, { notes: "Desktop" });

  expect(await phone.sync()).toMatchObject({ summary: { sent: NO_RECORDS, received: { planting: 1 } } });
});

test("retries a failed connection within the deadline", async () => {
  const { services, sync } = await createSyncedPhone();
  jest.useFakeTimers();
  services.network.fetch = jest
    .fn(services.network.fetch)
    .mockRejectedValueOnce(new TypeError("Network request failed"));

  const result = sync();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await result).toHaveProperty("summary");
});

test("sends a long history in batches and reports progress", async () => {
  const plantings = listIds(BATCH_SIZE + 1).map((id) => buildPlanting({ id }));
  const { store, desktop } = await createPairedPhone(undefined, { records: { plantings } });
  const sentCounts: number[] = [];

  await store.dispatch(syncNow({ onProgress: ({ sentCount }) => sentCounts.push(sentCount) }));

  expect(sentCounts).toEqual([BATCH_SIZE, BATCH_SIZE + 1]);
  expect(desktop.records.size).toBe(BATCH_SIZE + 1);
});

test("applies the pages of a long history only once all have arrived", async () => {
  const phone = await createPairedPhone();
  phone.desktop.saveChanges(listIds(MAX_PAGE_SIZE + 1).map((id) => buildWireChange({ id })));
  let replyCount = 0;

  await phone.syncWithInterception((response) =>
    ++replyCount === 2 ? new Response("", { status: 500 }) : response,
  );
  expect(phone.store.getState().plantings.size).toBe(0);
  await phone.sync();

  expect(phone.store.getState().plantings.size).toBe(MAX_PAGE_SIZE + 1);
});

test("stores all of a sync or none of it when storage is interrupted at any write", async () => {
  const outcomes = new Set<boolean>();
  for (let keyCount = 0, wasInterrupted = true; wasInterrupted; keyCount += 1) {
    const phone = await createSyncedPhone();
    phone.editPlanting({ notes: "Phone" });
    phone.store.dispatch(saveRecords({ seedSources: [SEED_SOURCE] }));
    await phone.store.dispatch(flushStorage());
    editOnDesktop(phone.desktop, { notes: "Desktop" });
    phone.desktop.saveChanges([buildWireChange({ id: "planting-2" })]);
    const before = selectSyncedData(phone.store.getState());
    phone.services.storage.interruptAfter(keyCount);
    await phone.sync();
    const after = selectSyncedData(phone.store.getState());
    wasInterrupted = phone.services.storage.failWrites;

    const storage = createFakeStorage();
    storage.entries = new Map(phone.services.storage.entries);
    const { store } = await createTestStore({ services: { ...phone.services, storage } });
    const isApplied = store.getState().plantings.size === 2;
    outcomes.add(isApplied);
    expect(selectSyncedData(store.getState())).toEqual(isApplied ? after : before);
    await store.dispatch(syncNow());
    expect(selectSyncedData(store.getState())).toEqual(after);
  }
  expect(outcomes).toEqual(new Set([false, true]));
});
