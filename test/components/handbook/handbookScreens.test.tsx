import { screen } from "@testing-library/react-native";

import { getBundledVariety } from "@/dev/scenarios/samplePlanting";
import { pickTimings } from "@/domain/varieties/variety";
import { selectVarietyById, selectVarietyPreference } from "@/store/varieties/varietySelectors";
import { fillField, pressControl } from "@/test/components/handbook/formActions";
import { buildCustomVariety, buildPlanting } from "@/test/support/builders";
import { renderApp } from "@/test/support/renderApp";

const customVariety = buildCustomVariety();
const records = { customVarieties: [customVariety] };

async function openScreen(name, params, options = {}) {
  const app = await renderApp({ settings: { weightUnit: "g" }, ...options });
  await app.navigate(name, params);
  return app;
}

describe("Handbook", () => {
  test("combines filters, and clears them from the no-match state", async () => {
    await openScreen("Tabs", { screen: "Handbook" }, { records, settings: { textScale: 1.6 } });
    await pressControl("Sort and filter");
    await pressControl("My plants", "switch");
    await pressControl("Show 1 variety");
    expect(screen.getByRole("button", { name: /^Garden mix/ })).toBeOnTheScreen();
    // At textScale 1.6 the chips start collapsed.
    await pressControl(/Filters are on/);
    await pressControl("Hard", "checkbox");
    expect(screen.getByText("No varieties match")).toBeOnTheScreen();
    await pressControl("Clear filters");
    expect(screen.getByRole("button", { name: /^Alfalfa/ })).toBeOnTheScreen();
  });

  test("adds a variety with the name that had no match", async () => {
    const { restart } = await openScreen("Tabs", { screen: "Handbook" });
    await fillField("Search name or flavor", "Orach");
    await pressControl("Add plant: Orach");
    await fillField("Seeding rate", "20,5");
    await pressControl("Add a tip");
    await fillField("Tip 1", "Keep it cool.");
    await pressControl("Feathery", "radio");
    await pressControl("Save plant");

    expect(screen.getByRole("heading", { name: "Orach" })).toBeOnTheScreen();
    const { store } = await restart();
    expect([...store.getState().customVarieties.values()]).toMatchObject([
      {
        name: "Orach",
        seedingRateGPer1020: 20.5,
        tips: ["Keep it cool."],
        illustration: { leafShape: "frond" },
      },
    ]);
  });

  test("opens the troubleshooter through the grow guide", async () => {
    await openScreen("Tabs", { screen: "Handbook" });
    await pressControl(/Grow guide/);
    await pressControl(/Food safety/);
    await pressControl("Next: Fix a problem");
    await pressControl(/White fuzz/);
    expect(screen.getByText(/lie flat when misted/)).toBeOnTheScreen();
  });
});

describe("Variety Detail", () => {
  test("offers neither edit nor delete for a bundled variety", async () => {
    await openScreen("VarietyDetail", { varietyId: "radish" });
    expect(screen.queryByRole("button", { name: /^(Edit|Delete plant)$/ })).toBeNull();
  });

  test("opens New Planting with the variety", async () => {
    const { navigationRef } = await openScreen("VarietyDetail", { varietyId: "radish" });
    await pressControl("Plant this");
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "NewPlanting",
      params: { varietyId: "radish" },
    });
  });

  test("scales the seed amount to custom tray dimensions", async () => {
    await openScreen("VarietyDetail", { varietyId: "radish" });
    await pressControl(/Your tray size/);
    await pressControl("Other", "radio");
    await pressControl("Inches", "radio");
    await fillField("Width", "10");
    await fillField("Length", "8");
    await pressControl("Use this size");
    expect(screen.getByText("Seed for one 10 × 8 in tray").parent).toHaveTextContent(/^10 g/);
  });

  test("revalidates the tray dimensions when their unit changes", async () => {
    await openScreen("VarietyDetail", { varietyId: "radish" });
    await pressControl(/Your tray size/);
    await pressControl("Other", "radio");
    await fillField("Width", "2");
    await fillField("Length", "8");
    await pressControl("Use this size");
    expect(screen.getByRole("alert")).toHaveTextContent("Enter 2.6 to 152 cm.");
    await pressControl("Inches", "radio");
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("applies learned timings as a preference", async () => {
    const harvests = [{ id: "cut", date: "2026-08-12", trayCount: 1, isSecondCut: false }];
    const plantings = ["a", "b", "c"].map((id) => buildPlanting({ id, plantDate: "2026-08-01", harvests }));
    const { store } = await openScreen("VarietyDetail", { varietyId: "radish" }, { records: { plantings } });
    await pressControl(/11 days/);
    expect(selectVarietyPreference(store.getState(), "radish").timings.harvestMinDays).toBe(11);
    expect(screen.getByText("Your values")).toBeOnTheScreen();
  });

  test("marks estimated values", async () => {
    const variety = buildCustomVariety({ estimatedFields: ["germinationDays"] });
    await openScreen("VarietyDetail", { varietyId: variety.id }, { records: { customVarieties: [variety] } });
    expect(screen.getByText("~3 days")).toBeOnTheScreen();
    expect(screen.getByText("typical")).toBeOnTheScreen();
  });

  test("shows a preference until it is reset", async () => {
    const radish = getBundledVariety("radish");
    const timings = { ...pickTimings(radish), harvestMinDays: 10 };
    const varietyPreferences = [{ id: "radish", timings, updatedAt: radish.updatedAt, deleted: false }];
    await openScreen("VarietyDetail", { varietyId: "radish" }, { records: { varietyPreferences } });
    expect(screen.getByText("10–12 days")).toBeOnTheScreen();
    expect(screen.getByText("handbook: Day 8")).toBeOnTheScreen();
    await pressControl("Go back to handbook values");
    expect(screen.getByText("8–12 days")).toBeOnTheScreen();
  });

  test("duplicates a bundled variety", async () => {
    await openScreen("VarietyDetail", { varietyId: "radish" });
    await pressControl("Duplicate");
    await pressControl("Save plant");
    expect(screen.getByRole("heading", { name: "Radish (copy)" })).toBeOnTheScreen();
  });

  test("deletes an unused variety after a confirmation, with undo", async () => {
    const { store } = await openScreen("VarietyDetail", { varietyId: customVariety.id }, { records });
    await pressControl("Delete plant");
    await pressControl("Delete");
    expect(selectVarietyById(store.getState(), customVariety.id)).toBeUndefined();
    await pressControl("Undo");
    expect(selectVarietyById(store.getState(), customVariety.id)).toBeDefined();
  });

  test("explains an unknown varietyId", async () => {
    await openScreen("VarietyDetail", { varietyId: "unknown" });
    expect(screen.getByText("Not in this handbook")).toBeOnTheScreen();
  });
});

describe("Variety Editor", () => {
  test("shows an edit on Variety Detail", async () => {
    await openScreen("VarietyDetail", { varietyId: customVariety.id }, { records });
    await pressControl("Edit");
    await fillField("Last harvest day", "15");
    expect(screen.getByText("day 8–15")).toBeOnTheScreen();
    await pressControl("Save plant");
    expect(screen.getByText("8–15 days")).toBeOnTheScreen();
  });

  test("clears the harvest error when another timing restores the order", async () => {
    await openScreen("VarietyEditor");
    await fillField("Stacked", "9");
    await pressControl("Save plant");
    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
    expect(screen.getByText(/^Harvest can't start/)).toBeOnTheScreen();
    await fillField("Stacked", "2");
    expect(screen.queryByText(/^Harvest can't start/)).toBeNull();
  });

  test("returns to the form that opened it", async () => {
    const { navigate, navigationRef } = await openScreen("NewPlanting", { varietyId: "radish" });
    await navigate("VarietyEditor", { name: "Orach" });
    await fillField("Seeding rate", "20");
    await pressControl("Save plant");
    expect(navigationRef.getCurrentRoute().name).toBe("NewPlanting");
  });

  test("asks before discarding an edit", async () => {
    await openScreen("VarietyEditor");
    await fillField("Name", "Orach");
    await pressControl("Back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("warns about a nightshade name", async () => {
    await openScreen("VarietyEditor", { name: "Cherry tomato" });
    expect(screen.getByRole("alert")).toHaveTextContent(/nightshades/);
  });

  test("fills in the chosen lookup match", async () => {
    await openScreen("VarietyEditor", { name: "Red kale" });
    await pressControl("Look up scientific name");
    await pressControl(/Brassica napus/);
    expect(screen.getByLabelText("Scientific name")).toHaveDisplayValue("Brassica napus");
  });

  test.each([
    ["no match", true, /^No plant found for “Orach”/],
    ["a failure", false, "Lookup needs internet; enter manually"],
  ])("reports %s of the lookup", async (_description, isOnline, expectedMessage) => {
    const { services } = await openScreen("VarietyEditor", { name: "Orach" });
    services.network.isOnline = isOnline;
    await pressControl("Look up scientific name");
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("sends no lookup for a blank name", async () => {
    const { services } = await openScreen("VarietyEditor");
    await pressControl("Look up scientific name");
    expect(screen.getByText("Enter the plant's name first.")).toBeOnTheScreen();
    expect(services.taxonomyLookup.searchedNames).toEqual([]);
  });
});
