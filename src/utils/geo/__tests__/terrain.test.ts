import { terrainAt, terrainBand } from "../terrain";

test.each([
  [-1, "below_sea_level"],
  [0, "coastal_lowland"],
  [199, "coastal_lowland"],
  [200, "lowland"],
  [499, "lowland"],
  [500, "hills"],
  [1499, "hills"],
  [1500, "mountains"],
  [3499, "mountains"],
  [3500, "high_mountains"],
])("%d m is %s", (elevationM, expectedType) => {
  expect(terrainBand(elevationM)).toBe(expectedType);
});

test.each([
  ["the South Atlantic", -30, -15, -3500],
  ["the North Sea with unknown depth", 56, 3, 0],
  ["the North Pole", 90, 0, -4200],
  ["longitude 180", 10, 180, -5000],
  ["longitude -180", 10, -180, -5000],
])("%s is open water", (_name, lat, lon, elevationM) => {
  expect(terrainAt({ lat, lon }, elevationM)).toEqual({ terrainType: "below_sea_level", isWater: true });
});

test.each([
  ["Death Valley", 36.25, -116.83, -86],
  ["the Dead Sea", 31.5, 35.5, -430],
  ["the Turfan Depression", 42.7, 89.3, -150],
  ["the South Pole", -90, 0, 0],
  ["Chukotka, east of the antimeridian", 67, -178, 0],
  ["an islet missing from the coastline", -30, -15, 12],
])("%s is not open water", (_name, lat, lon, elevationM) => {
  expect(terrainAt({ lat, lon }, elevationM).isWater).toBe(false);
});
