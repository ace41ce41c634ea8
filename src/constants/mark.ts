/** Two contours around a summit's dot. The header and the app's icons are drawn from this. */
export const MARK = {
  size: 48,
  corner: 11,
  stroke: 2.4,
  contours:
    "M28 7.5C36 7.5 41 14 40.5 23C40 33 33 40.5 22 40.5C13 40.5 6.5 37 7.5 30C8.5 22 18 7.5 28 7.5Z" +
    "M27.5 14C32 14 34.5 17.5 34 22.5C33.5 28.5 29.5 32.5 23.5 32.5C19 32.5 16 31 16.5 27C17 22.5 22 14 27.5 14Z",
  dot: { cx: 26.6, cy: 22.8, r: 3.1 },
} as const;
