import { addDays, compareDates, DAYS_PER_WEEK, type LocalDate } from "@/domain/dates/localDate";
import { sumBy } from "@/domain/numbers/arithmetic";
import { type LotBalance, NEGLIGIBLE_GRAMS, sumRemainingGrams } from "@/domain/seeds/lotBalances";
import type { SeedDemand } from "@/domain/seeds/seedUse";
import { PLAN_WEEK_COUNT } from "@/domain/sowingPlan/sowingPlan";

export interface StockForecast {
  varietyId: string;
  /** Oldest first. Empty when the variety's stock is not tracked. */
  lots: readonly LotBalance[];
  remainingGrams: number;
  /** What the sowings of the next PLAN_WEEK_COUNT weeks need. */
  neededGrams: number;
  /** The part of `neededGrams` that the stock lacks. */
  shortfallGrams: number;
  /** The date of the first sowing that the stock cannot fill, however far ahead. */
  runOutDate: LocalDate | undefined;
}

function findRunOutDate(remainingGrams: number, demands: readonly SeedDemand[]): LocalDate | undefined {
  let balance = remainingGrams;
  for (const { date, grams } of [...demands].sort((first, second) => compareDates(first.date, second.date))) {
    balance -= grams;
    if (balance < -NEGLIGIBLE_GRAMS) return date;
  }
  return undefined;
}

/** Future sowings draw on all of the variety's lots, whichever lot they name. */
export function forecastStock(
  { varietyId, lots }: Pick<StockForecast, "varietyId" | "lots">,
  demands: readonly SeedDemand[],
  today: LocalDate,
): StockForecast {
  const endDate = addDays(today, PLAN_WEEK_COUNT * DAYS_PER_WEEK);
  const remainingGrams = sumRemainingGrams(lots);
  const neededGrams = sumBy(demands, ({ date, grams }) => (date < endDate ? grams : 0));
  const missingGrams = neededGrams - remainingGrams;
  return {
    varietyId,
    lots,
    remainingGrams,
    neededGrams,
    shortfallGrams: missingGrams > NEGLIGIBLE_GRAMS ? missingGrams : 0,
    runOutDate: findRunOutDate(remainingGrams, demands),
  };
}
