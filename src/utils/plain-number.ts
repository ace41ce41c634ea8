/** For files and fields: a dot, no grouping and no exponent. With `decimals`, rounded to at most that many. */
export function plainNumber(value: number, decimals?: number): string {
  const rounded = decimals === undefined ? value : Math.round(value * 10 ** decimals) / 10 ** decimals;
  return rounded !== 0 && Math.abs(rounded) < 1e-6 ? rounded.toFixed(15).replace(/\.?0+$/, "") : String(rounded);
}
