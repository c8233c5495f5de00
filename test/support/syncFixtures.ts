import {
  createDirectFetch,
  createMemoryDesktop,
  type MemoryDesktop,
  STAND_IN_PAIRING_CODE,
} from "@/dev/sync/memoryDesktop";
import { type StandInDesktop, startStandInDesktop } from "@/dev/sync/standInDesktop";
import type { Planting } from "@/domain/plantings/planting";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { convertPlantingToWire } from "@/domain/sync/wireConversion";
import type { WirePlanting } from "@/domain/sync/wireFormat";
import { saveRecords } from "@/store/records/recordThunks";
import { pairDesktop } from "@/store/sync/pairing";
import { syncNow } from "@/store/sync/syncNow";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { createTestStore, type TestOptions } from "@/test/support/createTestStore";

export const LATER_TIME = new Date(TEST_NOW.getTime() + 3_600_000).toISOString();

export const HARVEST = { id: "harvest-1", date: "2026-09-09", trayCount: 1, grams: 300, isSecondCut: false };

export const SEED_SOURCE: SeedSource = {
  id: "source-1",
  supplierName: "Valley Seeds",
  url: "",
  isAffiliate: false,
  purchases: [{ id: "purchase-1", date: "2026-08-01", grams: 500, lotNumber: "A1" }],
  corrections: [],
  updatedAt: "2026-08-01T00:00:00.000Z",
  deleted: false,
};

export function buildWireChange(overrides: Partial<Planting> = {}) {
  return { kind: "planting", record: convertPlantingToWire(buildPlanting(overrides), "2026-09-01") } as const;
}

/** Returns `record` as a desktop that stores only the core fields would send it. */
export function pickCoreFields(record: WirePlanting): WirePlanting {
  const { id, varietyId, plantDate, trayCount, trayLabel, notes, status, createdAt, updatedAt, deleted } =
    record;
  const { presoakStartedAt = null, harvestedOn = null, yieldGrams = null } = record;
  const optionalFields = { presoakStartedAt, harvestedOn, yieldGrams };
  return {
    id,
    varietyId,
    plantDate,
    trayCount,
    trayLabel,
    notes,
    status,
    createdAt,
    updatedAt,
    deleted,
    ...optionalFields,
  };
}

export function getDesktopPlanting(desktop: MemoryDesktop, id = "planting-1") {
  return desktop.records.get(`planting:${id}`)?.change.record as WirePlanting;
}

export function editOnDesktop(desktop: MemoryDesktop, fields: Partial<WirePlanting>) {
  const record = { ...getDesktopPlanting(desktop, fields.id), updatedAt: LATER_TIME, ...fields };
  desktop.saveChanges([{ kind: "planting", record }]);
}

const runningDesktops: StandInDesktop[] = [];

afterEach(() => Promise.all(runningDesktops.splice(0).map((desktop) => desktop.stop())));

/** Starts a stand-in on 127.0.0.1 that stops after the current test. */
export async function startTestDesktop() {
  const desktop = await startStandInDesktop();
  runningDesktops.push(desktop);
  return desktop;
}

/** Returns a store that is paired with `desktop` without a socket, and has not synced. */
export async function createPairedPhone(desktop = createMemoryDesktop(), options: TestOptions = {}) {
  const { store, services } = await createTestStore(options);
  const directFetch = createDirectFetch(desktop);
  services.network.fetch = directFetch;
  await store.dispatch(pairDesktop({ address: { host: "127.0.0.1", port: 1 }, code: STAND_IN_PAIRING_CODE }));

  const getPlanting = (id = "planting-1") => store.getState().plantings.get(id)!;
  const sync = () => store.dispatch(syncNow());

  /** Calls `onReply` between the desktop's merge and the phone's receipt of each reply. */
  async function syncWithInterception(onReply: (response: Response) => Response | Promise<Response>) {
    services.network.fetch = async (url, init) => onReply(await directFetch(url, init));
    const result = await sync();
    services.network.fetch = directFetch;
    return result;
  }

  return {
    store,
    services,
    desktop,
    sync,
    getPlanting,
    syncWithInterception,
    // An HTTP error instead of a connection error, which the client would retry for 10 s.
    syncWithLostReply: () => syncWithInterception(() => new Response("", { status: 502 })),
    editPlanting: (fields: Partial<Planting>) =>
      store.dispatch(saveRecords({ plantings: [{ ...getPlanting(fields.id), ...fields }] })),
    listReplacedVersions: () => [...store.getState().replacedVersions.values()],
  };
}

/** Returns a phone and a desktop that both have "planting-1". */
export async function createSyncedPhone(overrides: Partial<Planting> = {}) {
  const phone = await createPairedPhone(undefined, { records: { plantings: [buildPlanting(overrides)] } });
  await phone.sync();
  return phone;
}
