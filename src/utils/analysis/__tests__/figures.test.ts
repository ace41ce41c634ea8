import { createRandom, sampleNormal } from "../../../../test/support/random";
import { measureElevations } from "../../../../test/support/routes";
import { evenProfile } from "../even-profile";
import { effortFrom, steepest100m, walkingHours } from "../figures";

const SEEDS = [1, 2, 3, 4, 5];
const getFlatElevation = () => 300;
/** Five hills of 100 m in 20 km. */
const getRollingElevation = (distanceM) => 350 - 50 * Math.cos((2 * Math.PI * distanceM) / 4000);

/** Simulates a 20 km recording with a point every 5 m and autocorrelated noise of standard deviation `noiseM`. */
function simulateRecording(getElevation, noiseM, seed) {
  const random = createRandom(seed);
  let errorM = 0;
  const elevations = Array.from({ length: 4001 }, (_, index) => {
    errorM = 0.9 * errorM + Math.sqrt(1 - 0.9 ** 2) * noiseM * sampleNormal(random);
    return getElevation(index * 5) + errorM;
  });
  return evenProfile(measureElevations(elevations, 5), true);
}

const createDrawnProfile = (elevations, spacingM) => evenProfile(measureElevations(elevations, spacingM), false);

describe("filtered ascent", () => {
  test.each(SEEDS)("is under 40 m on a flat GPS recording (seed %d)", (seed) => {
    expect(effortFrom(simulateRecording(getFlatElevation, 3, seed)).ascentM).toBeLessThan(40);
  });

  test.each(SEEDS)("is within 40 m of the true 500 m on a rolling GPS recording (seed %d)", (seed) => {
    expect(Math.abs(effortFrom(simulateRecording(getRollingElevation, 3, seed)).ascentM - 500)).toBeLessThan(40);
  });

  test("ignores an altimeter jump", () => {
    const profile = simulateRecording((distanceM) => (distanceM < 9000 ? 300 : 345), 0, 1);
    expect(effortFrom(profile).ascentM).toBe(0);
  });

  test("keeps the large steps of a coarse recording", () => {
    const elevations = Array.from({ length: 201 }, (_, index) => 1600 + index * 2 + Math.floor(index / 20) * 15);
    expect(effortFrom(evenProfile(measureElevations(elevations, 12), true)).ascentM).toBeCloseTo(550);
  });

  test("keeps a cliff whose elevations come from the service", () => {
    expect(effortFrom(createDrawnProfile([100, 400, 400], 60)).ascentM).toBeCloseTo(300);
  });

  test("counts only the remainder from a given distance", () => {
    const { distanceM, ascentM } = effortFrom(createDrawnProfile([0, 100, 50, 150], 1000), 1500);
    expect([distanceM, ascentM]).toEqual([expect.closeTo(1500), expect.closeTo(100, 0)]);
  });
});

describe("steepest 100 m", () => {
  test.each([
    [1, 15],
    [-1, -10],
  ])("in direction %d is %d percent", (direction, expectedGradePct) => {
    expect(steepest100m(createDrawnProfile([0, 10, 40, 20, 18], 200), direction).gradePct).toBeCloseTo(
      expectedGradePct,
    );
  });

  test("is null on a route shorter than 100 m", () => {
    expect(steepest100m(createDrawnProfile([0, 10], 60), 1)).toBeNull();
  });
});

test.each([
  [8000, 0, 0, 2],
  [8000, 900, 500, 5],
  [16_000, 300, 500, 5],
])("walking %d m with %d m up and %d m down takes %d hours", (distanceM, ascentM, descentM, expectedHours) => {
  expect(walkingHours({ distanceM, ascentM, descentM })).toBe(expectedHours);
});
