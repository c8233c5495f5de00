import { createRandom as createNumberGenerator } from "@/components/illustrations/geometry/random";

export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction: () => number;
  nextInteger: (minimum: number, maximum: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns an id as long as a UUID, so that stored sizes are realistic. */
  nextId: () => string;
}

/** Equal values of `seed` give equal sample data. */
export function createRandom(seed: number): Random {
  const nextNumber = createNumberGenerator(seed);

  function nextFraction(): number {
    return nextNumber(0, 1);
  }

  function nextInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(nextFraction() * (maximum - minimum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError("items must not be empty");
    return item;
  }

  function nextId(): string {
    return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () => nextInteger(0, 15).toString(16));
  }

  return { nextFraction, nextInteger, pickItem, nextId };
}
