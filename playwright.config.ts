import { defineConfig } from "@playwright/test";

import { createLaunchOptions } from "./dev/browser/chromium";
import { PHONE_CONTEXT_OPTIONS } from "./dev/browser/previewContext";

const { reducedMotion, ...contextOptions } = PHONE_CONTEXT_OPTIONS;

export default defineConfig({
  testDir: "test",
  testMatch: "{e2e,acceptance}/**/*.spec.ts",
  tsconfig: "./tsconfig.json",
  globalSetup: "./test/e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "dot",
  use: {
    ...contextOptions,
    contextOptions: { reducedMotion },
    // Workers read this file again after the global setup has set the variable.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: createLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
