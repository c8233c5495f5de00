import { screen } from "@testing-library/react-native";

import { selectVarietyById } from "@/store/varieties/varietySelectors";
import { pressControl } from "@/test/components/handbook/formActions";
import { buildCustomVariety, buildPlanting } from "@/test/support/builders";
import { renderApp } from "@/test/support/renderApp";

test("blocks deleting a custom variety that two plantings use", async () => {
  const variety = buildCustomVariety();
  const plantings = ["first", "second"].map((id) => ({ ...buildPlanting({ id }), varietyId: variety.id }));
  const { navigate, store } = await renderApp({ records: { customVarieties: [variety], plantings } });
  await navigate("VarietyDetail", { varietyId: variety.id });

  await pressControl("Delete plant");

  expect(screen.getByText("Used by 2 plantings")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  expect(selectVarietyById(store.getState(), variety.id)).toBeDefined();
});
