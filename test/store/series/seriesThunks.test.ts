import type { Planting } from "@/domain/plantings/planting";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { undoChange } from "@/store/records/recordThunks";
import { selectLaterSeriesPlantings } from "@/store/series/seriesSelectors";
import { deleteSeriesFrom, editSeriesFrom } from "@/store/series/seriesThunks";
import { buildPlanting } from "@/test/support/builders";
import { createTestStore } from "@/test/support/createTestStore";

const UNCHANGED_FIELDS = {
  plantDate: "2026-09-08",
  trayCount: 2,
  trayLabel: "",
  notes: "",
  seedGramsPerTray: 30,
};

async function createSeriesStore(thirdOverrides: Partial<Planting> = {}, now?: Date) {
  const seriesFields = { seriesId: "series-1", trayCount: 2, seedGramsPerTray: 30 };
  const plantings = [
    buildPlanting({ ...seriesFields, id: "first", plantDate: "2026-09-01" }),
    buildPlanting({ ...seriesFields, id: "second", plantDate: "2026-09-08" }),
    buildPlanting({ ...seriesFields, id: "third", plantDate: "2026-09-15", ...thirdOverrides }),
    buildPlanting({ id: "unrelated", plantDate: "2026-09-20" }),
  ];
  const { store } = await createTestStore({ now, records: { plantings } });
  const getFieldById = (field: keyof Planting) =>
    Object.fromEntries(
      selectAllPlantings(store.getState()).map((planting) => [planting.id, planting[field]]),
    );
  return { store, getFieldById };
}

test("lists the later plantings of the series in date order", async () => {
  const { store } = await createSeriesStore();

  expect(selectLaterSeriesPlantings(store.getState(), "first").map(({ id }) => id)).toEqual([
    "second",
    "third",
  ]);
});

test("lists nothing for a planting outside any series", async () => {
  const { store } = await createSeriesStore({ seriesId: undefined });

  expect(selectLaterSeriesPlantings(store.getState(), "third")).toEqual([]);
});

test("shifts this and later plantings by the same number of days", async () => {
  const { store, getFieldById } = await createSeriesStore();

  store.dispatch(editSeriesFrom("second", { ...UNCHANGED_FIELDS, plantDate: "2026-09-10" }));

  expect(getFieldById("plantDate")).toEqual({
    first: "2026-09-01",
    second: "2026-09-10",
    third: "2026-09-17",
    unrelated: "2026-09-20",
  });
});

test("applies only the changed fields to later plantings", async () => {
  const { store } = await createSeriesStore({ trayLabel: "Window" });

  store.dispatch(editSeriesFrom("second", { ...UNCHANGED_FIELDS, trayCount: 5 }));

  expect(store.getState().plantings.get("third")).toMatchObject({ trayCount: 5, trayLabel: "Window" });
});

test("applies a new seed amount and lot to later plantings", async () => {
  const { store } = await createSeriesStore();
  const seedFields = {
    seedGramsPerTray: 45,
    seedLot: { seedSourceId: "source-1", purchaseId: "purchase-1", lotNumber: "A7" },
  };

  store.dispatch(editSeriesFrom("second", { ...UNCHANGED_FIELDS, ...seedFields }));

  expect(store.getState().plantings.get("third")).toMatchObject(seedFields);
});

test("undoes an edit of this and later plantings with one receipt", async () => {
  const { store, getFieldById } = await createSeriesStore();

  store.dispatch(undoChange(store.dispatch(editSeriesFrom("second", { ...UNCHANGED_FIELDS, trayCount: 5 }))));

  expect(getFieldById("trayCount")).toMatchObject({ second: 2, third: 2 });
});

test("saves nothing when no field changed", async () => {
  const { store } = await createSeriesStore();

  expect(store.dispatch(editSeriesFrom("second", UNCHANGED_FIELDS))).toEqual([]);
});

test.each<[string, Partial<Planting>, Date?]>([
  ["sown", { completedEvents: { plant: "2026-09-15" } }, undefined],
  ["soaking", { presoakStartedAt: "2026-09-01" }, undefined],
  [
    "discarded",
    { losses: [{ id: "loss-1", date: "2026-09-01", trayCount: 2, reason: "unsold" }] },
    undefined,
  ],
  ["past its planting date", {}, new Date(2026, 8, 16)],
])("neither edits nor deletes a later planting that is %s", async (_name, overrides, now) => {
  const { store } = await createSeriesStore(overrides, now);
  const original = store.getState().plantings.get("third");

  store.dispatch(editSeriesFrom("second", { ...UNCHANGED_FIELDS, trayCount: 5 }));
  store.dispatch(deleteSeriesFrom("second"));

  expect(store.getState().plantings.get("third")).toBe(original);
});

test("deletes this and later plantings, and undoes it with one receipt", async () => {
  const { store, getFieldById } = await createSeriesStore();

  const receipt = store.dispatch(deleteSeriesFrom("second"));
  expect(getFieldById("deleted")).toEqual({ first: false, unrelated: false });

  store.dispatch(undoChange(receipt));
  expect(selectAllPlantings(store.getState())).toHaveLength(4);
});
