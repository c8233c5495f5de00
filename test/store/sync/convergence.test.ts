import * as fc from "fast-check";

import { createMemoryDesktop } from "@/dev/sync/memoryDesktop";
import { MS_PER_HOUR } from "@/domain/dates/localDate";
import type { Planting } from "@/domain/plantings/planting";
import { getNextUpdatedAt } from "@/domain/records/record";
import { saveRecords } from "@/store/records/recordThunks";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { buildWireChange, createPairedPhone, getDesktopPlanting } from "@/test/support/syncFixtures";

const DESKTOP_INDEX = 2;

const editArbitrary = fc.record({
  deviceIndex: fc.nat(DESKTOP_INDEX),
  id: fc.constantFrom("a", "b", "c"),
  isDeletion: fc.nat(4).map((value) => value === 0),
});
const stepArbitrary = fc.oneof(
  fc.record({ edit: editArbitrary }),
  fc.record({
    phoneIndex: fc.nat(1),
    isReplyLost: fc.boolean(),
    concurrentEdit: fc.option(editArbitrary, { freq: 2 }),
  }),
  fc.record({ elapsedMs: fc.constantFrom(1, 1000, MS_PER_HOUR) }),
);
const clockOffsetsArbitrary = fc.tuple(
  ...Array.from({ length: 3 }, () => fc.constantFrom(-MS_PER_HOUR, 0, MS_PER_HOUR)),
);

async function createDevices(clockOffsets: number[]) {
  const startTimes = clockOffsets.map((offsetMs) => new Date(TEST_NOW.getTime() + offsetMs));
  let desktopNow = startTimes[DESKTOP_INDEX];
  const desktop = createMemoryDesktop({ getNow: () => desktopNow });
  const phones = await Promise.all(startTimes.slice(0, 2).map((now) => createPairedPhone(desktop, { now })));
  /** Every version that any device has saved. */
  const versions: Pick<Planting, "id" | "notes" | "deleted" | "updatedAt">[] = [];

  function applyEdit({
    deviceIndex,
    id,
    isDeletion,
  }: {
    deviceIndex: number;
    id: string;
    isDeletion: boolean;
  }) {
    const phone = phones.at(deviceIndex);
    const current = phone ? phone.getPlanting(id) : getDesktopPlanting(desktop, id);
    if (current?.deleted) return;
    const fields = { id, notes: `Edit ${versions.length}`, deleted: isDeletion };
    if (phone) {
      phone.store.dispatch(saveRecords({ plantings: [buildPlanting(fields)] }));
      versions.push({ ...fields, updatedAt: phone.getPlanting(id).updatedAt });
    } else {
      const version = { ...fields, updatedAt: getNextUpdatedAt(current?.updatedAt, desktopNow) };
      desktop.saveChanges([buildWireChange(version)]);
      versions.push(version);
    }
  }

  function advanceClocks(elapsedMs: number) {
    desktopNow = new Date(desktopNow.getTime() + elapsedMs);
    for (const { services } of phones) services.clock.advance(elapsedMs);
  }

  return { desktop, phones, versions, applyEdit, advanceClocks };
}

test("two phones and a desktop converge on the newest version of every record", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: "max" });
  await fc.assert(
    fc.asyncProperty(clockOffsetsArbitrary, stepsArbitrary, async (clockOffsets, steps) => {
      const { desktop, phones, versions, applyEdit, advanceClocks } = await createDevices(clockOffsets);
      for (const step of steps) {
        if ("edit" in step) applyEdit(step.edit);
        else if ("elapsedMs" in step) advanceClocks(step.elapsedMs);
        else {
          await phones[step.phoneIndex].syncWithInterception((response) => {
            if (step.concurrentEdit) applyEdit(step.concurrentEdit);
            return step.isReplyLost ? new Response("", { status: 502 }) : response;
          });
        }
      }
      for (const phoneIndex of [0, 1, 0]) await phones[phoneIndex].sync();

      const ids = [...new Set(versions.map(({ id }) => id))];
      expect(desktop.records.size).toBe(ids.length);
      for (const id of ids) {
        const { notes, deleted, updatedAt } = getDesktopPlanting(desktop, id);
        const winner = { id, notes, deleted, updatedAt };
        expect(versions).toContainEqual(winner);
        expect(versions.filter((version) => version.id === id && version.updatedAt > updatedAt)).toEqual([]);
        for (const phone of phones) expect(phone.getPlanting(id)).toMatchObject(winner);
      }
      for (const { store } of phones) {
        expect(store.getState().plantings.size).toBe(ids.length);
        expect(store.getState().unsentChanges.size).toBe(0);
      }
    }),
    { numRuns: 200 },
  );
});
