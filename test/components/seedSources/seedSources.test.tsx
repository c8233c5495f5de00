import { screen } from "@testing-library/react-native";

import type { Planting } from "@/domain/plantings/planting";
import type { SeedSource } from "@/domain/seeds/seedSource";
import { advanceTime, renderApp } from "@/test/support/renderApp";
import { buildPurchase, buildSeedSource, buildSowing } from "@/test/support/seedBuilders";

const DISCLOSURE = /^Affiliate link/;
const settings = { weightUnit: "g" as const };

async function renderSourceDetail(overrides: Partial<SeedSource>, plantings: Planting[] = []) {
  const app = await renderApp({
    settings,
    records: { seedSources: [buildSeedSource(overrides)], plantings },
  });
  await app.navigate("SeedSourceDetail", { seedSourceId: "source-1" });
  const pressButton = async (name: string | RegExp) => {
    await app.user.press(screen.getByRole("button", { name }));
    await advanceTime();
  };
  return { ...app, pressButton };
}

test("saves an affiliate source typed without a scheme, and opens it beside the disclosure", async () => {
  const { user, navigate, services } = await renderApp();
  await navigate("SeedSourceEditor", { varietyId: "radish" });
  await user.paste(screen.getByLabelText("Supplier name"), "Co-op");
  await user.paste(screen.getByLabelText("Link"), "example.com/radish");
  await user.press(screen.getByRole("switch", { name: "Affiliate link" }));
  await user.press(screen.getByRole("button", { name: "Save seed source" }));
  await advanceTime();

  await user.press(screen.getByRole("link", { name: /Open example.com/ }));
  expect(services.links.openedUrls).toEqual(["https://example.com/radish"]);
  expect(screen.getByText(DISCLOSURE)).toBeOnTheScreen();
});

test("refuses to open a stored link with another scheme", async () => {
  const { user, services } = await renderSourceDetail({ url: "tel:5550100" });
  await user.press(screen.getByRole("link", { name: /Link needs fixing/ }));
  expect(services.links.openedUrls).toEqual([]);
  expect(screen.getByText(/isn't a web address/)).toBeOnTheScreen();
});

test("says so when a link fails to open", async () => {
  const { user, services } = await renderSourceDetail({ url: "https://example.com" });
  services.links.openUrl = () => Promise.reject(new Error("No browser is installed"));
  await user.press(screen.getByRole("link", { name: /Open example.com/ }));
  expect(await screen.findByText(/Couldn't open the link/)).toBeOnTheScreen();
});

test("a purchase shows its balance and the day it runs out", async () => {
  const { user, pressButton } = await renderSourceDetail({}, [
    buildSowing("2026-09-01", 2),
    buildSowing("2026-09-08", 4),
  ]);
  await pressButton("Record a purchase");
  await user.paste(screen.getByLabelText(/^Weight(,|$)/), "0,5");
  await user.press(screen.getByRole("radio", { name: "kg" }));
  await pressButton("Save purchase");

  expect(screen.getByText("300 g left of 500 g")).toBeOnTheScreen();
  expect(screen.getByText(/Buy at least 100 g by Tue, Sep 8/)).toBeOnTheScreen();
});

test("weighing a lot replaces its balance", async () => {
  const { user, pressButton } = await renderSourceDetail({ purchases: [buildPurchase("A")] });
  await pressButton("I weighed it: Lot A");
  await user.paste(screen.getByLabelText(/^Seed left in the bag/), "640");
  await pressButton("Save weight");
  expect(screen.getByText("640 g left of 1 kg")).toBeOnTheScreen();
});

test("closing an edited purchase asks first", async () => {
  const { user, pressButton } = await renderSourceDetail({});
  await pressButton("Record a purchase");
  await user.paste(screen.getByLabelText("Lot number"), "A-17");
  await pressButton("Close");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Lot number")).toHaveDisplayValue("A-17");
});

test("deleting a source leaves a tombstone, and Undo restores it", async () => {
  const { store, pressButton } = await renderSourceDetail({});
  await pressButton("Delete seed source");
  await pressButton("Delete");
  expect(store.getState().seedSources.get("source-1")?.deleted).toBe(true);
  await pressButton("Undo");
  expect(store.getState().seedSources.get("source-1")?.deleted).toBe(false);
});

test("shares a lot's plantings and customers for a recall", async () => {
  const allocations = [
    { orderId: "order", customerName: "Salt & Vine", deliveryDate: "2026-09-03", grams: 200 },
  ];
  const { services, pressButton } = await renderSourceDetail(
    { purchases: [buildPurchase("A", { price: 20 })] },
    [buildSowing("2026-08-25", 2, "A", { allocations })],
  );
  await pressButton("Plantings: Lot A");
  await pressButton("Share for a recall");
  expect(services.files.sharedFiles[0]?.text.split("\n")).toEqual([
    "Seed lot report, Sep 1, 2026",
    "Lot A · Radish · Valley Seeds",
    "Bought Aug 1, 2026 · 800 g left of 1 kg",
    "",
    "Grown for",
    "- Salt & Vine · 1 delivery, Sep 3, 2026",
    "",
    "Plantings from this lot",
    "- Aug 25, 2026: Radish, 2 trays",
    "    for Salt & Vine, delivery Sep 3, 2026",
    "",
  ]);
});

test("shares the shopping list", async () => {
  const { services, navigate, pressButton } = await renderSourceDetail({ purchases: [buildPurchase("A")] }, [
    buildSowing("2026-09-08", 12, "A"),
  ]);
  await navigate("ShoppingList");
  await pressButton("Share list");
  expect(services.files.sharedFiles[0]?.text).toContain("- Radish: 200 g by Tue, Sep 8 · Valley Seeds");
});

test("finds a source by a lot number", async () => {
  const seedSources = [
    buildSeedSource({ purchases: [buildPurchase("RX-42")] }),
    buildSeedSource({ id: "source-2", varietyId: "pea" }),
  ];
  const { user, navigate } = await renderApp({ records: { seedSources } });
  await navigate("SeedSources");
  await user.paste(screen.getByLabelText("Search supplier, variety or lot"), "rx-42");
  await advanceTime();
  expect(screen.getAllByRole("button", { name: /Valley Seeds/ })).toHaveLength(1);
  expect(screen.getByRole("button", { name: /Radish/ })).toBeOnTheScreen();
});

test("a popular variety links to the retailer beside the disclosure", async () => {
  const { user, navigate, services } = await renderApp();
  await navigate("VarietyDetail", { varietyId: "radish" });
  await user.press(screen.getByRole("link", { name: /Search Amazon/ }));
  expect(services.links.openedUrls).toEqual(["https://www.amazon.com/s?k=Radish%20microgreens%20seeds"]);
  expect(screen.getByText(DISCLOSURE)).toBeOnTheScreen();
});

test("a new planting takes the lot that the grower chooses", async () => {
  const purchases = [buildPurchase("A"), buildPurchase("B", { date: "2026-08-20" })];
  const { user, store, navigate, pressButton } = await renderSourceDetail({ purchases });
  await navigate("NewPlanting", { varietyId: "radish" });
  await pressButton("Seed lot, Lot A");
  await user.press(screen.getByRole("radio", { name: "Lot B" }));
  await pressButton(/^Save/);
  expect([...store.getState().plantings.values()]).toMatchObject([{ seedLot: { purchaseId: "B" } }]);
});
