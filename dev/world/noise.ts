const SEED = 8849;

function hash(x: number, y: number): number {
  let bits = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1) ^ SEED;
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  return (bits ^ (bits >>> 13)) & 15;
}

const EAST = Array.from({ length: 16 }, (_, i) => Math.cos(((i + 0.5) * Math.PI) / 8));
const NORTH = Array.from({ length: 16 }, (_, i) => Math.sin(((i + 0.5) * Math.PI) / 8));

function slope(cellX: number, cellY: number, x: number, y: number): number {
  const direction = hash(cellX, cellY);
  return EAST[direction] * x + NORTH[direction] * y;
}

export const ease = (share: number): number => share * share * (3 - 2 * share);
export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

/** Gradient noise of about -1…1, with a whole number of cells around the globe so that it meets itself at 180°. */
export function noise(lat: number, lon: number, cellsAround: number): number {
  const x = ((lon + 180) / 360) * cellsAround + cellsAround * 0.618;
  const y = ((lat + 90) / 360) * cellsAround * 1.25 + cellsAround * 0.382;
  const row = Math.floor(y);
  const left = Math.floor(x) % cellsAround;
  const right = (left + 1) % cellsAround;
  const u = x - Math.floor(x);
  const v = y - row;
  const south = mix(slope(left, row, u, v), slope(right, row, u - 1, v), ease(u));
  const north = mix(slope(left, row + 1, u, v - 1), slope(right, row + 1, u - 1, v - 1), ease(u));
  return 1.45 * mix(south, north, ease(v));
}
