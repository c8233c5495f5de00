import { selectAllPlantings, selectFinishedPlantings } from "@/store/plantings/plantingSelectors";
import { dataChanged } from "@/store/records/recordActions";
import { saveRecords, undoChange } from "@/store/records/recordThunks";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

const getPlanting = (store) => store.getState().plantings.get("planting-1");
const savePlanting = (store, overrides) =>
  store.dispatch(saveRecords({ plantings: [buildPlanting(overrides)] }));

test("an edit is newer than a version from a clock that runs ahead", async () => {
  const { store } = await createTestStore({
    records: { plantings: [buildPlanting({ updatedAt: "2030-01-01T00:00:00.000Z" })] },
  });
  savePlanting(store, { trayCount: 2 });
  expect(getPlanting(store).updatedAt).toBe("2030-01-01T00:00:00.001Z");
});

test("an edit on a paired phone is marked for sync", async () => {
  const { store } = await createTestStore();
  store.dispatch(dataChanged({ sync: { desktop: { host: "127.0.0.1", port: 1 } } }));
  savePlanting(store);
  expect([...store.getState().unsentChanges.keys()]).toEqual(["planting:planting-1"]);
});

test("undoing an edit restores the previous values", async () => {
  const { store } = await createTestStore({ records: { plantings: [buildPlanting()] } });
  store.dispatch(undoChange(savePlanting(store, { trayCount: 2 })));
  expect(getPlanting(store).trayCount).toBe(1);
});

test("undoing a creation deletes the record", async () => {
  const { store } = await createTestStore();
  store.dispatch(undoChange(savePlanting(store)));
  expect(selectAllPlantings(store.getState())).toEqual([]);
});

test("undo leaves a record that was edited again", async () => {
  const { store } = await createTestStore();
  const receipt = savePlanting(store, { trayCount: 2 });
  savePlanting(store, { trayCount: 3 });
  store.dispatch(undoChange(receipt));
  expect(getPlanting(store)).toMatchObject({ trayCount: 3, deleted: false });
});

test("the finished list keeps its identity when an open planting changes", async () => {
  const losses = [{ id: "loss", date: "2026-09-01", trayCount: 1, reason: "mold" }];
  const { store } = await createTestStore({
    records: { plantings: [buildPlanting({ id: "finished", losses })] },
  });
  const finished = selectFinishedPlantings(store.getState());
  savePlanting(store);
  expect(selectFinishedPlantings(store.getState())).toBe(finished);
});
