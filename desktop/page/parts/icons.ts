import { html } from "hono/html";

import type { Html } from "@/desktop/page/parts/elements";
import { VARIETIES_BY_ID } from "@/desktop/storage/records";
import type { Stage } from "@/domain/plantings/stage";
import type { JobAction } from "@/domain/workSheet/jobs";

/** Stroked paths in a 24 by 24 box. */
const ICON_PATHS = {
  alert: "M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18M12 8v5M12 16.5v.01",
  back: "M14.5 6l-6 6l6 6",
  calendar: "M4 6h16v14H4zM4 10.5h16M8 3.5v4M16 3.5v4",
  check: "M5.5 12.5l4.5 4.5l8.5-9.5",
  cut: "M6 4a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5M6 15a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5M8 8l12 10M8 16L20 6",
  drop: "M12 3.5c3.5 4.5 6 7.5 6 11a6 6 0 0 1-12 0c0-3.5 2.5-6.5 6-11z",
  forward: "M9.5 6l6 6l-6 6",
  layers: "M12 4l8.5 5.5L12 15L3.5 9.5zM3.5 14.5L12 20l8.5-5.5",
  moon: "M19.5 14.5A8 8 0 1 1 9.5 4.5a7 7 0 0 0 10 10z",
  phone:
    "M8 3h8a1.5 1.5 0 0 1 1.5 1.5v15A1.5 1.5 0 0 1 16 21H8a1.5 1.5 0 0 1-1.5-1.5v-15A1.5 1.5 0 0 1 8 3M11 17.5h2",
  plus: "M12 5v14M5 12h14",
  print: "M7 8V4h10v4M7 17H4V8h16v9h-3M7 13h10v7H7z",
  search: "M10.5 4a6.5 6.5 0 1 0 0 13a6.5 6.5 0 0 0 0-13M15.5 15.5L20 20",
  seed: "M19.5 4.5C10 4 4 10 4.5 19.5C14 20 20 14 19.5 4.5zM9 15l5-5",
  settings: "M4 8h16M4 16h16M9 5v6M15 13v6",
  sprout: "M12 20v-8M12 13C7 13 4 11 4 6c5 0 8 2 8 7M12 11c0-4.5 3-6.5 8-6.5c0 4.5-3 6.5-8 6.5M7 20h10",
  sun: "M12 8a4 4 0 1 0 0 8a4 4 0 0 0 0-8M12 2.5v2M12 19.5v2M2.5 12h2M19.5 12h2M5.3 5.3l1.4 1.4M17.3 17.3l1.4 1.4M5.3 18.7l1.4-1.4M17.3 6.7l1.4-1.4",
  trash: "M4.5 7h15M9.5 4h5M6.5 7l1 13h9l1-13",
};

export type IconName = keyof typeof ICON_PATHS;

export interface Appearance {
  /** The name of a `tone-*` class. */
  tone: "neutral" | "accent" | "danger" | "presoak" | "stack" | "blackout" | "light";
  icon: IconName;
}

export const STAGE_APPEARANCE: Record<Stage, Appearance> = {
  planned: { tone: "neutral", icon: "calendar" },
  presoak: { tone: "presoak", icon: "drop" },
  stack: { tone: "stack", icon: "layers" },
  blackout: { tone: "blackout", icon: "moon" },
  light: { tone: "light", icon: "sun" },
  harvest: { tone: "accent", icon: "cut" },
  harvested: { tone: "accent", icon: "check" },
  discarded: { tone: "neutral", icon: "trash" },
};

export const OVERDUE_APPEARANCE: Appearance = { tone: "danger", icon: "alert" };

export function getActionAppearance(action: JobAction): Appearance {
  switch (action) {
    case "presoak":
    case "harvested":
      return STAGE_APPEARANCE[action];
    case "plantAndStack":
    case "plantAndCover":
    case "plantUnderLight":
      return { tone: "stack", icon: "seed" };
    case "unstack":
      return STAGE_APPEARANCE.blackout;
    case "unstackAndLight":
    case "lightsOn":
      return STAGE_APPEARANCE.light;
    default:
      return STAGE_APPEARANCE.harvest;
  }
}

export function renderIcon(name: IconName): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

const STEMS_PATH = "M16 46q1-9-1-17M28 46q-1-14 0-26M40 46q-1-8 1-15";
const LEAVES_PATH = [
  [15, 29],
  [28, 20],
  [41, 31],
]
  .map((point) => `M${point.join(" ")}c-6 2-10-1-10-6c6-2 10 1 10 6c0-5 4-8 10-6c0 5-4 8-10 6z`)
  .join("");

/** Draws seedlings in the variety's colors, or in the accent color for a variety outside the handbook. */
export function renderSeedlings(varietyId = ""): Html {
  const { leafColor = "currentColor", stemColor = "currentColor" } =
    VARIETIES_BY_ID.get(varietyId)?.illustration ?? {};
  return html`<svg class="seedlings" viewBox="0 0 56 56" aria-hidden="true">
    <rect width="56" height="56" rx="13" fill="${leafColor}" opacity="0.18" />
    <path d="${STEMS_PATH}" fill="none" stroke="${stemColor}" stroke-width="2" />
    <path d="${LEAVES_PATH}" fill="${leafColor}" />
    <rect class="tray" x="9" y="44" width="38" height="6" rx="3" />
  </svg>`;
}
