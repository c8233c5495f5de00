import { screen } from "@testing-library/react-native";

import { fillField, pressControl } from "@/test/components/handbook/formActions";
import { renderApp } from "@/test/support/renderApp";

const HARVEST_ERROR = "Harvest can't start before the stacking and blackout days are over.";

test("blocks saving while stackDays plus blackoutDays exceeds harvestMinDays", async () => {
  const { navigate, store } = await renderApp();
  await navigate("Tabs", { screen: "Handbook" });
  await pressControl("Add plant");
  await fillField("Name", "Orach");
  await fillField("Seeding rate", "20");
  await fillField("Stacked", "4");
  await fillField("Blackout", "2");
  await fillField("First harvest day", "5");

  await pressControl("Save plant");

  expect(screen.getByRole("alert")).toHaveTextContent(HARVEST_ERROR);
  expect(screen.getByLabelText("First harvest day")).toHaveProp("accessibilityHint", HARVEST_ERROR);
  expect(store.getState().customVarieties.size).toBe(0);
});
