/** Returns the next pseudorandom number between `min` and `max`. */
export type Random = (min: number, max: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Creates a Lehmer generator: equal values of `seed` produce equal sequences. */
export function createRandom(seed: string): Random {
  const codes = Array.from(seed, (character) => character.charCodeAt(0));
  let state = codes.reduce((hash, code) => (hash * 131 + code) % MODULUS, 7) || 1;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
