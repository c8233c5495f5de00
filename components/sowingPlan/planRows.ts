import type { LocalDate } from "@/domain/dates/localDate";
import type { PlanWeek } from "@/domain/sowingPlan/planWeek";
import { needsSowing, type Requirement } from "@/domain/sowingPlan/requirement";
import type { Stock } from "@/domain/sowingPlan/stock";

export type PlanRow = { key: string } & (
  | { kind: "day"; date: LocalDate }
  | { kind: "plannedHeading" }
  | { kind: "sowing" | "shortfall"; requirement: Requirement }
  | { kind: "surplus"; surplus: Stock }
);

function isOpen(requirement: Requirement): boolean {
  return needsSowing(requirement) || requirement.needsYield;
}

/** The open sowings under their days, then those that are already plantings. */
export function listSowingRows(week: PlanWeek): PlanRow[] {
  const rows: PlanRow[] = [];
  week.requirements.filter(isOpen).forEach((requirement, index, open) => {
    const date = requirement.plantDate;
    if (open[index - 1]?.plantDate !== date) rows.push({ key: date, kind: "day", date });
    rows.push({ key: requirement.id, kind: "sowing", requirement });
  });
  week.requirements
    .filter((requirement) => !isOpen(requirement))
    .forEach((requirement, index) => {
      if (index === 0) rows.push({ key: "planned", kind: "plannedHeading" });
      rows.push({ key: requirement.id, kind: "sowing", requirement });
    });
  return rows;
}

export function listShortfallRows(shortfalls: readonly Requirement[]): PlanRow[] {
  return shortfalls.map((requirement) => ({ key: requirement.id, kind: "shortfall", requirement }));
}

export function listSurplusRows(surpluses: readonly Stock[]): PlanRow[] {
  return surpluses.map((surplus) => ({ key: surplus.planting.id, kind: "surplus", surplus }));
}
