import { screen } from "@testing-library/react-native";

import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { buildPlanting } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

async function pickFile(text) {
  const app = await renderApp({ settings: { hasAnsweredNotificationPrompt: true } });
  await app.navigate("ImportSpreadsheet");
  app.services.files.setNextPickedFile("log.csv", text);
  await app.user.press(screen.getByRole("button", { name: "Choose a file" }));
  await advanceTime();
  return app;
}

test("shares a dated file of plantings and one of jobs", async () => {
  const { navigate, user, services } = await renderApp({ records: { plantings: [buildPlanting()] } });
  await navigate("Spreadsheets");

  await user.press(screen.getByRole("button", { name: "Export Plantings, 1 planting" }));
  await user.press(screen.getByRole("button", { name: /Export Upcoming jobs/ }));

  expect(services.files.sharedFiles.map((file) => file.name)).toEqual([
    "traylight-plantings-2026-09-01.csv",
    "traylight-jobs-2026-09-01.ics",
  ]);
});

test("stores nothing before confirmation, and undoes the import", async () => {
  const { store, user } = await pickFile("Crop,Sow date\nRadish,2026-08-30");
  expect(selectAllPlantings(store.getState())).toEqual([]);

  await user.press(screen.getByRole("button", { name: "Add 1 planting" }));
  expect(selectAllPlantings(store.getState())).toHaveLength(1);

  await user.press(screen.getByRole("button", { name: "Undo import" }));
  expect(selectAllPlantings(store.getState())).toEqual([]);
});

test("says that the import is not saved when its write fails", async () => {
  const { services, user } = await pickFile("Crop,Sow date\nRadish,2026-08-30");
  services.storage.interruptAfter(0);

  await user.press(screen.getByRole("button", { name: "Add 1 planting" }));

  expect(screen.getByText("The import isn't saved yet")).toBeOnTheScreen();
});

test("blocks the import until the date order is answered", async () => {
  const { store, user } = await pickFile("Crop,Sow date\nRadish,03/04/2026");
  expect(screen.getByRole("button", { name: "Answer the question first" })).toBeDisabled();

  await user.press(screen.getByRole("radio", { name: /Apr 3, 2026/ }));
  await user.press(screen.getByRole("button", { name: "Add 1 planting" }));

  expect(selectAllPlantings(store.getState())).toMatchObject([{ plantDate: "2026-04-03" }]);
});

test("maps an unknown crop to a variety", async () => {
  const { store, user } = await pickFile("Crop,Sow date\nMoon beans,2026-08-30");

  await user.press(screen.getByRole("button", { name: /Moon beans/ }));
  await user.press(screen.getByRole("button", { name: /^Alfalfa/ }));
  await user.press(screen.getByRole("button", { name: "Add 1 planting" }));

  expect(selectAllPlantings(store.getState())).toMatchObject([{ varietyId: "alfalfa" }]);
});

test("says how to save an Excel workbook as CSV", async () => {
  await pickFile("PK\u0003\u0004");

  expect(screen.getByText(/In Excel choose Save As/)).toBeOnTheScreen();
});
