import { screen } from "@testing-library/react-native";

import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { advanceTime, renderApp } from "@/test/support/renderApp";

const PLANT_JOB_LABEL = "Plant and stack, Radish, Tue, Sep 1";

test("a planting saved at 23:45 keeps that day, also after a restart", async () => {
  const { user, navigate, restart } = await renderApp({ now: new Date(2026, 8, 1, 23, 45) });
  await navigate("NewPlanting", { varietyId: "radish" });
  await user.press(screen.getByRole("button", { name: "Save planting" }));
  await advanceTime();
  await user.press(screen.getByRole("button", { name: "Not now" }));
  expect(screen.getByRole("checkbox", { name: PLANT_JOB_LABEL })).toBeOnTheScreen();

  const { store } = await restart();

  expect(screen.getByRole("checkbox", { name: PLANT_JOB_LABEL })).toBeOnTheScreen();
  expect(selectAllPlantings(store.getState())).toMatchObject([{ plantDate: "2026-09-01" }]);
});
