import { fireEvent, screen } from "@testing-library/react-native";

import { selectOpenPlantings } from "@/store/plantings/plantingSelectors";
import { buildPlanting } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

const HARVEST_DAY = new Date(2026, 8, 9, 9, 0);
const FULL_CUT = { id: "cut-1", date: "2026-09-09", trayCount: 1, grams: 250, isSecondCut: false };

async function openDetail(overrides = {}, { now = HARVEST_DAY, otherPlantings = [], seedSources = [] } = {}) {
  const app = await renderApp({
    now,
    settings: { weightUnit: "g" },
    records: { plantings: [buildPlanting(overrides), ...otherPlantings], seedSources },
  });
  await app.navigate("PlantingDetail", { plantingId: "planting-1" });
  async function pressButtons(...names) {
    for (const name of names) {
      await app.user.press(screen.getByRole("button", { name }));
      await advanceTime(500);
    }
  }
  const getPlanting = (id = "planting-1") => app.store.getState().plantings.get(id);
  return { ...app, pressButtons, getPlanting };
}

function enterText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

function openSeries() {
  const otherPlantings = [buildPlanting({ id: "planting-2", plantDate: "2026-09-21", seriesId: "series-1" })];
  return openDetail({ plantDate: "2026-09-14", seriesId: "series-1" }, { otherPlantings });
}

describe("harvests", () => {
  test("cutting 2 of 10 trays for 600 g leaves 8 growing, at 300 g a tray", async () => {
    const { pressButtons } = await openDetail({ trayCount: 10 });

    await pressButtons("Mark harvested");
    await enterText("Trays cut", "2");
    await enterText("Yield", "600");
    await pressButtons("Save harvest");

    expect(screen.getByText("Still growing").parent).toHaveTextContent(/^8 trays/);
    expect(screen.getByText("Per tray").parent).toHaveTextContent(/^300 g/);
    expect(screen.getByText("Total yield").parent).toHaveTextContent(/^600 g/);
  });

  test("the second tap on Save harvest does not reopen the sheet", async () => {
    const { user, pressButtons } = await openDetail({ trayCount: 3 });
    await pressButtons("Mark harvested", "Decrease Trays cut");

    await user.press(screen.getByRole("button", { name: "Save harvest" }));
    await pressButtons("Mark harvested");

    expect(screen.queryByRole("button", { name: "Save harvest" })).toBeNull();
  });

  test("refuses more trays than remain", async () => {
    const { pressButtons, getPlanting } = await openDetail({ trayCount: 3 });

    await pressButtons("Mark harvested");
    await enterText("Trays cut", "4");
    await pressButtons("Save harvest");

    expect(screen.getByText("Enter a number of trays from 1 to 3.")).toBeOnTheScreen();
    expect(getPlanting().harvests).toEqual([]);
  });

  test("asks before closing a sheet with a typed weight", async () => {
    const { user, pressButtons } = await openDetail();

    await user.press(screen.getByRole("checkbox", { name: "Harvest opens" }));
    await enterText("Yield", "250");
    await pressButtons("Close", "Keep editing");

    expect(screen.getByLabelText("Yield")).toHaveDisplayValue("250");
  });

  test("corrects the weight of a recorded cut", async () => {
    const { pressButtons, getPlanting } = await openDetail({ harvests: [FULL_CUT] });

    await pressButtons(/1 tray · Wed, Sep 9/);
    await enterText("Yield", "205,5");
    await pressButtons("Save changes");

    expect(getPlanting().harvests).toEqual([{ ...FULL_CUT, grams: 205.5 }]);
  });

  test("adds a second cut to the total yield", async () => {
    const { pressButtons } = await openDetail({ harvests: [FULL_CUT] });

    await pressButtons("More actions", "Take a second cut");
    await enterText("Yield", "100");
    await pressButtons("Save second cut");

    expect(screen.getByText("Total yield").parent).toHaveTextContent(/^350 g/);
  });

  test("discards with a reason, and reopens", async () => {
    const { user, pressButtons, getPlanting } = await openDetail();

    await pressButtons("More actions", /Discard trays/);
    await user.press(screen.getByRole("radio", { name: "Mold" }));
    await pressButtons("Discard");
    expect(getPlanting().losses).toMatchObject([{ reason: "mold", trayCount: 1 }]);

    await pressButtons("More actions", /Reopen/);
    expect(screen.getByText("Ready to harvest")).toBeOnTheScreen();
  });
});

describe("timeline", () => {
  test.each([
    ["Planted today", "2026-09-03"],
    ["Planted on Tue, Sep 1", "2026-09-01"],
  ])("a late plant check answered with '%s' sets plantDate to %s", async (answer, expectedDate) => {
    const { user, pressButtons, getPlanting } = await openDetail({}, { now: new Date(2026, 8, 3, 9) });

    await user.press(screen.getByRole("checkbox", { name: "Plant and stack" }));
    await pressButtons(answer);

    expect(getPlanting()).toMatchObject({
      plantDate: expectedDate,
      completedEvents: { plant: expectedDate },
    });
  });

  test("One more day moves the harvest", async () => {
    const { pressButtons } = await openDetail();

    await pressButtons("One more day");

    expect(screen.getByRole("button", { name: "Harvest opens, Thu, Sep 10" })).toBeOnTheScreen();
  });

  test("the germination marker explains root hairs and links to the guide", async () => {
    const { pressButtons, navigationRef } = await openDetail();

    await pressButtons(/^Sprouts/);
    expect(screen.getByText(/root hair.*Mold/)).toBeOnTheScreen();

    await pressButtons("More in the grow guide");
    expect(navigationRef.getCurrentRoute().params).toEqual({ topic: "troubleshooting" });
  });

  test("shows the overdue tag after the harvest window", async () => {
    await openDetail({}, { now: new Date(2026, 8, 14, 9) });

    expect(screen.getByText("Overdue")).toBeOnTheScreen();
  });
});

describe("editing and deleting", () => {
  test("a new planting date recomputes the events", async () => {
    const { pressButtons } = await openDetail({ plantDate: "2026-09-10" });

    await pressButtons("More actions", "Edit planting", /^Planting date/);
    await enterText("Date (YYYY-MM-DD)", "2026-09-12");
    await pressButtons("Done", "Save changes");

    expect(screen.getByRole("button", { name: "Harvest opens, Sun, Sep 20" })).toBeOnTheScreen();
  });

  test("a seed lot can be cleared", async () => {
    const purchase = { id: "purchase-1", date: "2026-08-01", grams: 500, lotNumber: "R42" };
    const seedSource = {
      id: "source-1",
      varietyId: "radish",
      supplierName: "Seed shop",
      url: "",
      isAffiliate: false,
      purchases: [purchase],
      corrections: [],
      updatedAt: HARVEST_DAY.toISOString(),
      deleted: false,
    };
    const seedLot = { seedSourceId: seedSource.id, purchaseId: purchase.id, lotNumber: purchase.lotNumber };
    const { user, pressButtons, getPlanting } = await openDetail({ seedLot }, { seedSources: [seedSource] });

    await pressButtons("More actions", "Edit planting", /^Seed lot, /);
    await user.press(screen.getByRole("radio", { checked: false }));
    await pressButtons("Save changes");

    expect(getPlanting().seedLot).toBeUndefined();
  });

  test("deletes after a confirmation, and Undo restores the planting", async () => {
    const { pressButtons, getPlanting } = await openDetail();

    await pressButtons("More actions", "Delete planting");
    expect(getPlanting().deleted).toBe(false);
    await pressButtons("Delete");
    expect(getPlanting().deleted).toBe(true);
    await pressButtons("Undo");
    expect(getPlanting().deleted).toBe(false);
  });

  test.each([
    ["Change this one", ""],
    ["Change this and later", "Rack B"],
  ])("'%s' gives the later planting the label '%s'", async (answer, expectedLabel) => {
    const { pressButtons, getPlanting } = await openSeries();

    await pressButtons("More actions", "Edit planting");
    await enterText("Tray label", "Rack B");
    await pressButtons("Save changes", answer);

    expect([getPlanting().trayLabel, getPlanting("planting-2").trayLabel]).toEqual(["Rack B", expectedLabel]);
  });

  test.each([
    [[/Skip this one/], ["planting-2"]],
    [["Delete planting", "Delete this and later"], []],
  ])("%s in a series leaves %j", async (buttonNames, expectedIds) => {
    const { pressButtons, store } = await openSeries();

    await pressButtons("More actions", ...buttonNames);

    expect(selectOpenPlantings(store.getState()).map(({ id }) => id)).toEqual(expectedIds);
  });
});

test("a deleted planting shows an explanation that leads to Trays", async () => {
  const { pressButtons, navigationRef } = await openDetail({ deleted: true });

  await pressButtons("Show my trays");

  expect(navigationRef.getCurrentRoute().name).toBe("Trays");
});

test("a planting of an unknown variety keeps its timeline", async () => {
  await openDetail({ varietyId: "other-device", varietySnapshot: buildPlanting().varietySnapshot });

  expect(screen.getByText(/isn't in the handbook on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Lights on" })).toBeOnTheScreen();
});

test("says when One more day moves the harvest past a customer's delivery", async () => {
  const allocations = [{ orderId: "order-1", customerName: "Cafe", deliveryDate: "2026-09-09", grams: 200 }];
  const { pressButtons } = await openDetail({ allocations }, { now: new Date(2026, 8, 7, 9, 0) });
  expect(screen.getByText("Delivery Wed, Sep 9")).toBeOnTheScreen();

  await pressButtons("One more day");

  expect(screen.getByText("Misses the delivery on Wed, Sep 9")).toBeOnTheScreen();
});
