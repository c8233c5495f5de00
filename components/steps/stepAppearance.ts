import type { IconName } from "@/components/common/Icon";
import type { Tone } from "@/components/theme/colors";
import type { StepAction } from "@/domain/plantings/schedule";
import type { Stage } from "@/domain/plantings/stage";

export interface StepAppearance {
  tone: Tone;
  icon: IconName;
}

export const STAGE_APPEARANCE: Record<Stage, StepAppearance> = {
  planned: { tone: "neutral", icon: "calendar-clock" },
  presoak: { tone: "presoak", icon: "water" },
  stack: { tone: "stack", icon: "layers" },
  blackout: { tone: "blackout", icon: "weather-night" },
  light: { tone: "light", icon: "white-balance-sunny" },
  harvest: { tone: "accent", icon: "content-cut" },
  harvested: { tone: "accent", icon: "check" },
  discarded: { tone: "neutral", icon: "delete-outline" },
};

const PLANT_APPEARANCE: StepAppearance = { tone: "stack", icon: "seed" };

export const ACTION_APPEARANCE: Record<StepAction, StepAppearance> = {
  presoak: STAGE_APPEARANCE.presoak,
  plantAndStack: PLANT_APPEARANCE,
  plantAndCover: PLANT_APPEARANCE,
  plantUnderLight: PLANT_APPEARANCE,
  unstack: { tone: "blackout", icon: "layers-off" },
  unstackAndLight: STAGE_APPEARANCE.light,
  lightsOn: STAGE_APPEARANCE.light,
  harvestStart: STAGE_APPEARANCE.harvest,
  harvestEnd: { tone: "accent", icon: "flag-checkered" },
};

export const GERMINATION_APPEARANCE: StepAppearance = { tone: "neutral", icon: "sprout" };
export const OVERDUE_APPEARANCE: StepAppearance = { tone: "danger", icon: "alert-circle-outline" };
