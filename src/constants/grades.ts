/** The chart's colours for steepness, up or down. They darken as they steepen, so their order shows without hue. */
export const GRADE_BANDS = [
  { fromPct: 0, color: "#B5D9B0" },
  { fromPct: 3, color: "#E3C555" },
  { fromPct: 6, color: "#E8933D" },
  { fromPct: 10, color: "#CF5239" },
  { fromPct: 20, color: "#96314F" },
] as const;
