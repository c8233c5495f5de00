import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Planting } from "@/domain/plantings/planting";
import { buildPlanting } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

const LIT_EVENTS = { plant: "2026-09-01", unstack: "2026-09-04", lightsOn: "2026-09-06" };
const SOAK_GROUP = "Soak 1.2 kg of pea for 6 trays";

function renderCalendar(plantings: Planting[], now?: Date) {
  return renderApp({ now, records: { plantings }, settings: { calendarView: "month", weightUnit: "g" } });
}

function buildPeaPlantings(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPlanting({
      id: `pea-${index}`,
      varietyId: "pea",
      plantDate: "2026-09-02",
      seedGramsPerTray: 200,
      trayLabel: `Rack ${index}`,
    }),
  );
}

const getButton = (name: string | RegExp) => screen.getByRole("button", { name });
const getCheckbox = (name: string | RegExp) => screen.getByRole("checkbox", { name });
const getDay = (name: string | RegExp) => screen.getByRole("radio", { name });

describe("Calendar", () => {
  test("an easy first crop opens New Planting with that variety", async () => {
    const { user, navigationRef } = await renderApp();
    expect(screen.getByText("No plantings yet")).toBeOnTheScreen();
    await user.press(getButton(/^Plant Broccoli/));
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "NewPlanting",
      params: { varietyId: "broccoli" },
    });
  });

  test("checks a job from its row, and Undo reopens it", async () => {
    const { user } = await renderCalendar([buildPlanting({ trayLabel: "Window" })]);
    await user.press(getCheckbox("Plant and stack, Radish, Window, Tue, Sep 1"));
    expect(screen.getByText("All done for today")).toBeOnTheScreen();
    expect(screen.getByText("Check and water 1 tray")).toBeOnTheScreen();
    await user.press(getButton("Undo"));
    expect(screen.getByText("1 job left today")).toBeOnTheScreen();
  });

  test("one check renders no other row and no day cell again", async () => {
    const { user } = await renderCalendar(["A", "B", "C"].map((id) => buildPlanting({ id, trayLabel: id })));
    // A Pressable that renders again passes a new props object to its host element.
    const controls = [...screen.getAllByRole("checkbox"), ...screen.getAllByRole("radio")];
    const previousProps = controls.map((control) => control.props);

    const checkbox = getCheckbox(/^Plant and stack, Radish, B,/);
    await user.press(checkbox);

    const renderedControls = controls.filter((control, index) => control.props !== previousProps[index]);
    expect(renderedControls.map((control) => control.props.accessibilityLabel)).toEqual([
      checkbox.props.accessibilityLabel,
    ]);
    expect(screen.getByText("2 jobs left today")).toBeOnTheScreen();
  });

  test("the summary counts a ready tray as growing", async () => {
    await renderCalendar([
      buildPlanting({ id: "lit", trayCount: 3, completedEvents: LIT_EVENTS }),
      buildPlanting({
        id: "ready",
        trayCount: 2,
        plantDate: "2026-08-24",
        completedEvents: { lightsOn: "2026-08-29" },
      }),
    ]);
    expect(screen.getByText("5 trays growing · 2 ready to cut")).toBeOnTheScreen();
  });

  test("a row opens its planting", async () => {
    const { user, navigationRef } = await renderCalendar([buildPlanting()]);
    await user.press(getButton(/^Radish, Lights on/));
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "PlantingDetail",
      params: { plantingId: "planting-1" },
    });
  });

  test("New planting opens on the selected future day", async () => {
    const { user, navigationRef } = await renderCalendar([buildPlanting()]);
    await user.press(getDay("Friday, Sep 4: Unstack Radish"));
    await user.press(getButton("New planting"));
    expect(navigationRef.getCurrentRoute()?.params).toEqual({ plantDate: "2026-09-04" });
  });

  test("the date param selects a day, which shows its open harvest window", async () => {
    const { navigate } = await renderCalendar([buildPlanting()]);
    await navigate("Tabs", { screen: "Calendar", params: { date: "2026-09-11" } });
    expect(getDay(/^Friday, Sep 11/)).toBeChecked();
    expect(getButton(/^Radish, Ready to harvest.*until Sep 13/)).toBeOnTheScreen();
  });

  test("a swipe shows the next month, and Back to today returns", async () => {
    const { user } = await renderCalendar([buildPlanting()]);
    await act(() =>
      fireGestureHandler(getByGestureTestId("calendar-swipe"), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { state: State.END, translationX: -120 },
      ]),
    );
    await advanceTime();
    expect(screen.getByText("October 2026")).toBeOnTheScreen();
    await user.press(getButton("Back to today"));
    expect(getDay(/^Tuesday, Sep 1, today/)).toBeChecked();
  });

  test("stays collapsed to a week after a restart", async () => {
    const { user, restart } = await renderCalendar([buildPlanting()]);
    await user.press(getButton("September 2026, show one week"));
    await restart();
    expect(screen.getAllByRole("radio")).toHaveLength(7);
  });

  test.each([
    [17, "Due today"],
    [18, "Due now"],
  ])("at %i:00 today's presoak says %s", async (hour, expectedText) => {
    await renderCalendar(buildPeaPlantings(1), new Date(2026, 8, 1, hour));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("a busy day", () => {
  test("checks and unchecks an expanded group in one tap each", async () => {
    const { user } = await renderCalendar(buildPeaPlantings(6));
    await user.press(getButton(new RegExp(SOAK_GROUP)));
    await user.press(getCheckbox(SOAK_GROUP));
    expect(screen.getAllByRole("checkbox", { name: /^Soak the seed/, checked: true })).toHaveLength(6);
    await user.press(getCheckbox(SOAK_GROUP));
    expect(screen.getByText("6 jobs left today")).toBeOnTheScreen();
  });

  test("Mark all done skips harvests, and Undo reverses it", async () => {
    const readyPlanting = buildPlanting({
      plantDate: "2026-08-24",
      completedEvents: { lightsOn: "2026-08-29" },
    });
    const { user } = await renderCalendar([...buildPeaPlantings(6), readyPlanting]);
    await user.press(getButton("Mark all done, Today"));
    expect(screen.getByText("1 job left today")).toBeOnTheScreen();
    await user.press(getButton("Undo"));
    expect(screen.getByText("7 jobs left today")).toBeOnTheScreen();
  });

  test("asks once when the overdue jobs include late plantings", async () => {
    const plantings = ["A", "B"].map((id) => buildPlanting({ id }));
    const { user, store } = await renderCalendar(plantings, new Date(2026, 8, 7, 9));
    await user.press(getButton(/6 overdue jobs/));
    await user.press(getButton("Mark all done, Overdue"));
    await user.press(getButton("Planted as planned"));
    expect([...store.getState().plantings.values()].map((planting) => planting.completedEvents)).toEqual([
      LIT_EVENTS,
      LIT_EVENTS,
    ]);
  });

  test("a delivery day expands into each customer's packing list", async () => {
    const allocations = [
      { orderId: "order", customerName: "Corner cafe", deliveryDate: "2026-09-10", grams: 250 },
    ];
    const { user } = await renderCalendar(
      [buildPlanting({ completedEvents: LIT_EVENTS, allocations })],
      new Date(2026, 8, 10, 9),
    );
    await user.press(getButton(/Pack for 1 customer/));
    expect(screen.getByText("Corner cafe")).toBeOnTheScreen();
    expect(screen.getByText("250 g")).toBeOnTheScreen();
  });
});

describe("Work sheet", () => {
  async function openWorkSheet() {
    const app = await renderCalendar(buildPeaPlantings(6));
    await app.user.press(getButton("Work sheet"));
    await advanceTime();
    return app;
  }

  test("prints the day", async () => {
    const { user, services } = await openWorkSheet();
    await user.press(getButton("Print"));
    expect(services.printer.printedPages).toEqual([
      { html: expect.stringContaining(SOAK_GROUP), pdfFileName: null },
    ]);
  });

  test("shares the week as a PDF", async () => {
    const { user, services } = await openWorkSheet();
    await user.press(screen.getByRole("radio", { name: "Week" }));
    await user.press(getButton("Share as PDF"));
    expect(services.printer.printedPages).toEqual([
      { html: expect.stringContaining("Wednesday, Sep 2"), pdfFileName: "work-sheet-week-2026-08-30.pdf" },
    ]);
  });

  test("reports a failed print", async () => {
    const { user, services } = await openWorkSheet();
    services.printer.failPrint = true;
    await user.press(getButton("Print"));
    expect(screen.getByText(/could not be printed/)).toBeOnTheScreen();
  });

  test("a day without jobs has nothing to print", async () => {
    const { user } = await openWorkSheet();
    await user.press(getButton("Previous day"));
    expect(screen.getByText("No jobs on this day")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Print" })).toBeNull();
  });
});
