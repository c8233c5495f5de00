import { screen } from "@testing-library/react-native";

import { selectAllPlantings } from "@/store/plantings/plantingSelectors";
import { buildPlanting } from "@/test/support/builders";
import { buildBlend, buildLine, buildOrder, buildYieldPreference } from "@/test/support/orderBuilders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

const NOW = new Date(2026, 8, 5, 9, 0);

async function openScreen(name, params, { settings = {}, ...records } = {}) {
  const app = await renderApp({
    now: NOW,
    records,
    settings: { hasAnsweredNotificationPrompt: true, weightUnit: "g", ...settings },
  });
  await app.navigate(name, params);
  async function pressControl(controlName, role = "button") {
    await app.user.press(screen.getByRole(role, { name: controlName }));
    await advanceTime();
  }
  return { ...app, pressControl, getPlantings: () => selectAllPlantings(app.store.getState()) };
}

describe("order editor", () => {
  test("saves a new order, after warning that it is too soon to grow", async () => {
    const { user, store, pressControl } = await openScreen("OrderEditor");
    await user.paste(screen.getByLabelText("Customer"), "Harbor Bistro");
    await pressControl(/^Item 1/);
    await pressControl(/^Arugula/);
    await user.paste(screen.getByLabelText("Amount 1"), "250,5");
    await pressControl(/^Delivery day/);
    await pressControl("2026-09-09");
    await pressControl("Done");
    expect(screen.getByText(/this order is ready on Tue, Sep 15/)).toBeOnTheScreen();

    await pressControl("Save order");

    expect([...store.getState().orders.values()]).toMatchObject([
      {
        customerName: "Harbor Bistro",
        firstDeliveryDate: "2026-09-09",
        lines: [{ productId: "arugula", amount: 250.5 }],
      },
    ]);
  });

  test("marks each missing field and saves nothing", async () => {
    const { store, pressControl } = await openScreen("OrderEditor");
    await pressControl("Save order");
    for (const message of [
      "Enter a name.",
      "Choose a variety.",
      "Choose a delivery day.",
      /^Enter a weight/,
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
    expect(store.getState().orders.size).toBe(0);
  });
});

test("a blend that an order uses cannot be deleted", async () => {
  const orders = [buildOrder({ lines: [buildLine({ productKind: "blend", productId: "blend-1" })] })];
  const { store, pressControl } = await openScreen(
    "BlendEditor",
    { blendId: "blend-1" },
    { orders, blends: [buildBlend()] },
  );
  await pressControl("Delete blend");
  expect(screen.getByText(/^Used by 1 order/)).toBeOnTheScreen();
  expect(store.getState().blends.get("blend-1").deleted).toBe(false);
});

describe("sowing plan", () => {
  test("asks for a missing yield, names its source and creates the planting", async () => {
    const { user, pressControl, getPlantings } = await openScreen("SowingPlan", undefined, {
      orders: [buildOrder()],
    });
    await pressControl("Enter yields");
    await user.paste(screen.getByLabelText("Radish"), "300");
    await pressControl("Save yields");
    expect(screen.getByText("300 g a tray, your estimate")).toBeOnTheScreen();

    await pressControl("Create 1 planting");

    expect(getPlantings()).toMatchObject([{ plantDate: "2026-09-08", trayCount: 4 }]);
    expect(screen.getByRole("button", { name: "Nothing to create" })).toBeDisabled();
  });

  test("names the first day over the rack's capacity, also once the plantings exist", async () => {
    const records = { orders: [buildOrder()], varietyPreferences: [buildYieldPreference()] };
    const { pressControl } = await openScreen("SowingPlan", undefined, {
      ...records,
      settings: { rackSlotCount: 3 },
    });
    expect(screen.getByText("Over rack capacity on Sun, Sep 13")).toBeOnTheScreen();

    await pressControl("Create 1 planting");

    expect(screen.getByText("Over rack capacity on Sun, Sep 13")).toBeOnTheScreen();
  });

  test("offers to drop the planting of a skipped delivery", async () => {
    const allocations = [
      { orderId: "order-1", customerName: "Harbor Bistro", deliveryDate: "2026-09-16", grams: 1000 },
    ];
    const plantings = [buildPlanting({ plantDate: "2026-09-08", trayCount: 4, allocations })];
    const { navigate, pressControl, getPlantings } = await openScreen(
      "OrderDetail",
      { orderId: "order-1" },
      { orders: [buildOrder()], plantings },
    );
    await pressControl("Skip Wed, Sep 16");
    await navigate("SowingPlan");
    await pressControl("Surplus (1)", "radio");

    await pressControl("Drop this planting");

    expect(getPlantings()).toEqual([]);
  });
});

test("rack space charts the use against the entered slots", async () => {
  const { user, pressControl } = await openScreen("RackSpace", undefined, {
    plantings: [buildPlanting({ trayCount: 12 })],
  });
  await pressControl("Set tray slots");
  await user.paste(screen.getByLabelText("Lit tray slots"), "10");
  await pressControl("Save");
  expect(screen.getByRole("img", { name: /Sep 6: 12 slots, over capacity/ })).toBeOnTheScreen();
});
