import { fireEvent, screen } from "@testing-library/react-native";

import { buildPlanting } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

async function openTrays(plantings) {
  const app = await renderApp({ records: { plantings } });
  await app.navigate("Tabs", { screen: "Trays" });
  return app;
}

function buildFinishedPlantings(count) {
  const harvests = [{ id: "cut-1", date: "2026-08-20", trayCount: 1, isSecondCut: false }];
  const planting = buildPlanting({ plantDate: "2026-08-10", harvests });
  return Array.from({ length: count }, (_, index) => ({ ...planting, id: `finished-${index}` }));
}

test("a row opens its planting", async () => {
  const { user, navigationRef } = await openTrays([buildPlanting({ trayLabel: "Window" })]);

  await user.press(screen.getByRole("button", { name: /1 tray · Window/ }));
  await advanceTime();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "PlantingDetail",
    params: { plantingId: "planting-1" },
  });
});

test("a search that matches only another list offers that list", async () => {
  const { user } = await openTrays([
    buildPlanting(),
    buildPlanting({ id: "planting-2", varietyId: "pea", plantDate: "2026-09-20", trayLabel: "Cellar" }),
  ]);

  await fireEvent.changeText(screen.getByLabelText("Search by variety or label"), "cellar");
  await user.press(screen.getByRole("button", { name: "Look in Planned" }));

  expect(screen.getByRole("button", { name: /1 tray · Cellar/ })).toBeOnTheScreen();
});

test("the empty state opens New Planting", async () => {
  const { user, navigationRef } = await openTrays([]);

  await user.press(screen.getByRole("button", { name: "Plant a tray" }));
  await advanceTime();

  expect(navigationRef.getCurrentRoute().name).toBe("NewPlanting");
});

async function countFinishedRows(plantingCount) {
  const { user } = await openTrays(buildFinishedPlantings(plantingCount));
  await user.press(screen.getByRole("radio", { name: "Finished" }));
  await advanceTime();
  const rowCount = screen.getAllByText("Harvested").length;
  await screen.unmount();
  return rowCount;
}

test("mounts the same number of rows at 100 and at 20,000 plantings", async () => {
  expect(await countFinishedRows(20_000)).toBe(await countFinishedRows(100));
});
