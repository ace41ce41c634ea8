export const coordinates = {
  noPair: "No latitude and longitude found",
  unclear: "Cannot tell which numbers are the coordinates",
  decimalCommas: "Commas mark both the decimals and the pair",
  latRange: "Latitude must be between −90 and 90",
  lonRange: "Longitude must be between −180 and 180",
  projected: "These look like grid coordinates. Convert them to degrees first",
  minutes: "Minutes and seconds must be under 60",
  compass: "Use N or S for the latitude and E or W for the longitude, or signs alone",
  letterO: "O is east in some languages and west in others. Use E or W",
  link: "No coordinates can be read from this link. Open it, and copy them from there",
  columns: "The latitude or longitude column holds no number",
  tooLong: "This line is too long. Put one point on each line",
} as const;
