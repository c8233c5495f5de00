import { screen } from "@testing-library/react-native";

import { toLocalInstant } from "@/domain/dates/localDate";
import { advanceTime, renderApp } from "@/test/support/renderApp";

test("a variety with presoakHours 8, dated tomorrow, gets a reminder at 18:00 and a presoak event today", async () => {
  const { user, navigate, services } = await renderApp({ now: toLocalInstant("2026-09-01", "09:00") });
  await navigate("NewPlanting", { varietyId: "sunflower", plantDate: "2026-09-02" });

  await user.press(screen.getByRole("button", { name: "Save planting" }));
  await advanceTime();
  expect(services.notifier.promptCount).toBe(0);
  await user.press(screen.getByRole("button", { name: "Turn on reminders" }));
  await advanceTime();

  expect(services.notifier.pendingRecords.filter(({ kind }) => kind === "presoakReminder")).toMatchObject([
    { fireAt: toLocalInstant("2026-09-01", "18:00").toISOString(), title: "Soak Sunflower tonight" },
  ]);
  await navigate("Tabs", { screen: "Calendar", params: { date: "2026-09-01" } });
  expect(screen.getByRole("checkbox", { name: "Soak the seed, Sunflower, Tue, Sep 1" })).not.toBeChecked();
});
