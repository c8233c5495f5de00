import { flushStorage } from "@/store/persistence/flushStorage";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { saveRecords, undoChange } from "@/store/records/recordThunks";
import { importContent, previewContent } from "@/test/store/spreadsheets/previewContent";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore, reopenStore } from "@/test/support/createTestStore";

const LOG = "Crop,Sow date,Flats,Notes\nRadish,2026-08-30,2,café\n";
const DUPLICATE_ROW_LOG = `${LOG}Radish,2026-08-30,2,café\n`;

describe("storing", () => {
  test("imports two identical rows as two plantings", async () => {
    const { store } = await createTestStore();
    await importContent(store, DUPLICATE_ROW_LOG);
    expect(selectAllPlantings(store.getState())).toHaveLength(2);
  });

  describe.each([
    ["plantings", DUPLICATE_ROW_LOG],
    ["varieties", "Crop,Blackout,Seed (g)\nMoon beans,2,300\nRadish,1,1 oz"],
  ])("of %s", (_kind, text) => {
    test("a second import adds nothing", async () => {
      const { store } = await createTestStore();
      await importContent(store, text);
      expect((await previewContent(text, { store })).reasons).toEqual(["alreadyPresent", "alreadyPresent"]);
    });

    test("an import after Undo adds the rows again", async () => {
      const { store } = await createTestStore();
      store.dispatch(undoChange(await importContent(store, text)));
      expect((await previewContent(text, { store })).records).toHaveLength(2);
    });
  });

  test("recognizes an imported planting that was edited since", async () => {
    const { store } = await createTestStore();
    const [{ saved }] = await importContent(store, LOG);
    store.dispatch(saveRecords({ plantings: [{ ...saved, trayCount: 5 }] }));
    expect((await previewContent(LOG, { store })).reasons).toEqual(["alreadyPresent"]);
  });

  test("counts a planting that was entered by hand", async () => {
    const { store } = await createTestStore({
      records: { plantings: [buildPlanting({ plantDate: "2026-08-30", trayCount: 2 })] },
    });
    expect((await previewContent(DUPLICATE_ROW_LOG, { store })).records).toHaveLength(1);
  });

  test("an interruption at any write leaves none of the rows or all of them", async () => {
    const text = `Crop,Sown\n${"Radish,2026-08-30\n".repeat(12)}`;
    const plantingCounts = new Set();
    let isStored = false;
    for (let keyCount = 0; !isStored; keyCount += 1) {
      const { store, services } = await createTestStore({ records: { plantings: [buildPlanting()] } });
      services.storage.interruptAfter(keyCount);
      await importContent(store, text);
      isStored = await store.dispatch(flushStorage());

      plantingCounts.add((await reopenStore(services)).getState().plantings.size);
    }
    expect([...plantingCounts]).toEqual([1, 13]);
  });
});
