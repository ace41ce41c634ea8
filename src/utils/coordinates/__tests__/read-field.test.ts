import { pairInField, readField } from "../read-field";

test.each([
  ["46,5", "lat", 46.5],
  [" −8.25 ", "lon", -8.25],
  ["-90", "lat", -90],
  ["180", "lon", 180],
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
])("%j in the %s field is rejected as %s", (text, axis, problem) => {
  expect(readField(text, axis)).toEqual({ problem });
});

test("a pair pasted into one field is a point", () => {
  expect(pairInField("46.5, 8.25")).toMatchObject({ lat: 46.5, lon: 8.25 });
});

test("a number with a decimal comma is not a pair", () => {
  expect(pairInField("46,5")).toBeNull();
});
