/** Returns the next pseudorandom number between `min` and `max`. */
export type Random = (min: number, max: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Creates a Lehmer generator: equal values of `seed` produce equal sequences. */
export function createRandom(seed: string): Random {
  let state = [...seed].reduce((hash, character) => (hash * 131 + character.charCodeAt(0)) % MODULUS, 7) || 1;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}
