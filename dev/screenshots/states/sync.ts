import type { Page } from "@playwright/test";

import { navigateTo } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";
import { STAND_IN_PAIRING_CODE } from "@/dev/sync/memoryDesktop";
import { type StandInDesktop, startStandInDesktop } from "@/dev/sync/standInDesktop";

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

async function openScanSheet(page: Page, isGranted: boolean, canAskAgain: boolean): Promise<void> {
  await page.evaluate(
    (permissionState) => {
      traylightPreview.services.camera.permissionState = permissionState;
    },
    { isGranted, canAskAgain },
  );
  await navigateTo(page, "DesktopSync");
  await pressButton(page, "Scan the desktop's QR code");
}

async function fillPairingForm(page: Page, address: string): Promise<void> {
  await navigateTo(page, "DesktopSync");
  await page.getByRole("textbox", { name: "Host" }).fill(address);
  await page.getByRole("textbox", { name: "Pairing code" }).fill(STAND_IN_PAIRING_CODE);
}

/** Pairs with a new stand-in, waits for the first sync, runs `drive`, and stops the stand-in. */
async function openPaired(page: Page, drive?: (desktop: StandInDesktop) => Promise<void>): Promise<void> {
  const desktop = await startStandInDesktop();
  try {
    await fillPairingForm(page, `${desktop.address.host}:${desktop.address.port}`);
    await pressButton(page, "Pair");
    await page.getByText("Sync finished").waitFor();
    await drive?.(desktop);
  } finally {
    await desktop.stop();
  }
}

/** Replies inside the page, because Chromium logs a console error for each HTTP error. null never replies. */
function setReplyStatus(page: Page, status: number | null): Promise<void> {
  return page.evaluate((replyStatus) => {
    traylightPreview.services.network.fetch = () =>
      new Promise((resolve) => {
        if (replyStatus !== null) resolve(new Response("{}", { status: replyStatus }));
      });
  }, status);
}

function removeOneHarvest(desktop: StandInDesktop): void {
  const planting = [...desktop.records.values()]
    .flatMap(({ change }) => (change.kind === "planting" ? change.record : []))
    .find((record) => record.status === "harvested");
  if (planting === undefined) throw new Error("The scenario has no planting with status harvested");
  const updatedAt = new Date(Date.parse(planting.updatedAt) + 1).toISOString();
  desktop.saveChanges([
    { kind: "planting", record: { ...planting, status: "harvestReady", harvests: [], updatedAt } },
  ]);
}

const states: ScreenState[] = [
  { name: "sync-pairing", scenario: "home", open: (page) => navigateTo(page, "DesktopSync") },
  { name: "sync-camera-explanation", scenario: "home", open: (page) => openScanSheet(page, false, true) },
  { name: "sync-camera-denied", scenario: "home", open: (page) => openScanSheet(page, false, false) },
  { name: "sync-scanner", scenario: "home", open: (page) => openScanSheet(page, true, true) },
  {
    name: "sync-code-rejected",
    scenario: "home",
    open: async (page) => {
      await setReplyStatus(page, 401);
      await fillPairingForm(page, "127.0.0.1");
      await pressButton(page, "Pair");
      await page.getByText("Pairing code rejected.").waitFor();
    },
  },
  { name: "sync-finished", scenario: "home", open: openPaired },
  {
    name: "sync-in-progress",
    scenario: "home",
    open: (page) =>
      openPaired(page, async () => {
        await setReplyStatus(page, null);
        await pressButton(page, "Sync now");
      }),
  },
  {
    name: "sync-token-revoked",
    scenario: "home",
    open: (page) =>
      openPaired(page, async () => {
        await setReplyStatus(page, 401);
        await pressButton(page, "Sync now");
      }),
  },
  {
    name: "sync-replaced-harvest",
    scenario: "home",
    open: (page) =>
      openPaired(page, async (desktop) => {
        removeOneHarvest(desktop);
        await pressButton(page, "Sync now");
        await page.getByText("1 of your changes was replaced").waitFor();
      }),
  },
];

export default states;
