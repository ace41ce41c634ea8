import * as fc from "fast-check";
import { ElevationError } from "@/services/elevation-source";
import { append, insertAfter, move, outAndBack, remove, reorder, reverse } from "@/utils/route/edits";
import { AppDriver } from "../../../../test/support/app-driver";
import { createDeferred, flushPromises } from "../../../../test/support/async";
import { buildGpx, generateRecording } from "../../../../test/support/gpx-builder";
import { arbitraryWaypoints } from "../../../../test/support/routes";
import { newDraft } from "../draft";
import { editAtom, historyAtom, replaceDraftAtom, travelAtom } from "../editing";
import { heightsFailureAtom } from "../heights";
import { importProgressAtom } from "../importing";
import { profileAtom } from "../measured";

let app;
beforeEach(async () => (app = await AppDriver.start()));

const getElevations = () => app.draft.waypoints.map(({ elevationM }) => elevationM);

describe("history", () => {
  const point = { lat: 46.2, lon: 8 };
  const id = "waypoint-1";
  const arbitraryEdits = fc.array(
    fc.constantFrom(
      append(point),
      insertAfter(id, point),
      move(id, point),
      remove(id),
      reorder(id, 0),
      reverse,
      outAndBack,
    ),
    { minLength: 1, maxLength: 5 },
  );

  test("undoing any sequence of edits restores the route", async () => {
    app.services.network.setOnline(false);
    await fc.assert(
      fc.asyncProperty(arbitraryWaypoints, arbitraryEdits, async (waypoints, edits) => {
        await app.dispatch(replaceDraftAtom, newDraft({ waypoints }));
        for (const edit of edits) await app.dispatch(editAtom, edit);
        while (app.store.get(historyAtom).undo.length > 0) await app.dispatch(travelAtom, "undo");
        expect(app.draft.waypoints).toEqual(waypoints);
      }),
      { numRuns: 30 },
    );
  });

  test("redo reapplies an undone edit", async () => {
    await app.addWaypoints(46.001, 46.002);
    await app.dispatch(travelAtom, "undo");
    await app.dispatch(travelAtom, "redo");
    expect(getElevations()).toEqual([1001, 1002]);
  });

  test("a fetched elevation is not an undo step", async () => {
    await app.addWaypoints(46.001, 46.002);
    await app.dispatch(travelAtom, "undo");
    expect(getElevations()).toEqual([1001]);
  });
});

describe("fetching elevations", () => {
  test("a late elevation reaches its waypoint after the route was reversed", async () => {
    const response = createDeferred();
    await app.addWaypoints(46.001);
    app.services.source.getElevations.mockReturnValueOnce(response.promise);
    await app.addWaypoints(46.002);
    await app.dispatch(editAtom, reverse);
    response.resolve([777]);
    await flushPromises();
    expect(getElevations()).toEqual([777, 1001]);
  });

  test("a late elevation is not applied to a waypoint that has moved", async () => {
    const response = createDeferred();
    app.services.source.getElevations.mockReturnValueOnce(response.promise);
    await app.addWaypoints(46.001);
    await app.dispatch(editAtom, move(app.draft.waypoints[0].id, { lat: 46.5, lon: 8 }));
    response.resolve([777]);
    await flushPromises();
    expect(getElevations()).toEqual([1500]);
  });

  test("failed waypoints are fetched when the connection returns", async () => {
    app.services.network.setOnline(false);
    await app.addWaypoints(46.001);
    expect(app.draft.waypoints).toMatchObject([{ fetchStatus: "failed" }]);
    app.services.network.setOnline(true);
    await flushPromises();
    expect(getElevations()).toEqual([1001]);
  });

  test("the summary remains when ground sampling fails", async () => {
    await app.addWaypoints(46);
    app.services.source.getElevations.mockResolvedValueOnce([1010]).mockRejectedValueOnce(new ElevationError("busy"));
    await app.addWaypoints(46.01);
    expect(app.store.get(heightsFailureAtom)).toBe("busy");
    expect(app.store.get(profileAtom).totals.ascentM).toBe(10);
  });
});

describe("rejected changes", () => {
  test("a 501st waypoint is rejected with the limit", async () => {
    await app.importGpx(buildGpx(generateRecording(500)));
    await app.addWaypoints(46);
    expect(app.draft.waypoints).toHaveLength(500);
    expect(app.notice.message).toContain("A route holds at most 500 waypoints");
  });

  test("an invalid file leaves storage unchanged", async () => {
    await app.addWaypoints(46, 46.001);
    const expectedRows = { ...app.services.store.rows };
    await app.importGpx("<gpx><trk>");
    expect(app.question.message).toBe("Not a valid GPX file");
    expect(app.services.store.rows).toEqual(expectedRows);
  });

  test("a cancelled import leaves the draft unchanged", async () => {
    app.store.sub(importProgressAtom, () => app.store.get(importProgressAtom)?.cancel());
    await app.importGpx(buildGpx(generateRecording(50)));
    expect(app.draft.waypoints).toEqual([]);
  });
});
