import type { Point } from "@/data/geo";
import { PRESETS } from "@/data/presets";

/** A range along a line: both ends, then its half width in degrees, and the heights of its valleys and its crests. */
type Range = [lat1: number, lon1: number, lat2: number, lon2: number, width: number, floorM: number, crestM: number];

export const RANGES: Record<string, Range> = {
  "Western Alps": [44.5, 6.8, 45.9, 7.1, 1.5, 500, 3700],
  "Central Alps": [45.9, 7.1, 46.7, 10, 1.35, 500, 3900],
  "Eastern Alps": [46.7, 10, 47.2, 14.2, 1.5, 400, 3100],
  Apennines: [44.3, 10.3, 41, 15, 0.9, 250, 1800],
  Pyrenees: [42.9, -1, 42.5, 2, 0.8, 300, 2700],
  "Iberian plateau": [41.5, -5, 38.5, -3, 3.5, 400, 1100],
  Carpathians: [49.3, 20, 46, 25.5, 1.5, 300, 1700],
  "Dinaric Alps": [45, 15.5, 39.5, 21.5, 1.6, 300, 1900],
  Scandes: [60, 7.5, 68.5, 18, 2.8, 300, 1800],
  Highlands: [56.5, -5, 57.5, -4, 1.3, 100, 1100],
  Caucasus: [43.7, 40.5, 41.3, 47.5, 1.3, 600, 4200],
  "Anatolia and Zagros": [39, 36, 30, 55, 4.5, 900, 2800],
  Urals: [52, 58, 66, 61, 2, 200, 1200],
  Atlas: [31, -8, 35, 5, 2, 700, 2800],
  "East African highlands": [12, 38.5, -8, 34, 4.5, 900, 2400],
  "Southern African plateau": [-14, 20, -28, 27, 8, 800, 1400],
  "Western Himalaya": [36.5, 73.5, 29, 83, 2.8, 2600, 6900],
  "Eastern Himalaya": [29, 83, 28.7, 95, 2.6, 3000, 7200],
  Tibet: [33.5, 83, 33, 97, 6, 4300, 5600],
  "Tian Shan and Altai": [41, 73, 50, 94, 3.2, 1200, 4000],
  "Japanese Alps": [35.3, 137, 39.5, 140.8, 1.3, 200, 2000],
  "New Guinea": [-4, 137, -7, 146, 1.5, 600, 3600],
  "Great Dividing Range": [-37, 147.5, -25, 150, 2.5, 300, 1300],
  "Southern Alps": [-45, 168, -42.3, 172.7, 1, 300, 2700],
  "Alaska Range": [63, -152, 60.5, -138, 2.4, 500, 3300],
  Rockies: [58, -126, 38, -107, 5.5, 1100, 3200],
  "Sierra Nevada": [46, -121.5, 36.5, -118, 2, 700, 3100],
  "Sierra Madre": [31, -108, 18.5, -99, 3, 1200, 2600],
  Appalachians: [35, -84, 44.5, -71.5, 1.9, 200, 1300],
  "Northern Andes": [6, -74.5, -7, -78.3, 2, 1200, 4200],
  "Central Andes": [-7, -78.3, -19, -67.5, 2.8, 2800, 5300],
  "Southern Andes": [-19, -67.5, -34, -70.2, 2.4, 2400, 5500],
  Patagonia: [-34, -70.2, -51, -73, 1.5, 400, 2400],
  Greenland: [67, -44, 77, -41, 13, 2600, 2700],
};

/** A place whose height is fixed, and to which the ground around it is drawn. */
export interface Pin extends Point {
  elevationM: number;
  radiusM: number;
  shape: "summit" | "basin";
}

/** Three points 1,000 m apart, for checking a route's figures by hand. */
export const SURVEYED_LINE = [100, 150, 120].map((elevationM, i): Pin => ({
  lat: 52 + i * 0.008993216,
  lon: 10,
  elevationM,
  radiusM: 1000,
  shape: "basin",
}));

export const PINS: Pin[] = [
  { lat: 47, lon: 50.5, elevationM: -22, radiusM: 330_000, shape: "basin" },
  { lat: 29.53, lon: 27.12, elevationM: -110, radiusM: 140_000, shape: "basin" },
  { lat: 42.66, lon: 89.27, elevationM: -150, radiusM: 110_000, shape: "basin" },
  { lat: 52.3, lon: 5, elevationM: -4, radiusM: 160_000, shape: "basin" },
  { lat: 52.009, lon: 10, elevationM: 115, radiusM: 30_000, shape: "basin" },
  ...SURVEYED_LINE,
  // Like a real grid, the sample blunts summits a little.
  ...PRESETS.map(({ lat, lon, publishedM }): Pin => ({
    lat,
    lon,
    elevationM: Math.round(publishedM * 0.99),
    radiusM: publishedM > 0 ? 12_000 : 25_000 - publishedM * 12,
    shape: publishedM > 0 ? "summit" : "basin",
  })),
];
