import type { FakeServices } from "@/dev/fakes/createFakeServices";
import type { ScenarioName } from "@/dev/scenarios/writeScenario";
import type { Settings } from "@/domain/settings/settings";
import type { AppStore } from "@/store/createAppStore";

export type Appearance = Partial<Pick<Settings, "theme" | "font" | "textScale">>;

export interface PreviewOptions extends Appearance {
  /** Replaces the stored data. Without it the stored data is kept. */
  scenario?: ScenarioName;
  /** A local ISO 8601 date and time, such as "2026-09-09T09:00", at which the clock stands still. */
  now?: string;
}

/** The dev entry's interface for Playwright. */
export interface PreviewApi {
  readonly services: FakeServices;
  readonly store: AppStore;
  /** True once the app shows its first screen or its recovery screen. */
  isReady: () => boolean;
  navigate: (name: string, params?: object) => void;
  changeAppearance: (appearance: Appearance) => void;
  /** Remounts the app with new services and a new store. */
  restart: (options: PreviewOptions) => Promise<void>;
}

declare global {
  var traylightPreview: PreviewApi;
}
