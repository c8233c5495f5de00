import { screen } from "@testing-library/react-native";

import { buildPlanting } from "@/test/support/builders";
import { renderApp } from "@/test/support/renderApp";

async function startPresoak() {
  const pea = buildPlanting({
    varietyId: "pea",
    plantDate: "2026-09-04",
    timings: { presoakHours: 12, stackDays: 3, blackoutDays: 2, harvestMinDays: 8, harvestMaxDays: 12 },
  });
  const app = await renderApp({ records: { plantings: [pea] } });
  await app.navigate("PlantingDetail", { plantingId: pea.id });
  await app.user.press(screen.getByRole("button", { name: "Presoak started today" }));
  return app;
}

test("a 12-hour presoak moves the planting date to today, sets presoaking and shifts the events", async () => {
  const { store } = await startPresoak();

  expect(store.getState().plantings.get("planting-1").plantDate).toBe("2026-09-01");
  expect(screen.getByText("Presoaking")).toBeOnTheScreen();
  expect(screen.getByText(/^Drain on Tue, Sep 1, 9:00\sPM$/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Soak the seed" })).toBeChecked();
  for (const name of [
    "Plant and stack, Tue, Sep 1 · today",
    "Unstack, keep dark, Fri, Sep 4",
    "Lights on, Sun, Sep 6",
    "Harvest opens, Wed, Sep 9",
    "Last day to harvest, Sun, Sep 13",
  ]) {
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
  expect(screen.queryByRole("button", { name: "Presoak started today" })).toBeNull();
});

test("Undo restores the planting date and the presoak button", async () => {
  const { user } = await startPresoak();

  await user.press(screen.getByRole("button", { name: "Undo" }));

  expect(screen.getByRole("button", { name: "Plant and stack, Fri, Sep 4" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Presoak started today" })).toBeOnTheScreen();
});
