export type Random = () => number;

/** Returns a seeded Lehmer generator of numbers in (0, 1). */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 1_103_515) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Returns a standard normal variate (Box-Muller transform). */
export function sampleNormal(random: Random): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}
