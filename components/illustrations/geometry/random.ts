/** Returns the next pseudorandom number from `min` up to, but not including, `max`. */
export type Random = (min: number, max: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a state from 1 to MODULUS - 1. A state of 0 would produce only zeros. */
function getInitialState(seed: string | number): number {
  if (typeof seed === "number") return (Math.abs(seed) % (MODULUS - 1)) + 1;
  const codes = Array.from(seed, (character) => character.charCodeAt(0));
  return codes.reduce((hash, code) => (hash * 131 + code) % MODULUS, 7) || 1;
}

/** Creates a Lehmer generator: equal values of `seed` produce equal sequences. */
export function createRandom(seed: string | number): Random {
  let state = getInitialState(seed);
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
