export const gpx = {
  reading: "Reading {{name}}",
  invalid: "Not a valid GPX file",
  noPath: "This GPX file has no track or route with at least two usable points",
  tooManyPoints: "This file has more than the limit of {{limit}} points",
  tooDetailed: "This track is too long and detailed to be stored. Split it in two.",
  unnamed: "Imported route",
  imported: "Imported {{points}} points.",
  downsampled: "{{points}} points were downsampled to {{limit}} waypoints. The line and figures follow them all.",
  skipped_one: "1 point had no usable coordinates and was skipped.",
  skipped_other: "{{count}} points had no usable coordinates and were skipped.",
} as const;
