import { parsePairInField, readField } from "../read-field";

test.each([
  ["46,5", "lat", 46.5],
  [" −8.25 ", "lon", -8.25],
  ["-90", "lat", -90],
  ["180", "lon", 180],
  ["7° 39.6", "lon", 7.66],
  ["Latitude: 45.97", "lat", 45.97],
  ["13°30'S", "lat", -13.5],
])("%j in the %s field is %d", (text, axis, expectedDegrees) => {
  expect(readField(text, axis)).toBe(expectedDegrees);
});

test.each([
  ["", "lat", "noPair"],
  ["0x10", "lat", "noPair"],
  ["90.00001", "lat", "latRange"],
  ["-180.5", "lon", "lonRange"],
  ["8.25 E", "lat", "compass"],
  ["45 58.586", "lat", "ambiguousMinutes"],
  ["https://maps.app.goo.gl/abc", "lat", "link"],
])("%j in the %s field is rejected as %s", (text, axis, problem) => {
  expect(readField(text, axis)).toEqual({ problem });
});

test("a pair pasted into one field is a point", () => {
  expect(parsePairInField("46.5, 8.25")).toMatchObject({ lat: 46.5, lon: 8.25 });
});

test.each(["46,5", "45 58.586", "7 39 30.5"])("%j is not a pair", (text) => {
  expect(parsePairInField(text)).toBeNull();
});
