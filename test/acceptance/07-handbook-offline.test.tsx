import { screen } from "@testing-library/react-native";

import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { fillField, pressControl } from "@/test/components/handbook/formActions";
import { TEST_NOW } from "@/test/support/builders";
import { renderApp } from "@/test/support/renderApp";

test("searches the handbook and opens a variety while offline", async () => {
  const services = createFakeServices({ now: TEST_NOW });
  services.network.isOnline = false;
  const { navigate } = await renderApp({ services });
  await navigate("Tabs", { screen: "Handbook" });

  await fillField("Search name or flavor", "sunflower");
  expect(screen.queryByRole("button", { name: /^Alfalfa/ })).toBeNull();
  await pressControl(/^Sunflower, .*Medium, 8–10 days/);

  expect(screen.getByRole("heading", { name: "Sunflower" })).toBeOnTheScreen();
  expect(screen.getByText(/^Growing data: On The Grow/)).toBeOnTheScreen();
});
