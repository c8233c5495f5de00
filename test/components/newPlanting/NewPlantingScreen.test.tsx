import { act, fireEvent, screen } from "@testing-library/react-native";

import type { StackParams } from "@/components/navigation/routes";
import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { buildCustomVariety, buildPlanting } from "@/test/support/builders";
import type { TestOptions } from "@/test/support/createTestStore";
import { advanceTime, renderApp } from "@/test/support/renderApp";

async function openForm(params: StackParams["NewPlanting"], options?: TestOptions) {
  const app = await renderApp(options);
  await app.navigate("NewPlanting", params);

  async function press(name: string | RegExp, role = "button") {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTime();
  }

  async function pickDate(fieldName: RegExp, date: string) {
    await press(fieldName);
    await press(date);
    await press("Done");
  }

  return { ...app, press, pickDate, getPlantings: () => selectAllPlantings(app.store.getState()) };
}

async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

test("adds a plant with the searched name, and selects it on return", async () => {
  const { press } = await openForm(undefined);

  await enterText("Search varieties", "Orach");
  await press("Add plant");
  await enterText("Seeding rate", "20");
  await press("Save plant");

  expect(screen.getByRole("button", { name: /^Variety.*Orach/ })).toBeOnTheScreen();
});

test("saves the searched variety with every field, then returns to the Calendar", async () => {
  const { press, getPlantings, navigationRef } = await openForm(undefined);

  await enterText("Search varieties", "daikon");
  await press(/^Radish, Daikon/);
  await press("Increase Trays");
  await enterText("Tray label", "Rack A1");
  await enterText("Notes", "New soil");
  expect(screen.getByText("80 g seed")).toBeOnTheScreen();
  await press("Save planting");

  expect(getPlantings()).toMatchObject([
    { varietyId: "radish-daikon", trayCount: 2, trayLabel: "Rack A1", notes: "New soil" },
  ]);
  expect(navigationRef.getCurrentRoute()?.name).toBe("Calendar");
  expect(screen.getByText("Daikon radish is on your calendar")).toBeOnTheScreen();
});

test("saves one planting on a double tap", async () => {
  const { getPlantings } = await openForm({ varietyId: "radish" });
  const saveButton = screen.getByRole("button", { name: "Save planting" });

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await advanceTime();

  expect(getPlantings()).toHaveLength(1);
});

test.each(["radish", "pea"])("keeps the date of an open %s form over midnight", async (varietyId) => {
  const { services, press, getPlantings } = await openForm(
    { varietyId },
    { now: new Date(2026, 8, 1, 23, 58) },
  );

  await act(() => services.clock.setNow(new Date(2026, 8, 2, 0, 2)));
  await press("Save planting");

  expect(getPlantings()).toMatchObject([{ plantDate: "2026-09-01" }]);
});

test("requires a choice for a long soak dated today", async () => {
  const customVarieties = [buildCustomVariety({ presoakHours: 24 })];
  const { press, getPlantings } = await openForm({ varietyId: "custom-1" }, { records: { customVarieties } });

  await press("Save planting");
  expect(screen.getByText("Choose how to handle the presoak.")).toBeOnTheScreen();
  expect(getPlantings()).toEqual([]);

  await press("Starting now", "radio");
  expect(screen.queryByText("Choose how to handle the presoak.")).toBeNull();
  expect(screen.getByLabelText("Plant and stack, Wed, Sep 2")).toBeOnTheScreen();
});

test("works back from a harvest day, and says when the planting day has passed", async () => {
  const { press, pickDate } = await openForm({ varietyId: "radish" });
  await press("Ready by", "radio");

  await pickDate(/^Harvest day/, "2026-09-16");
  expect(screen.getByLabelText("Plant and stack, Tue, Sep 8")).toBeOnTheScreen();

  await pickDate(/^Harvest day/, "2026-09-05");
  expect(screen.getByText("That planting day has passed")).toBeOnTheScreen();

  await press("Plant today");
  expect(screen.getByLabelText("Plant and stack, Tue, Sep 1")).toBeOnTheScreen();
});

test("offers to check the past steps of a back-dated planting", async () => {
  const { press } = await openForm({ varietyId: "radish", plantDate: "2026-08-31" });
  expect(screen.getByLabelText("Plant and stack, Mon, Aug 31, done")).toBeOnTheScreen();

  await press("Check off past steps", "switch");

  expect(screen.getByLabelText("Plant and stack, Mon, Aug 31")).toBeOnTheScreen();
});

test("shows adjusted values in the next form, and resets them", async () => {
  const { press, navigate } = await openForm(
    { varietyId: "radish" },
    { settings: { hasAnsweredNotificationPrompt: true } },
  );
  await press(/^Adjust/);
  await press("Increase Days stacked");
  await enterText("Seed per tray", "30");
  await press("Save planting");

  await navigate("NewPlanting", { varietyId: "radish" });
  expect(screen.getByText("Your adjusted schedule")).toBeOnTheScreen();
  await press(/Your own: 4 days stacked, 30 g of seed a tray/);
  await press("Reset to handbook");

  expect(screen.getByLabelText("Seed per tray")).toHaveDisplayValue("25");
  expect(screen.getByLabelText("Unstack, keep dark, Fri, Sep 4")).toBeOnTheScreen();
});

test("refuses a series that ends after one year, and saves a shorter one", async () => {
  const { press, getPlantings } = await openForm({ varietyId: "radish" });
  await press("Repeat", "switch");

  await enterText("Plantings in all", "60");
  expect(screen.getByText("The last planting must be within one year of today.")).toBeOnTheScreen();

  await enterText("Plantings in all", "3");
  await press("Save 3 plantings");
  expect(getPlantings().map(({ plantDate }) => plantDate)).toEqual([
    "2026-09-01",
    "2026-09-08",
    "2026-09-15",
  ]);
});

test("applies learned timings only after a tap", async () => {
  const harvests = [{ id: "harvest-1", date: "2026-08-12", trayCount: 1, isSecondCut: false }];
  const plantings = ["a", "b", "c"].map((id) => buildPlanting({ id, plantDate: "2026-08-01", harvests }));
  const { press } = await openForm({ varietyId: "radish" }, { records: { plantings } });
  expect(screen.getByText("Your last 3 took 11 days, not 8")).toBeOnTheScreen();
  expect(screen.getByLabelText("Harvest, Sep 9 – Sep 13")).toBeOnTheScreen();

  await press("Use 11 days");

  expect(screen.getByLabelText("Harvest, Sep 12 – Sep 16")).toBeOnTheScreen();
  expect(screen.queryByText(/^Your last/)).toBeNull();
});

test("takes the variety's seed lot, and drops it with the variety", async () => {
  const seedSources = [
    {
      id: "source-1",
      varietyId: "radish",
      supplierName: "Seed shop",
      url: "",
      isAffiliate: false,
      purchases: [{ id: "purchase-1", date: "2026-08-01", grams: 500, lotNumber: "R-17" }],
      corrections: [],
      updatedAt: "2026-08-01T00:00:00.000Z",
      deleted: false,
    },
  ];
  const { press, getPlantings } = await openForm({ varietyId: "radish" }, { records: { seedSources } });
  expect(screen.getByRole("button", { name: /^Seed lot, .*R-17/ })).toBeOnTheScreen();

  await press("Variety, Radish");
  await press(/^Alfalfa/);
  await press("Save planting");

  expect(getPlantings().map(({ varietyId, seedLot }) => [varietyId, seedLot])).toEqual([
    ["alfalfa", undefined],
  ]);
});

test("warns when the trays exceed the rack's capacity", async () => {
  const { press } = await openForm({ varietyId: "radish" }, { settings: { rackSlotCount: 1 } });
  expect(screen.queryByText(/Over rack capacity on Sun, Sep 6/)).toBeNull();

  await press("Increase Trays");

  expect(screen.getByText(/Over rack capacity on Sun, Sep 6/)).toBeOnTheScreen();
});

test("asks before leaving an edited form", async () => {
  const { press } = await openForm({ varietyId: "radish" });
  await press("Increase Trays");

  await press("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
