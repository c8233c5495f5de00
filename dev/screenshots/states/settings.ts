import type { Page } from "@playwright/test";

import { navigateTo } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";
import { explanationOpened } from "@/store/notifications/notificationsSlice";

async function setNotificationPermission(page: Page, isGranted: boolean): Promise<void> {
  await page.evaluate((value) => {
    const { notifier, lifecycle } = traylightPreview.services;
    notifier.permissionState = { isGranted: value, canAskAgain: false };
    notifier.exactAlarmStatus = value ? "denied" : "unsupported";
    lifecycle.emitForeground();
  }, isGranted);
}

const states: ScreenState[] = [
  {
    name: "settings",
    scenario: "home",
    open: async (page) => {
      await setNotificationPermission(page, true);
      await navigateTo(page, "Tabs", { screen: "Settings" });
    },
  },
  {
    name: "settings-tray-size",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "Tabs", { screen: "Settings" });
      await page.getByRole("button", { name: "Tray size" }).click();
    },
  },
  { name: "settings-appearance", scenario: "empty", open: (page) => navigateTo(page, "Appearance") },
  {
    name: "settings-reminders",
    scenario: "farm",
    open: async (page) => {
      await setNotificationPermission(page, true);
      await navigateTo(page, "Reminders");
    },
  },
  { name: "settings-reminders-off", scenario: "empty", open: (page) => navigateTo(page, "Reminders") },
  { name: "settings-about", scenario: "empty", open: (page) => navigateTo(page, "About") },
  {
    name: "settings-about-credits",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "About");
      await page.getByRole("button", { name: "Growing data" }).click();
      await page.getByRole("button", { name: "OpenDyslexic font" }).click();
    },
  },
  {
    name: "notifications-explanation",
    scenario: "home",
    open: async (page) => {
      await page.evaluate((action) => traylightPreview.store.dispatch(action), explanationOpened());
    },
  },
  { name: "notifications-denied", scenario: "home", open: (page) => setNotificationPermission(page, false) },
];

export default states;
