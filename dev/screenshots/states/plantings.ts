import type { Page } from "@playwright/test";

import { navigateTo } from "@/dev/browser/previewPage";
import { createSamplePlanting } from "@/dev/scenarios/samplePlanting";
import type { ScreenState } from "@/dev/screenshots/screenState";
import { dataChanged } from "@/store/records/recordActions";

async function openDetail(
  page: Page,
  plantingId: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await navigateTo(page, "PlantingDetail", { plantingId });
  for (const name of buttonNames) await page.getByRole("button", { name }).click();
}

async function cutOneTray(page: Page): Promise<void> {
  await openDetail(page, "home-radish", "Mark harvested", "Decrease Trays cut");
  await page.getByRole("textbox", { name: "Yield" }).fill("310");
}

/** Adds an overdue planting whose text and tray count are at their limits. */
async function addLongPlanting(page: Page): Promise<void> {
  const planting = createSamplePlanting(
    {
      id: "long",
      varietyId: "radish",
      plantDate: "2026-08-20",
      trayCount: 999,
      trayLabel: "Second rack from the door, top shelf, next to the small fan",
      notes: "Coco coir, fan on low. The back row dries out first.",
      allocations: [
        { orderId: "order", customerName: "Saturday market", deliveryDate: "2026-08-29", grams: 12_500 },
      ],
    },
    "2026-08-24",
  );
  const name = "Purple-stemmed radish from saved seed, spring selection no 2";
  const action = dataChanged({
    put: { plantings: [{ ...planting, varietySnapshot: { ...planting.varietySnapshot, name } }] },
  });
  await page.evaluate((change) => traylightPreview.store.dispatch(change), action);
}

const states: ScreenState[] = [
  { name: "trays-growing", scenario: "home", open: (page) => navigateTo(page, "Trays") },
  {
    name: "trays-finished",
    scenario: "farm",
    open: async (page) => {
      await navigateTo(page, "Trays");
      await page.getByRole("radio", { name: "Finished" }).click();
    },
  },
  { name: "trays-empty", scenario: "empty", open: (page) => navigateTo(page, "Trays") },
  { name: "planting-growing", scenario: "home", open: (page) => openDetail(page, "home-kale", /^Sprouts/) },
  {
    name: "planting-presoaking",
    scenario: "home",
    open: (page) => openDetail(page, "home-sunflower", "Presoak started today"),
  },
  {
    name: "planting-long-text",
    scenario: "empty",
    open: async (page) => {
      await addLongPlanting(page);
      await page.getByRole("button", { name: "Not now" }).click();
      await openDetail(page, "long");
    },
  },
  { name: "planting-harvest-sheet", scenario: "home", open: cutOneTray },
  {
    name: "planting-partly-harvested",
    scenario: "home",
    open: async (page) => {
      await cutOneTray(page);
      await page.getByRole("button", { name: "Save harvest" }).click();
    },
  },
  {
    name: "planting-menu",
    scenario: "home",
    open: (page) => openDetail(page, "home-arugula", "More actions"),
  },
  {
    name: "planting-discard-sheet",
    scenario: "home",
    open: (page) => openDetail(page, "home-broccoli", "More actions", "Discard trays"),
  },
  {
    name: "planting-edit",
    scenario: "home",
    open: (page) => navigateTo(page, "EditPlanting", { plantingId: "home-radish" }),
  },
];

export default states;
