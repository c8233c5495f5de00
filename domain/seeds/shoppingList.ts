import { compareDates, type LocalDate } from "@/domain/dates/localDate";
import type { SeedSource } from "@/domain/seeds/seedSource";
import type { StockForecast } from "@/domain/seeds/stockForecast";

export interface ShoppingItem extends StockForecast {
  runOutDate: LocalDate;
  /** The source of the variety's latest purchase. */
  source: SeedSource | undefined;
  /** `shortfallGrams` at the price of the latest purchase that has one. */
  estimatedPrice: number | undefined;
}

/** Both lists are ordered by `runOutDate`. */
export interface ShoppingList {
  shortItems: ShoppingItem[];
  /** The varieties that will be sown and have no recorded purchase. */
  untrackedItems: ShoppingItem[];
}

function listItems(forecast: StockForecast): ShoppingItem[] {
  const { lots, shortfallGrams, runOutDate } = forecast;
  if (shortfallGrams === 0 || runOutDate === undefined) return [];
  const purchase = lots.filter((lot) => lot.purchase.price !== undefined).at(-1)?.purchase;
  const estimatedPrice =
    purchase?.price === undefined ? undefined : (shortfallGrams * purchase.price) / purchase.grams;
  return [{ ...forecast, runOutDate, source: lots.at(-1)?.source, estimatedPrice }];
}

export function createShoppingList(forecasts: readonly StockForecast[]): ShoppingList {
  const items = forecasts
    .flatMap(listItems)
    .sort((first, second) => compareDates(first.runOutDate, second.runOutDate));
  return {
    shortItems: items.filter(({ lots }) => lots.length > 0),
    untrackedItems: items.filter(({ lots }) => lots.length === 0),
  };
}
