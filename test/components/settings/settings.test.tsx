import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "@/dev/fakes/createFakeServices";
import { QUARANTINE_KEY_PREFIX } from "@/store/persistence/storageKeys";
import { buildPlanting, TEST_NOW } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

const SUNFLOWER = buildPlanting({ varietyId: "sunflower", plantDate: "2026-09-02" });

async function renderWithReminders({
  services = createFakeServices({ now: TEST_NOW }),
  plantings = [SUNFLOWER],
} = {}) {
  services.notifier.permissionState = { isGranted: true, canAskAgain: true };
  const app = await renderApp({ services, records: { plantings } });

  async function press(role, name) {
    await app.user.press(screen.getByRole(role, { name }));
    await advanceTime();
  }

  async function respondToReminder(kind, action) {
    const { id, target } = services.notifier.pendingRecords.find((record) => record.kind === kind);
    await act(() => services.notifier.emitResponse({ notificationId: id, action, target }));
    await advanceTime();
  }

  return { ...app, press, respondToReminder };
}

describe("Settings", () => {
  test("keeps the weight unit and the week start across a restart", async () => {
    const { navigate, press, restart } = await renderWithReminders();
    await navigate("Tabs", { screen: "Settings" });
    await press("button", /Weight unit/);
    await press("radio", "Ounces");
    await press("button", /Week starts on/);
    await press("radio", "Monday");

    expect((await restart()).store.getState().settings).toMatchObject({ weightUnit: "oz", firstWeekday: 1 });
  });

  test.each([
    [0, "traylight/unrelated"],
    [1, `${QUARANTINE_KEY_PREFIX}1/traylight/settings`],
  ])("shows %i damaged-data rows when storage has the key %s", async (expectedCount, key) => {
    const { navigate, services } = await renderWithReminders();
    services.storage.entries.set(key, "{");
    await navigate("Tabs", { screen: "Settings" });
    expect(screen.queryAllByRole("button", { name: /damaged data/ })).toHaveLength(expectedCount);
  });
});

describe("Appearance", () => {
  test("selects the system's dark scheme at the first launch", async () => {
    const services = createFakeServices({ now: TEST_NOW });
    services.systemColorScheme = "dark";
    const { navigate } = await renderApp({ services });
    await navigate("Appearance");
    expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
  });

  test("gives the system's dialogs the color scheme of the theme", async () => {
    const { services } = await renderApp({ settings: { theme: "contrast" } });
    expect(services.lifecycle.nativeColorScheme).toBe("dark");
  });

  test("resizes only the sample during a drag, and saves on release", async () => {
    const { navigate, store } = await renderWithReminders({ plantings: [] });
    await navigate("Appearance");
    const slider = screen.getByLabelText("Text size");

    await fireEvent(slider, "slidingStart", 100);
    await fireEvent(slider, "valueChange", 160);
    expect(screen.getByText("Sunflower")).toHaveStyle({ fontSize: 24 });
    expect(store.getState().settings.textScale).toBe(1);

    await fireEvent(slider, "slidingComplete", 160);
    expect(store.getState().settings.textScale).toBe(1.6);
  });

  test("saves the text size, the font and the theme", async () => {
    const { navigate, press, store } = await renderWithReminders();
    await navigate("Appearance");
    await press("button", "Smaller text");
    await press("radio", "Dyslexia-friendly");
    await press("radio", "High contrast");

    expect(store.getState().settings).toMatchObject({ textScale: 0.95, font: "dyslexic", theme: "contrast" });
  });
});

describe("Reminders", () => {
  test("removes a reminder from the list when its kind is switched off", async () => {
    const { navigate, press } = await renderWithReminders();
    await navigate("Reminders");
    expect(screen.getByText("Soak Sunflower tonight")).toBeOnTheScreen();

    await press("switch", "Presoak reminders");

    expect(screen.queryByText("Soak Sunflower tonight")).toBeNull();
  });

  test("moves the digest to the chosen time", async () => {
    const { navigate, press } = await renderWithReminders();
    await navigate("Reminders");
    await press("button", /Send daily jobs at/);
    await fireEvent.changeText(screen.getByLabelText("Time (HH:MM)"), "05:30");
    await press("button", "Done");

    expect(screen.getByText(/Wed, Sep 2, 5:30\sAM/)).toBeOnTheScreen();
  });

  test("requests exact alarms where they are denied", async () => {
    const services = createFakeServices({ now: TEST_NOW });
    services.notifier.exactAlarmStatus = "denied";
    const { navigate, press } = await renderWithReminders({ services });
    await navigate("Reminders");

    await press("button", /On-time delivery/);

    expect(screen.getByText("Reminders arrive on the minute.")).toBeOnTheScreen();
  });
});

describe("a notification response", () => {
  test("for a digest opens the Calendar at its day, from any screen", async () => {
    const { navigate, navigationRef, respondToReminder } = await renderWithReminders();
    await navigate("About");

    await respondToReminder("digest", "open");

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "Calendar",
      params: { date: "2026-09-02" },
    });
    expect(navigationRef.getRootState().routes).toHaveLength(1);
  });

  test("for today's digest leaves the Calendar following midnight", async () => {
    const { services } = await renderWithReminders();
    const { target } = services.notifier.pendingRecords.find(({ kind }) => kind === "digest");
    await act(() => services.clock.setNow(new Date(2026, 8, 2, 7, 1)));
    await act(() => services.notifier.emitResponse({ notificationId: "1", action: "open", target }));

    await act(() => services.clock.setNow(new Date(2026, 8, 3, 9, 0)));
    await advanceTime();

    expect(screen.queryByRole("button", { name: "Back to today" })).toBeNull();
  });

  test("that launched the app opens its planting", async () => {
    const services = createFakeServices({ now: TEST_NOW });
    services.notifier.addResponseListener = (listener) => {
      listener({
        notificationId: "1",
        action: "open",
        target: { date: "2026-09-01", plantingIds: [SUNFLOWER.id] },
      });
      return () => undefined;
    };

    const { navigationRef } = await renderWithReminders({ services });

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "PlantingDetail",
      params: { plantingId: SUNFLOWER.id },
    });
  });

  test("hides an open sheet until its screen returns", async () => {
    const { navigate, press, respondToReminder } = await renderWithReminders();
    await navigate("Tabs", { screen: "Settings" });
    await press("button", /Weight unit/);

    await respondToReminder("harvestSoon", "open");
    expect(screen.queryByText("Ounces", { includeHiddenElements: true })).toBeNull();

    await press("button", "Back");
    expect(screen.getByText("Ounces")).toBeOnTheScreen();
  });

  test("keeps another planting's screen below the one that it opens", async () => {
    const { navigate, navigationRef, respondToReminder } = await renderWithReminders();
    await navigate("PlantingDetail", { plantingId: "other" });

    await respondToReminder("harvestSoon", "open");

    const plantingIds = navigationRef.getRootState().routes.map(({ params }) => params?.plantingId);
    expect(plantingIds).toEqual([undefined, "other", SUNFLOWER.id]);
  });

  test("with Done checks every reminded presoak", async () => {
    const { store, respondToReminder } = await renderWithReminders({
      plantings: [SUNFLOWER, { ...SUNFLOWER, id: "planting-2" }],
    });

    await respondToReminder("presoakReminder", "done");

    const plantings = [...store.getState().plantings.values()];
    expect(plantings.map(({ completedEvents }) => completedEvents.presoak)).toEqual([
      "2026-09-01",
      "2026-09-01",
    ]);
    expect(screen.getByText("2 soaks marked done")).toBeOnTheScreen();
  });
});

test("a render error is logged, and the crash screen exports it", async () => {
  const { navigate, press, services } = await renderWithReminders();
  // React reports a caught render error on the console.
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  // The screen throws because it requires `plantingId`.
  await navigate("PlantingDetail", undefined);
  consoleError.mockRestore();

  await press("button", "Export error log");

  expect(services.mailer.composedMails[0].attachment.text).toContain("ERROR Rendering");
});
