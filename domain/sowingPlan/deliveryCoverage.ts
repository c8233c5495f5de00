import type { LocalDate } from "@/domain/dates/localDate";
import { listScheduledDates } from "@/domain/orders/deliveries";
import type { Order } from "@/domain/orders/order";
import type { Portion } from "@/domain/orders/portions";
import { listSuppliedAllocations } from "@/domain/sowingPlan/allocationPriority";
import { exceedsAmount } from "@/domain/sowingPlan/allocations";
import { calculateCoveredAmount, hasShortage, type Requirement } from "@/domain/sowingPlan/requirement";
import type { SowingPlan } from "@/domain/sowingPlan/sowingPlan";
import { sumAllocations } from "@/domain/sowingPlan/supply";

const UPCOMING_DELIVERY_COUNT = 6;

export interface UpcomingDelivery {
  date: LocalDate;
  status: "skipped" | "paused" | "tooSoon" | "short" | "toSow" | "covered" | "unplanned";
  /** The varieties that cause `status`. */
  varietyNames: string[];
}

/** In a shortage, a customer is served only if allocated in full from trays that can give all their allocations. */
function isServed(requirement: Requirement, portion: Portion): boolean {
  if (!hasShortage(requirement)) return true;
  const allocations = listSuppliedAllocations(requirement);
  const allocated = sumAllocations(allocations.filter(({ orderId }) => orderId === portion.orderId));
  return (
    !exceedsAmount(portion, allocated) &&
    !exceedsAmount(sumAllocations(allocations), calculateCoveredAmount(requirement))
  );
}

function describeDelivery(order: Order, date: LocalDate, plan: SowingPlan): UpcomingDelivery {
  if (order.skippedDates.includes(date)) return { date, status: "skipped", varietyNames: [] };
  if (order.isPaused) return { date, status: "paused", varietyNames: [] };

  const entries = plan.requirements
    .filter((requirement) => requirement.deliveryDate === date)
    .flatMap((requirement) => {
      const portion = requirement.demand.portions.find(({ orderId }) => orderId === order.id);
      return portion ? [{ requirement, portion }] : [];
    });
  if (entries.length === 0) return { date, status: "unplanned", varietyNames: [] };

  const unservedRequirements = entries
    .filter(({ requirement, portion }) => !isServed(requirement, portion))
    .map(({ requirement }) => requirement);
  const lateRequirements = unservedRequirements.filter((requirement) => !requirement.canSowInTime);
  const varietyNames = (lateRequirements.length > 0 ? lateRequirements : unservedRequirements).map(
    ({ crop }) => crop.variety.name,
  );
  if (lateRequirements.length === 0)
    return { date, status: unservedRequirements.length > 0 ? "toSow" : "covered", varietyNames };
  const hasPlantings = lateRequirements.some(
    ({ supplies, mistimedSupplies }) => supplies.length + mistimedSupplies.length > 0,
  );
  return { date, status: hasPlantings ? "short" : "tooSoon", varietyNames };
}

export function listUpcomingDeliveries(order: Order, plan: SowingPlan): UpcomingDelivery[] {
  return listScheduledDates(order, plan.today, undefined, UPCOMING_DELIVERY_COUNT).map((date) =>
    describeDelivery(order, date, plan),
  );
}
