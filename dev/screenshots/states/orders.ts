import type { Page } from "@playwright/test";

import { navigateTo, waitForIdle } from "@/dev/browser/previewPage";
import type { ScreenState } from "@/dev/screenshots/screenState";

async function tapControl(page: Page, role: "button" | "radio", name: string | RegExp): Promise<void> {
  await page.getByRole(role, { name }).first().click();
  await waitForIdle(page);
}

const states: ScreenState[] = [
  { name: "orders", scenario: "farm", open: (page) => navigateTo(page, "Orders") },
  { name: "orders-empty", scenario: "empty", open: (page) => navigateTo(page, "Orders") },
  {
    name: "order-detail",
    scenario: "farm",
    open: (page) => navigateTo(page, "OrderDetail", { orderId: "order-1" }),
  },
  {
    name: "order-editor",
    scenario: "farm",
    open: (page) => navigateTo(page, "OrderEditor", { orderId: "order-1" }),
  },
  {
    name: "order-blend-editor",
    scenario: "farm",
    open: (page) => navigateTo(page, "BlendEditor", { blendId: "blend-house" }),
  },
  {
    name: "order-editor-errors",
    scenario: "empty",
    open: async (page) => {
      await navigateTo(page, "OrderEditor");
      await tapControl(page, "button", "Save order");
    },
  },
  { name: "sowing-plan", scenario: "farm", open: (page) => navigateTo(page, "SowingPlan") },
  {
    name: "sowing-plan-arithmetic",
    scenario: "farm",
    open: async (page) => {
      await navigateTo(page, "SowingPlan");
      await tapControl(page, "radio", /^Short/);
      await tapControl(page, "button", /short/);
    },
  },
  {
    name: "sowing-plan-surplus",
    scenario: "farm",
    open: async (page) => {
      await navigateTo(page, "OrderDetail", { orderId: "order-12" });
      await tapControl(page, "button", /^Pause order/);
      await navigateTo(page, "SowingPlan");
      await tapControl(page, "radio", /^Surplus/);
    },
  },
  { name: "sowing-plan-empty", scenario: "empty", open: (page) => navigateTo(page, "SowingPlan") },
  { name: "rack-space", scenario: "farm", open: (page) => navigateTo(page, "RackSpace") },
  { name: "rack-space-empty", scenario: "empty", open: (page) => navigateTo(page, "RackSpace") },
];

export default states;
