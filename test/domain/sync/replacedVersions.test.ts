import type { Planting } from "@/domain/plantings/planting";
import { findReplacedVersion, reapplyPlanting } from "@/domain/sync/replacedVersions";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { HARVEST } from "@/test/support/syncFixtures";

function mergeConflict(localEdit: Partial<Planting>, incomingEdit: Partial<Planting>, baseFields = {}) {
  const base = buildPlanting({ trayCount: 2, ...baseFields });
  const local = { ...base, ...localEdit, updatedAt: TEST_NOW.toISOString() };
  const incoming = { ...base, ...incomingEdit };
  const unsentChange = { id: "planting:planting-1", updatedAt: local.updatedAt, base };
  const version = findReplacedVersion({ kind: "planting", record: local }, incoming, unsentChange, new Set());
  return { version, reapplied: version && reapplyPlanting(incoming, local, version) };
}

test("finds nothing when the local version equals its base", () => {
  expect(mergeConflict({}, { notes: "Desktop" }).version).toBeUndefined();
});

test("finds nothing when the incoming version contains the local edit", () => {
  const completedEvents = { plant: "2026-09-01" };
  const incomingEdit = { completedEvents: { ...completedEvents, unstack: "2026-09-04" } };
  expect(mergeConflict({ completedEvents }, incomingEdit).version).toBeUndefined();
});

test("finds nothing when both devices deleted the record", () => {
  expect(mergeConflict({ deleted: true, notes: "Phone" }, { deleted: true }).version).toBeUndefined();
});

test("reapplies the local edit and keeps the other device's edit", () => {
  const localEdit = { notes: "Phone", completedEvents: { plant: "2026-09-01" } };
  expect(mergeConflict(localEdit, { trayLabel: "Desktop" }).reapplied).toMatchObject({
    ...localEdit,
    trayLabel: "Desktop",
  });
});

test("restores a record that the other device deleted", () => {
  expect(mergeConflict({ notes: "Phone" }, { deleted: true }).reapplied?.deleted).toBe(false);
});

test("reapplies the removal of a harvest", () => {
  const { reapplied } = mergeConflict({ harvests: [] }, { notes: "Desktop" }, { harvests: [HARVEST] });
  expect(reapplied?.harvests).toEqual([]);
});

test("keeps both devices' harvests while they fit trayCount", () => {
  const otherHarvest = { ...HARVEST, id: "harvest-2" };
  const { reapplied } = mergeConflict({ harvests: [HARVEST] }, { harvests: [otherHarvest] });
  expect(reapplied?.harvests).toEqual([otherHarvest, HARVEST]);
});

test("keeps only the local harvests when both together exceed trayCount", () => {
  const otherHarvest = { ...HARVEST, id: "harvest-2", trayCount: 2 };
  const { reapplied } = mergeConflict({ harvests: [HARVEST] }, { harvests: [otherHarvest] });
  expect(reapplied?.harvests).toEqual([HARVEST]);
});
