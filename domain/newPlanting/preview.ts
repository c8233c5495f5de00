import { compareDates, type LocalDate } from "@/domain/dates/localDate";
import { buildPlantings, type BuildContext, type NewPlantings } from "@/domain/newPlanting/buildPlantings";
import type { NewPlantingValues } from "@/domain/newPlanting/formValues";
import type { Planting } from "@/domain/plantings/planting";
import { getSchedule, type StepAction } from "@/domain/plantings/schedule";

export interface PreviewStep {
  /** "harvestStart" stands for the whole harvest window. */
  action: StepAction | "germination";
  date: LocalDate;
  endDate?: LocalDate;
  done: boolean;
}

/** Returns the plantings that Save would create, with ids that match no stored record. */
export function buildDraftPlantings(
  values: NewPlantingValues,
  context: Omit<BuildContext, "createId">,
): NewPlantings {
  let idCount = 0;
  return buildPlantings(values, { ...context, createId: () => `draft-${(idCount += 1)}` });
}

/** Returns the events and the germination marker in date order. The marker precedes a job of the same day. */
export function listPreviewSteps(planting: Planting): PreviewStep[] {
  const { dates, events, germinationDate } = getSchedule(planting);
  const steps: PreviewStep[] = [
    { action: "germination", date: germinationDate, done: false },
    ...events
      .filter((event) => event.type !== "harvestEnd")
      .map(({ type, action, date, done }) => ({
        action,
        date,
        done,
        endDate: type === "harvestStart" ? dates.harvestEnd : undefined,
      })),
  ];
  return steps.sort((first, second) => compareDates(first.date, second.date));
}
