import { listReplacedPlantings } from "@/desktop/storage/records";
import { MS_PER_HOUR } from "@/domain/dates/localDate";
import { saveRecords } from "@/store/records/recordThunks";
import { BATCH_SIZE } from "@/store/sync/exchangeChanges";
import { pairDesktop } from "@/store/sync/pairing";
import { syncNow } from "@/store/sync/syncNow";
import { createTestCompanion } from "@/test/desktop/testCompanion";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

/** Returns a phone that has not received the harvest that was entered on the companion's page. */
async function enterDesktopHarvest() {
  const companion = createTestCompanion();
  const { store, services } = await createTestStore({ records: { plantings: [buildPlanting()] } });
  const onReply = jest.fn();
  services.network.fetch = (url, init) => companion.request(new URL(url).pathname, init).finally(onReply);
  const code = companion.pairing.getCode()!.digits;
  await store.dispatch(pairDesktop({ address: { host: "127.0.0.1", port: 1 }, code }));
  const sync = () => store.dispatch(syncNow());
  await sync();
  const submit = await companion.openForm("/planting/outcome?id=planting-1&kind=harvest");
  await submit({ trayCount: "1" });
  services.clock.advance(MS_PER_HOUR);

  function editPlanting(fields) {
    store.dispatch(
      saveRecords({ plantings: [{ ...store.getState().plantings.get("planting-1"), ...fields }] }),
    );
  }
  function fillFirstBatch() {
    const plantings = Array.from({ length: BATCH_SIZE }, (_, index) =>
      buildPlanting({ id: `other-${index}` }),
    );
    store.dispatch(saveRecords({ plantings }));
  }
  const listReplacedIds = () => listReplacedPlantings(companion.store).map(({ current }) => current.id);
  return { sync, onReply, editPlanting, fillFirstBatch, listReplacedIds };
}

test("reports a harvest replaced by an edit made during the sync that delivered it", async () => {
  const { sync, onReply, editPlanting, listReplacedIds } = await enterDesktopHarvest();
  onReply.mockImplementationOnce(() => editPlanting({ notes: "Phone" }));
  await sync();

  await sync();

  expect(listReplacedIds()).toEqual(["planting-1"]);
});

test("reports a harvest replaced by the second request of a sync", async () => {
  const { sync, editPlanting, fillFirstBatch, listReplacedIds } = await enterDesktopHarvest();
  fillFirstBatch();
  editPlanting({ notes: "Phone" });

  await sync();

  expect(listReplacedIds()).toEqual(["planting-1"]);
});

test("does not report a received harvest that the second request removes", async () => {
  const { sync, editPlanting, fillFirstBatch, listReplacedIds } = await enterDesktopHarvest();
  await sync();
  fillFirstBatch();
  editPlanting({ harvests: [] });

  await sync();

  expect(listReplacedIds()).toEqual([]);
});
