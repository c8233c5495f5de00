import { act, screen } from "@testing-library/react-native";

import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { TEST_NOW } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

async function savePlanting(permissionState) {
  const services = createFakeServices({ now: TEST_NOW });
  services.notifier.permissionState = permissionState;
  const app = await renderApp({ services });
  await app.navigate("NewPlanting", { varietyId: "radish" });
  await pressButton(app, "Save planting");
  return app;
}

async function pressButton({ user }, name) {
  await user.press(screen.getByRole("button", { name }));
  await advanceTime();
}

test("with notifications denied, the planting is saved and a banner offers to open settings", async () => {
  const app = await savePlanting({ isGranted: false, canAskAgain: false });

  await pressButton(app, "Open settings");

  expect(app.services.links.settingsOpenCount).toBe(1);
  expect((await app.restart()).store.getState().plantings.size).toBe(1);
});

test("granting the permission in system settings removes the banner and schedules reminders", async () => {
  const { services } = await savePlanting({ isGranted: false, canAskAgain: false });

  services.notifier.permissionState = { isGranted: true, canAskAgain: true };
  await act(() => services.lifecycle.emitForeground());
  await advanceTime();

  expect(screen.queryByRole("button", { name: "Open settings" })).toBeNull();
  expect(services.notifier.pendingRecords).not.toEqual([]);
});

test("after Not now, the banner leads to the system prompt", async () => {
  const app = await savePlanting({ isGranted: false, canAskAgain: true });
  await pressButton(app, "Not now");
  expect(app.services.notifier.promptCount).toBe(0);

  await pressButton(app, "Turn on reminders");

  expect(app.services.notifier.pendingRecords).not.toEqual([]);
});
