import { ACTION_APPEARANCE, STAGE_APPEARANCE, type StepAppearance } from "@/components/steps/stepAppearance";
import type { JobAction } from "@/domain/workSheet/jobs";
import { i18n } from "@/i18n/i18n";

export const JOB_APPEARANCE: Record<JobAction, StepAppearance> = {
  ...ACTION_APPEARANCE,
  readyToCut: STAGE_APPEARANCE.harvest,
  harvested: STAGE_APPEARANCE.harvested,
};

/** The short name fits a tag, and the full name is for accessible labels. */
export function getActionName(action: JobAction, length: "short" | "full"): string {
  if (action === "readyToCut" || action === "harvested") return i18n.t(`calendar:action.${action}`);
  return length === "short" ? i18n.t(`steps:shortAction.${action}`) : i18n.t(`steps:action.${action}`);
}
