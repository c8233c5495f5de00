import { rmSync } from "node:fs";

import { buildPlantingChange, createTestCompanion, readFormFields } from "@/test/desktop/testCompanion";
import { SEED_SOURCE } from "@/test/support/syncFixtures";

const EDIT_URL = "/planting/edit?id=planting-1";
const HARVEST_URL = "/planting/outcome?id=planting-1&kind=harvest";
const LATER = "2026-08-20T00:00:00.000Z";

async function createSyncedCompanion(changes: unknown[] = [buildPlantingChange()]) {
  const companion = createTestCompanion();
  await companion.postForm("/settings", { weightUnit: "g" });
  const phone = await companion.pairPhone();
  await phone.sync(changes);
  return { ...companion, ...phone };
}

describe("a new planting", () => {
  test("takes the handbook's recipe for its tray size, and is created once by a double submit", async () => {
    const { openForm, fetchRecords } = await createSyncedCompanion([]);
    const submit = await openForm("/plantings/new");
    const values = { varietyId: "radish", trayCount: "3", traySize: "1010" };
    await Promise.all([submit(values), submit(values)]);

    const { varietySnapshot, seedGramsPerTray } = buildPlantingChange().record;
    expect(await fetchRecords()).toMatchObject([
      { varietySnapshot, trayCount: 3, plantDate: "2026-09-01", seedGramsPerTray: seedGramsPerTray! / 2 },
    ]);
  });

  test("is created again when the same form is submitted with other values", async () => {
    const { openForm, fetchRecords } = await createSyncedCompanion([]);
    const submit = await openForm("/plantings/new");
    await submit({ varietyId: "radish" });
    await submit({ varietyId: "kale" });
    expect(await fetchRecords()).toMatchObject([{ varietyId: "radish" }, { varietyId: "kale" }]);
  });

  test.each([
    [{ varietyId: "" }, "Choose a variety."],
    [{ date: "" }, "Choose a valid date."],
    [{ date: "2028-01-01" }, "within one year"],
    [{ trayCount: "0" }, "from 1 to 999"],
    [{ seedPerTray: "1,250" }, "thousands or a decimal"],
  ])("with %j shows its error and keeps the typed values", async (invalidValues, expectedMessage) => {
    const { openForm, store } = await createSyncedCompanion([]);
    const values = { varietyId: "radish", notes: "\nTwo\nlines", ...invalidValues };
    const page = await (await (await openForm("/plantings/new"))(values)).text();
    expect(page).toContain(expectedMessage);
    expect(readFormFields(page)).toMatchObject(values);
    expect(store.records.size).toBe(0);
  });
});

describe("an edit", () => {
  test("keeps unknown fields at every depth, and rounds no weight", async () => {
    const harvests = [{ id: "cut", date: "2026-09-01", trayCount: 1, isSecondCut: false, grade: "A" }];
    const change = buildPlantingChange(
      { trayCount: 2, harvests, seedGramsPerTray: 28.3495 },
      { shelf: { level: 2 } },
    );
    const { openForm, fetchRecords } = await createSyncedCompanion([change]);
    await (
      await openForm(EDIT_URL)
    )({ trayLabel: "Rack B" });
    expect(await fetchRecords()).toEqual([
      { ...change.record, trayLabel: "Rack B", updatedAt: expect.any(String) },
    ]);
  });

  test("beats a version from a phone whose clock is ahead", async () => {
    const { openForm, fetchRecords } = await createSyncedCompanion([
      buildPlantingChange({ updatedAt: "2030-01-01T00:00:00.000Z" }),
    ]);
    await (
      await openForm(EDIT_URL)
    )({ notes: "Edited" });
    expect(await fetchRecords()).toMatchObject([{ notes: "Edited", updatedAt: "2030-01-01T00:00:00.001Z" }]);
  });

  test("keeps the other fields that a phone changed while the form was open", async () => {
    const { openForm, sync, fetchRecords } = await createSyncedCompanion();
    const submit = await openForm(EDIT_URL);
    await sync([buildPlantingChange({ notes: "From the phone", updatedAt: LATER })]);
    await submit({ trayLabel: "Rack B" });
    expect(await fetchRecords()).toMatchObject([{ notes: "From the phone", trayLabel: "Rack B" }]);
  });

  test("asks before it replaces a field that a phone changed while the form was open", async () => {
    const { openForm, postForm, sync, fetchRecords } = await createSyncedCompanion();
    const submit = await openForm(EDIT_URL);
    await sync([buildPlantingChange({ notes: "From the phone", updatedAt: LATER })]);

    const page = await (await submit({ notes: "From the page" })).text();
    expect(page).toContain("Changed to “From the phone”");
    expect(await fetchRecords()).toMatchObject([{ notes: "From the phone" }]);

    await postForm(EDIT_URL, readFormFields(page));
    expect(await fetchRecords()).toMatchObject([{ notes: "From the page" }]);
  });

  test("reads a weight in the unit that its form showed", async () => {
    const { openForm, postForm, fetchRecords } = await createSyncedCompanion();
    const submit = await openForm(EDIT_URL);
    await postForm("/settings", { weightUnit: "oz" });
    await submit({ seedWeight: "20,5" });
    expect(await fetchRecords()).toMatchObject([{ seedGramsPerTray: 20.5 }]);
  });

  test("keeps the typed values when the write fails", async () => {
    const { openForm, directory } = await createSyncedCompanion();
    const submit = await openForm(EDIT_URL);
    rmSync(directory, { recursive: true });
    const response = await submit({ notes: "Edited" });
    expect(response.status).toBe(500);
    expect(readFormFields(await response.text())).toMatchObject({ notes: "Edited" });
  });
});

describe.each([
  { url: EDIT_URL, change: buildPlantingChange(), values: { notes: "Typed" }, expected: { notes: "Typed" } },
  {
    url: HARVEST_URL,
    change: buildPlantingChange(),
    values: { weight: "180" },
    expected: { yieldGrams: 180 },
  },
  {
    url: `/seed-source?id=${SEED_SOURCE.id}`,
    change: { kind: "seedSource", record: SEED_SOURCE },
    values: { unit: "kg" },
    expected: { unit: "kg" },
  },
])("$url, when a phone deletes its record", ({ url, change, values, expected }) => {
  async function submitAfterDeletion() {
    const companion = await createSyncedCompanion([change]);
    const submit = await companion.openForm(url);
    await companion.sync([{ ...change, record: { ...change.record, deleted: true, updatedAt: LATER } }]);
    return { ...companion, page: await (await submit(values as Record<string, string>)).text() };
  }

  test("reports the deletion and stores nothing on the first submit", async () => {
    const { page, fetchRecords } = await submitAfterDeletion();
    expect(page).toContain("deleted on another device");
    expect(await fetchRecords()).toMatchObject([{ deleted: true }]);
  });

  test("restores the record with the typed values on the second submit", async () => {
    const { page, postForm, fetchRecords } = await submitAfterDeletion();
    await postForm(url, readFormFields(page));
    expect(await fetchRecords()).toMatchObject([{ ...expected, deleted: false }]);
  });

  test("answers 404 to a new GET", async () => {
    const { request } = await submitAfterDeletion();
    expect((await request(url)).status).toBe(404);
  });
});

describe("a step", () => {
  test("is checked and unchecked", async () => {
    const { postForm, fetchRecords } = await createSyncedCompanion();
    await postForm("/planting/check?id=planting-1&type=unstack&done=true");
    expect((await fetchRecords())[0].completedEvents).toEqual({ unstack: "2026-09-04" });
    await postForm("/planting/check?id=planting-1&type=unstack&done=false");
    expect((await fetchRecords())[0].completedEvents).toEqual({});
  });

  test("asks for the day of a late planting, and moves the schedule to today", async () => {
    const { postForm, fetchRecords } = await createSyncedCompanion([
      buildPlantingChange({ plantDate: "2026-08-30" }),
    ]);
    const url = "/planting/check?id=planting-1&type=plant&done=true";
    expect(await (await postForm(url)).text()).toContain("When did you plant it?");
    await postForm(`${url}&planted=today`);
    expect(await fetchRecords()).toMatchObject([
      { plantDate: "2026-09-01", completedEvents: { plant: "2026-09-01" } },
    ]);
  });

  test("moves by one day for a double submit of One more day", async () => {
    const { postForm, fetchRecords } = await createSyncedCompanion();
    const url = `/planting/shift?id=planting-1&direction=later&version=${buildPlantingChange().record.updatedAt}`;
    await Promise.all([postForm(url), postForm(url)]);
    expect(await fetchRecords()).toMatchObject([{ eventOffsetDays: { harvestStart: 1 } }]);
  });
});

describe("a harvest", () => {
  test("sets the status and the yield, and its removal clears them", async () => {
    const { openForm, postForm, fetchRecords } = await createSyncedCompanion();
    await (
      await openForm(HARVEST_URL)
    )({ weight: "180" });
    const [harvested] = await fetchRecords();
    expect(harvested).toMatchObject({ status: "harvested", harvestedOn: "2026-09-01", yieldGrams: 180 });

    await postForm(
      `/planting/outcome/remove?id=planting-1&outcomeId=${harvested.harvests[0].id}&version=${harvested.updatedAt}`,
    );
    const [reopened] = await fetchRecords();
    expect([reopened.status, reopened.harvestedOn, reopened.yieldGrams]).toEqual([
      "growing",
      undefined,
      undefined,
    ]);
  });

  test("is limited to the trays that remain", async () => {
    const { openForm } = await createSyncedCompanion([buildPlantingChange({ trayCount: 2 })]);
    const response = await (await openForm(HARVEST_URL))({ trayCount: "3" });
    expect(await response.text()).toContain("Enter a number of trays from 1 to 2.");
  });
});

describe("a deletion", () => {
  const url = `/record/delete?kind=planting&id=planting-1&version=${buildPlantingChange().record.updatedAt}`;

  test("leaves a tombstone, which Undo restores", async () => {
    const { postForm, fetchRecords } = await createSyncedCompanion();
    await postForm(url);
    expect(await fetchRecords()).toMatchObject([{ deleted: true }]);
    await postForm("/record/restore?kind=planting&id=planting-1");
    expect(await fetchRecords()).toMatchObject([{ deleted: false }]);
  });

  test("is refused when a phone changed the record after the page was loaded", async () => {
    const { postForm, sync, fetchRecords } = await createSyncedCompanion();
    await sync([buildPlantingChange({ notes: "From the phone", updatedAt: LATER })]);
    expect((await postForm(url)).headers.get("Location")).toContain("notice=outdated");
    expect(await fetchRecords()).toMatchObject([{ deleted: false }]);
  });
});

describe("a seed source", () => {
  test("is added with the phone's link and price rules", async () => {
    const { openForm, fetchRecords } = await createSyncedCompanion([]);
    await (
      await openForm("/seed-sources/new")
    )({ supplierName: " Seed shop ", url: "seeds.example", pricePerUnit: "12,5" });
    expect(await fetchRecords()).toMatchObject([
      { supplierName: "Seed shop", url: "https://seeds.example", pricePerUnit: 12.5 },
    ]);
  });

  test("keeps its custom variety, purchases and unknown fields in an edit", async () => {
    const purchases = [{ id: "lot", date: "2026-08-01", grams: 500, lotNumber: "A1" }];
    const record = {
      id: "1",
      varietyId: "custom-1",
      supplierName: "Seed shop",
      url: "",
      isAffiliate: true,
      purchases,
      rating: 5,
      deleted: false,
    };
    const { openForm, fetchRecords } = await createSyncedCompanion([
      { kind: "seedSource", record: { ...record, updatedAt: LATER } },
    ]);
    await (
      await openForm("/seed-source?id=1")
    )({ unit: "kg" });
    expect(await fetchRecords()).toMatchObject([{ ...record, unit: "kg" }]);
  });
});

test("the board lists the jobs of the requested week only", async () => {
  const { getPage } = await createSyncedCompanion([buildPlantingChange({ trayCount: 4 })]);
  expect(await getPage("/")).toContain("Unstack 4 trays of radish, keep dark");
  expect(await getPage("/?week=2026-10-01")).toContain("No jobs in this week");
});

test("the plantings list searches all plantings and shows 50 on a page", async () => {
  const changes = Array.from({ length: 60 }, (_, index) =>
    buildPlantingChange({ id: String(index), trayLabel: `Rack ${index}` }),
  );
  const { getPage } = await createSyncedCompanion(changes);
  const countRows = async (query: string) =>
    (await getPage(`/plantings?${query}`)).split("row-link").length - 1;
  expect([await countRows(""), await countRows("page=2"), await countRows("query=rack+59")]).toEqual([
    50, 10, 1,
  ]);
});
