import type { Page } from "@playwright/test";
import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import { restartPreview, waitForIdle } from "@/dev/browser/previewPage";
import type { Appearance } from "@/dev/preview/previewApi";
import type { ScenarioName } from "@/dev/scenarios/writeScenario";

const STATES_DIRECTORY = path.join(__dirname, "states");
const DEFAULT_APPEARANCE = { theme: "light", font: "system", textScale: 1 } as const;

/** One entry of the catalog that the screenshots and the accessibility tests share. */
export interface ScreenState {
  /** Unique and in kebab case, because it is also the file name. */
  name: string;
  scenario: ScenarioName;
  /** Drives the app from its first screen to this state. */
  open: (page: Page) => Promise<void>;
}

/** Returns the default exports of the files in `states/`, concatenated. */
export function loadScreenStates(): ScreenState[] {
  const loadModule = createRequire(__filename);
  const states = readdirSync(STATES_DIRECTORY).flatMap(
    (fileName) => (loadModule(path.join(STATES_DIRECTORY, fileName)) as { default: ScreenState[] }).default,
  );
  const names = states.map((state) => state.name);
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName !== undefined) throw new Error(`Two screen states have the name "${duplicateName}"`);
  return states;
}

/** `page` must already show the preview. */
export async function openScreenState(
  page: Page,
  state: ScreenState,
  appearance?: Appearance,
): Promise<void> {
  await restartPreview(page, { scenario: state.scenario, ...DEFAULT_APPEARANCE, ...appearance });
  await state.open(page);
  await page.mouse.move(0, 0);
  await waitForIdle(page);
}
