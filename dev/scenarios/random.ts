export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction: () => number;
  nextInteger: (minimum: number, maximum: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Returns an id as long as a UUID, so that stored sizes are realistic. */
  nextId: () => string;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park-Miller generator: equal seeds give equal sample data. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function nextFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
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
