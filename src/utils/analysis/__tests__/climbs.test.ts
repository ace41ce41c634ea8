import * as fc from "fast-check";
import { measureElevations } from "../../../../test/support/routes";
import { findClimbs } from "../climbs";
import { evenProfile } from "../even-profile";

const getClimbs = (elevations, spacingM) => findClimbs(evenProfile(measureElevations(elevations, spacingM), false));

test.each([
  [500, 3, null],
  [2000, 4, null],
  [2010, 4, "4"],
  [3300, 5, "3"],
  [5400, 6, "2"],
  [9200, 7, "1"],
  [10_100, 8, "HC"],
])("%d m at %d percent is a climb of category %s", (lengthM, gradePct, category) => {
  expect(getClimbs([0, (lengthM * gradePct) / 100], lengthM)).toMatchObject([
    { fromM: 0, toM: expect.closeTo(lengthM), gradePct: expect.closeTo(gradePct), category },
  ]);
});

test.each([
  [480, 10],
  [5000, 2.9],
])("%d m at %d percent is not a climb", (lengthM, gradePct) => {
  expect(getClimbs([0, (lengthM * gradePct) / 100], lengthM)).toEqual([]);
});

test("a short dip does not split a climb", () => {
  expect(getClimbs([0, 20, 40, 60, 55, 75, 95, 115], 250)).toMatchObject([{ gainM: expect.closeTo(115) }]);
});

test("a valley separates two climbs", () => {
  expect(getClimbs([0, 100, 0, 100], 1500)).toHaveLength(2);
});

test("climbs never overlap and always meet the length and grade thresholds", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(120), { minLength: 2, maxLength: 40 }), (elevations) => {
      let previousEndM = 0;
      for (const { fromM, toM, gradePct } of getClimbs(elevations, 400)) {
        expect(fromM).toBeGreaterThanOrEqual(previousEndM);
        expect(toM - fromM).toBeGreaterThan(499.99);
        expect(gradePct).toBeGreaterThan(2.99);
        previousEndM = toM;
      }
    }),
  );
});
