export const lookup = {
  lat: "Latitude",
  lon: "Longitude",
  placeholders: { lat: "−90 to 90", lon: "−180 to 180" },
  find: "Find",
  expected: { lat: "Enter a number, such as 46.5", lon: "Enter a number, such as -8.25" },
  published: "Published height",
  groups: { peaks: "Peaks", volcanoes: "Volcanoes", belowSeaLevel: "Below sea level" },
} as const;
