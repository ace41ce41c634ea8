/** The base map is light in both themes, so what is drawn on it has one palette. */
export const MAP_COLORS = {
  marker: "#0F5160",
  edge: "#FFFFFF",
  selection: "#C9531A",
  user: "#1A6FE0",
  ink: "#151D20",
  paper: "#FBFDFDCC",
  sea: "#BBD9E6",
  land: "#E9EBDB",
} as const;

export const MAP_SHADOW = "0 1px 6px rgba(12, 30, 36, 0.3)";
