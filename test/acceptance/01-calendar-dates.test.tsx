import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, renderApp } from "@/test/support/renderApp";

test("radish planted on 2026-09-01 has events on 09-04, 09-06, 09-09 and 09-13", async () => {
  const { user } = await renderApp({ now: new Date(2026, 8, 1, 9, 0) });
  await user.press(screen.getByRole("button", { name: "New planting" }));
  await advanceTime();
  await fireEvent.changeText(screen.getByLabelText("Search varieties"), "radish");
  await user.press(screen.getByRole("button", { name: /^Radish 8–12 days/ }));
  await user.press(screen.getByRole("button", { name: "Save planting" }));
  await advanceTime();
  await user.press(screen.getByRole("button", { name: "Not now" }));

  for (const dayLabel of [
    "Friday, Sep 4: Unstack Radish",
    "Sunday, Sep 6: Lights on Radish",
    "Wednesday, Sep 9: Harvest Radish",
    "Sunday, Sep 13: Last day to cut Radish",
  ]) {
    expect(screen.getByRole("radio", { name: dayLabel })).toBeOnTheScreen();
  }

  await user.press(screen.getByRole("button", { name: /^Radish, Plant,/ }));
  await advanceTime();

  for (const stepLabel of [
    "Unstack, keep dark, Fri, Sep 4",
    "Lights on, Sun, Sep 6",
    "Harvest opens, Wed, Sep 9",
    "Last day to harvest, Sun, Sep 13",
  ]) {
    expect(screen.getByRole("button", { name: stepLabel })).toBeOnTheScreen();
  }
});
