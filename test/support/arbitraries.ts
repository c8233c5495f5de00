import * as fc from "fast-check";

import { addDays } from "@/domain/dates/localDate";
import { addHarvest, countRemainingTrays } from "@/domain/plantings/harvests";
import type { Planting } from "@/domain/plantings/planting";
import { checkPastEvents, shiftOpenEvents } from "@/domain/plantings/scheduleEdits";
import { buildPlanting } from "@/test/support/builders";

export const localDateArbitrary = fc
  .integer({ min: 0, max: 3650 })
  .map((dayCount) => addDays("2023-01-01", dayCount));

export const timingsArbitrary = fc
  .record({
    presoakHours: fc.constantFrom(0, 8, 12, 24),
    germinationDays: fc.integer({ min: 1, max: 10 }),
    stackDays: fc.nat(6),
    blackoutDays: fc.nat(6),
    lightDays: fc.nat(12),
    windowDays: fc.nat(8),
  })
  .map(({ lightDays, windowDays, ...timings }) => {
    const harvestMinDays = timings.stackDays + timings.blackoutDays + lightDays;
    return { ...timings, harvestMinDays, harvestMaxDays: harvestMinDays + windowDays };
  });

/** Valid plantings at any point of their life, with arbitrary Unicode in their text. */
export const plantingArbitrary = fc
  .record({
    id: fc.uuid(),
    plantDate: localDateArbitrary,
    timings: timingsArbitrary,
    trayCount: fc.integer({ min: 1, max: 999 }),
    trayLabel: fc.string({ unit: "grapheme", maxLength: 5 }).filter((text) => text.length <= 60),
    notes: fc.string({ unit: "binary", maxLength: 50 }),
    ageDays: fc.nat(30),
    delayDays: fc.nat(2),
    harvestGrams: fc.option(fc.double({ min: 0.1, max: 9999, noNaN: true })),
  })
  .map(({ ageDays, delayDays, harvestGrams, ...fields }): Planting => {
    const today = addDays(fields.plantDate, ageDays);
    const planting = checkPastEvents(shiftOpenEvents(buildPlanting(fields), delayDays), today);
    if (harvestGrams === null) return planting;
    const trayCount = countRemainingTrays(planting);
    return addHarvest(planting, {
      id: `${fields.id}-cut`,
      date: today,
      trayCount,
      grams: harvestGrams,
      isSecondCut: false,
    });
  });
