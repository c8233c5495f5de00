import * as fc from "fast-check";

import { getHarvestedOn, getYieldGrams } from "@/domain/plantings/harvests";
import { type Planting, plantingSchema } from "@/domain/plantings/planting";
import { getStatus, PLANTING_STATUSES } from "@/domain/plantings/status";
import {
  convertPlantingFromWire,
  convertPlantingToWire,
  convertSeedSourceFromWire,
} from "@/domain/sync/wireConversion";
import { wireChangeSchema, type WirePlanting } from "@/domain/sync/wireFormat";
import { BUNDLED_VARIETIES } from "@/domain/varieties/bundledVarieties";
import { plantingArbitrary } from "@/test/support/arbitraries";
import { buildPlanting } from "@/test/support/builders";
import { HARVEST, pickCoreFields, SEED_SOURCE } from "@/test/support/syncFixtures";

const TODAY = "2026-09-10";
const LOOKUP = {
  varietiesById: new Map(BUNDLED_VARIETIES.map((variety) => [variety.id, variety])),
  placeholderName: "Unknown variety",
};

function serializeAndParse(record: WirePlanting) {
  return wireChangeSchema.parse(JSON.parse(JSON.stringify({ kind: "planting", record })))
    .record as WirePlanting;
}

function receiveCoreEdit(local: Planting | undefined, fields: Partial<WirePlanting>) {
  const record = { ...pickCoreFields(convertPlantingToWire(local ?? buildPlanting(), TODAY)), ...fields };
  return convertPlantingFromWire(serializeAndParse(record), local, LOOKUP);
}

test("adds the computed fields to a wire planting", () => {
  expect(convertPlantingToWire(buildPlanting({ harvests: [HARVEST] }), TODAY)).toMatchObject({
    status: "harvested",
    harvestedOn: "2026-09-09",
    yieldGrams: 300,
  });
});

test("restores any planting from its wire form", () => {
  fc.assert(
    fc.property(plantingArbitrary, (planting) => {
      const wire = serializeAndParse(convertPlantingToWire(planting, TODAY));
      expect(convertPlantingFromWire(wire, undefined, LOOKUP)).toEqual(planting);
    }),
  );
});

test("restores any planting from its core fields and the local copy", () => {
  fc.assert(
    fc.property(plantingArbitrary, (planting) => {
      expect(receiveCoreEdit(planting, {})).toEqual(planting);
    }),
  );
});

test("returns a valid planting that is finished exactly when the incoming status is closed", () => {
  const editArbitrary = fc.record({
    status: fc.constantFrom(...PLANTING_STATUSES),
    trayCount: fc.integer({ min: 1, max: 999 }),
    yieldGrams: fc.option(fc.double({ min: 0, max: 1e9, noNaN: true })),
  });
  fc.assert(
    fc.property(plantingArbitrary, editArbitrary, (local, edit) => {
      const status = getStatus(plantingSchema.parse(receiveCoreEdit(local, edit)), TODAY);
      if (["harvested", "discarded"].includes(edit.status)) expect(status).toBe(edit.status);
      else expect(["harvested", "discarded"]).not.toContain(status);
    }),
  );
});

test("takes the snapshot of a new core planting from its varietyId", () => {
  expect(receiveCoreEdit(undefined, {})).toEqual(buildPlanting());
});

test("uses a placeholder for an unknown varietyId, even when a local copy has another variety", () => {
  const planting = receiveCoreEdit(buildPlanting(), { varietyId: "not-in-handbook" });
  expect(planting.varietySnapshot.name).toBe("Unknown variety");
});

test("creates a harvest for an incoming harvested status", () => {
  const planting = receiveCoreEdit(buildPlanting({ trayCount: 4 }), {
    status: "harvested",
    harvestedOn: "2026-09-08",
    yieldGrams: 900,
  });
  expect(planting.harvests).toMatchObject([{ date: "2026-09-08", trayCount: 4, grams: 900 }]);
});

test("scales the local cuts to an incoming yield", () => {
  const harvests = [HARVEST, { ...HARVEST, id: "harvest-2", grams: 100 }];
  const planting = receiveCoreEdit(buildPlanting({ trayCount: 2, harvests }), { yieldGrams: 800 });
  expect(planting.harvests.map(({ grams }) => grams)).toEqual([600, 200]);
});

test("moves the last cut to an incoming harvestedOn", () => {
  const planting = receiveCoreEdit(buildPlanting({ harvests: [HARVEST] }), { harvestedOn: "2026-09-07" });
  expect([getHarvestedOn(planting), getYieldGrams(planting)]).toEqual(["2026-09-07", 300]);
});

test("removes an optional field that a complete record omits", () => {
  const wire = convertPlantingToWire(buildPlanting(), TODAY);
  expect(
    convertPlantingFromWire(wire, buildPlanting({ seriesId: "series-1" }), LOOKUP).seriesId,
  ).toBeUndefined();
});

test("keeps the local purchases when a seed source omits them", () => {
  const wire = { ...SEED_SOURCE, purchases: undefined, corrections: undefined, unit: null, varietyId: null };
  expect(convertSeedSourceFromWire(wire, SEED_SOURCE)).toEqual(SEED_SOURCE);
});
