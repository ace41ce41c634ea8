import type { Point } from "./geo";

export const PRESET_GROUPS = ["peaks", "volcanoes", "belowSeaLevel"] as const;

export interface Preset extends Point {
  key: string;
  name: string;
  place: string;
  group: (typeof PRESET_GROUPS)[number];
  publishedM: number;
}

// Positions and heights are from OpenStreetMap and Wikipedia.
// prettier-ignore
export const PRESETS: readonly Preset[] = [
  { key: "everest", name: "Everest", place: "Nepal and China", group: "peaks", lat: 27.98806, lon: 86.92521, publishedM: 8849 },
  { key: "aconcagua", name: "Aconcagua", place: "Argentina", group: "peaks", lat: -32.65315, lon: -70.01196, publishedM: 6961 },
  { key: "denali", name: "Denali", place: "Alaska, United States", group: "peaks", lat: 63.06904, lon: -151.00635, publishedM: 6190 },
  { key: "mont-blanc", name: "Mont Blanc", place: "France and Italy", group: "peaks", lat: 45.83271, lon: 6.86517, publishedM: 4806 },
  { key: "matterhorn", name: "Matterhorn", place: "Switzerland and Italy", group: "peaks", lat: 45.97643, lon: 7.6586, publishedM: 4478 },
  { key: "kilimanjaro", name: "Kilimanjaro", place: "Tanzania", group: "volcanoes", lat: -3.07641, lon: 37.354, publishedM: 5895 },
  { key: "fuji", name: "Mount Fuji", place: "Japan", group: "volcanoes", lat: 35.36068, lon: 138.72735, publishedM: 3776 },
  { key: "dead-sea", name: "Dead Sea", place: "Jordan Rift Valley", group: "belowSeaLevel", lat: 31.5, lon: 35.5, publishedM: -430 },
  { key: "death-valley", name: "Death Valley", place: "California, United States", group: "belowSeaLevel", lat: 36.25028, lon: -116.82583, publishedM: -86 },
  { key: "challenger-deep", name: "Challenger Deep", place: "Pacific Ocean", group: "belowSeaLevel", lat: 11.37333, lon: 142.59167, publishedM: -10920 },
];
