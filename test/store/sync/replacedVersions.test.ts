import { STAND_IN_PAIRING_CODE } from "@/dev/sync/memoryDesktop";
import { saveRecords, undoChange } from "@/store/records/recordThunks";
import { pairDesktop, unpairDesktop } from "@/store/sync/pairing";
import { applyReplacedVersion } from "@/store/sync/replacedVersionThunks";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import {
  createPairedPhone,
  createSyncedPhone,
  editOnDesktop,
  HARVEST,
  LATER_TIME,
  SEED_SOURCE,
} from "@/test/support/syncFixtures";

async function createTwoPhones() {
  const first = await createSyncedPhone();
  const second = await createPairedPhone(first.desktop, { now: new Date(LATER_TIME) });
  await second.sync();
  return { first, second };
}

test("offers a synced harvest that a stale edit replaced, and keeps that edit when it is applied", async () => {
  const { first, second } = await createTwoPhones();
  first.editPlanting({ harvests: [HARVEST] });
  await first.sync();
  second.editPlanting({ notes: "Stale" });
  await second.sync();
  await first.sync();
  expect(first.getPlanting().harvests).toEqual([]);

  first.store.dispatch(applyReplacedVersion(first.listReplacedVersions()[0]));
  await first.sync();
  await second.sync();

  expect(second.getPlanting()).toMatchObject({ notes: "Stale", harvests: [HARVEST] });
  expect(first.listReplacedVersions()).toEqual([]);
});

test("offers a purchase that the incoming seed source lacks", async () => {
  const phone = await createSyncedPhone();
  phone.store.dispatch(saveRecords({ seedSources: [SEED_SOURCE] }));
  await phone.sync();
  phone.desktop.saveChanges([
    { kind: "seedSource", record: { ...SEED_SOURCE, purchases: [], updatedAt: LATER_TIME } },
  ]);
  await phone.sync();

  phone.store.dispatch(applyReplacedVersion(phone.listReplacedVersions()[0]));

  expect(phone.store.getState().seedSources.get(SEED_SOURCE.id)?.purchases).toEqual(SEED_SOURCE.purchases);
});

test("offers an unsent edit that is replaced after unpairing and pairing again", async () => {
  const phone = await createSyncedPhone();
  phone.editPlanting({ notes: "Phone" });
  editOnDesktop(phone.desktop, { notes: "Desktop" });
  await phone.store.dispatch(unpairDesktop());
  await phone.store.dispatch(
    pairDesktop({ address: { host: "127.0.0.1", port: 1 }, code: STAND_IN_PAIRING_CODE }),
  );

  await phone.sync();

  expect(phone.listReplacedVersions()).toMatchObject([{ lostFields: ["notes"] }]);
});

test("keeps each replaced version of a record across later syncs", async () => {
  const phone = await createSyncedPhone();
  phone.editPlanting({ notes: "First" });
  editOnDesktop(phone.desktop, {});
  await phone.sync();
  phone.editPlanting({ notes: "Second" });
  editOnDesktop(phone.desktop, { updatedAt: "2026-09-05T00:00:00.000Z" });
  await phone.sync();

  await phone.sync();

  expect(phone.listReplacedVersions().map(({ change }) => change.record)).toMatchObject([
    { notes: "First" },
    { notes: "Second" },
  ]);
});

test("offers nothing when the desktop returns the phone's own edit after a lost reply", async () => {
  const phone = await createSyncedPhone();
  phone.editPlanting({ notes: "Phone", harvests: [HARVEST] });
  await phone.syncWithLostReply();

  await phone.sync();

  expect(phone.listReplacedVersions()).toEqual([]);
  expect(phone.store.getState().unsentChanges.size).toBe(0);
});

test("offers nothing when another phone undoes its own harvest", async () => {
  const { first, second } = await createTwoPhones();
  const receipt = second.editPlanting({ harvests: [HARVEST] });
  await second.sync();
  await first.sync();
  second.store.dispatch(undoChange(receipt));
  await second.sync();

  await first.sync();

  expect(first.getPlanting().harvests).toEqual([]);
  expect(first.listReplacedVersions()).toEqual([]);
});

test("offers nothing when a new planting is edited on the desktop after a lost reply", async () => {
  const phone = await createPairedPhone();
  phone.store.dispatch(saveRecords({ plantings: [buildPlanting({ createdAt: TEST_NOW.toISOString() })] }));
  await phone.syncWithLostReply();
  editOnDesktop(phone.desktop, { notes: "Desktop" });

  await phone.sync();

  expect(phone.listReplacedVersions()).toEqual([]);
});

test("offers nothing when the unsent edit was undone", async () => {
  const phone = await createSyncedPhone();
  phone.store.dispatch(undoChange(phone.editPlanting({ trayCount: 5 })));
  editOnDesktop(phone.desktop, { notes: "Desktop" });

  await phone.sync();

  expect(phone.listReplacedVersions()).toEqual([]);
});

test("offers nothing when the desktop edits the phone's version after a lost reply", async () => {
  const phone = await createSyncedPhone();
  phone.editPlanting({ trayCount: 5 });
  await phone.syncWithLostReply();
  editOnDesktop(phone.desktop, { notes: "Desktop" });

  await phone.sync();

  expect(phone.listReplacedVersions()).toEqual([]);
});
