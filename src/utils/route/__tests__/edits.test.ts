import { randomUUID } from "node:crypto";
import * as fc from "fast-check";
import { buildGpx, generateRecording } from "../../../../test/support/gpx-builder";
import { arbitraryWaypoints, importGpxText } from "../../../../test/support/routes";
import { insertAfter, move, outAndBack, remove, reorder, reverse } from "../edits";
import { measureRoute } from "../measure";

describe("properties", () => {
  test("reversing swaps ascent and descent", () => {
    fc.assert(
      fc.property(arbitraryWaypoints, (waypoints) => {
        const { ascentM, descentM, totalDistanceM } = measureRoute(waypoints).totals;
        expect(measureRoute(reverse(waypoints)).totals).toMatchObject({
          ascentM: expect.closeTo(descentM),
          descentM: expect.closeTo(ascentM),
          totalDistanceM: expect.closeTo(totalDistanceM),
        });
      }),
    );
  });

  test("reversing twice restores the route", () => {
    fc.assert(fc.property(arbitraryWaypoints, (waypoints) => expect(reverse(reverse(waypoints))).toEqual(waypoints)));
  });

  test("out-and-back doubles the distance", () => {
    fc.assert(
      fc.property(arbitraryWaypoints, (waypoints) => {
        const { totalDistanceM } = measureRoute(outAndBack(waypoints, randomUUID)).totals;
        expect(totalDistanceM).toBeCloseTo(2 * measureRoute(waypoints).totals.totalDistanceM);
      }),
    );
  });
});

describe("editing an imported track", () => {
  const waypoints = importGpxText(buildGpx(generateRecording(2000))).waypoints.slice(0, 7);
  const { id } = waypoints[2];
  const point = { lat: 46.1, lon: 8.1 };

  test.each([
    ["remove", remove(id), [2]],
    ["move", move(id, point), [2, 3]],
    ["insertAfter", insertAfter(id, point), [3, 4]],
    ["reorder", reorder(id, 4), [2, 4, 5]],
  ])("%s straightens only the legs that it touches", (_name, edit, expectedIndexes) => {
    const straightIndexes = edit(waypoints, randomUUID).flatMap(({ via }, index) => (index > 0 && !via ? [index] : []));
    expect(straightIndexes).toEqual(expectedIndexes);
  });

  test("a moved waypoint loses its elevation", () => {
    expect(move(id, point)(waypoints, randomUUID)[2]).toEqual({
      id,
      ...point,
      elevationM: null,
      fetchStatus: "pending",
    });
  });

  test("an edit of a deleted waypoint changes nothing", () => {
    expect(move("deleted-id", point)(waypoints, randomUUID)).toBe(waypoints);
  });
});
