import type { Point } from "@/data/geo";
import type { HeightResults } from "@/data/reading";
import type { Waypoint } from "@/data/route";
import { pointKey } from "../geo/point-key";
import { legPoints, measureLeg, withLeg } from "./legs";

// Each edit returns a new list in which every waypoint that it did not touch is the same object.

export type Edit = (waypoints: Waypoint[], newId: () => string) => Waypoint[];
export type Place = Point & { name?: string };

export function newWaypoint(id: string, { lat, lon, name }: Place): Waypoint {
  return { id, lat, lon, ...(name && { name }), elevationM: null, fetchStatus: "pending" };
}

/** Makes straight each leg whose start is no longer the waypoint that it was. */
function relinked(before: Waypoint[], after: Waypoint[]): Waypoint[] {
  const formerStart = new Map(before.map((waypoint, i) => [waypoint, before[i - 1]]));
  return after.map((waypoint, i) =>
    (waypoint.via || waypoint.gap) && formerStart.get(waypoint) !== after[i - 1]
      ? withLeg(waypoint, [], false)
      : waypoint,
  );
}

/** Waypoint `to` with one straight leg from waypoint `from`. What was mostly a jump stays one, or it would become travel. */
function straightFrom(waypoints: Waypoint[], from: number, to: number): Waypoint {
  let jumpedM = 0;
  for (let i = from; i >= 0 && i < to; i++) {
    const leg = measureLeg(waypoints[i], waypoints[i + 1]);
    jumpedM += leg.jumpedM - leg.travelledM;
  }
  return withLeg(waypoints[to], [], jumpedM > 0);
}

/** An edit of one waypoint does nothing once that waypoint has gone. */
function at(id: string, edit: (waypoints: Waypoint[], index: number, newId: () => string) => Waypoint[]): Edit {
  return (waypoints, newId) => {
    const index = waypoints.findIndex((waypoint) => waypoint.id === id);
    return index < 0 ? waypoints : edit(waypoints, index, newId);
  };
}

export function append(place: Place): Edit {
  return (waypoints, newId) => [...waypoints, newWaypoint(newId(), place)];
}

export function insertAfter(id: string, place: Place): Edit {
  return at(id, (waypoints, index, newId) =>
    relinked(waypoints, [...waypoints.slice(0, index + 1), newWaypoint(newId(), place), ...waypoints.slice(index + 1)]),
  );
}

export function remove(id: string): Edit {
  return at(id, (waypoints, index) =>
    waypoints
      .map((waypoint, i) => (i === index + 1 ? straightFrom(waypoints, index - 1, i) : waypoint))
      .filter((_, i) => i !== index),
  );
}

export function move(id: string, { lat, lon }: Point): Edit {
  return at(id, (waypoints, index) =>
    waypoints.map((waypoint, i) => {
      if (i !== index && i !== index + 1) return waypoint;
      const straight = straightFrom(waypoints, i - 1, i);
      return i === index
        ? withLeg(newWaypoint(id, { lat, lon, name: waypoint.name }), [], straight.gap ?? false)
        : straight;
    }),
  );
}

export function reorder(id: string, to: number): Edit {
  return at(id, (waypoints, from) => {
    if (to === from || !(to in waypoints)) return waypoints;
    const reordered = waypoints.filter((_, i) => i !== from);
    reordered.splice(to, 0, waypoints[from]);
    return relinked(waypoints, reordered);
  });
}

export function reverse(waypoints: Waypoint[]): Waypoint[] {
  return waypoints
    .map((waypoint, i) => {
      if (i === waypoints.length - 1) return withLeg(waypoint, [], false);
      // A jump is marked on the point that it leads to, which is now the one at its other end.
      const points = legPoints(waypoints[i + 1]);
      const between = points.slice(0, -1).map((point, j) => ({ ...point, gap: points[j + 1].gap }));
      return withLeg(waypoint, between.reverse(), points[0].gap);
    })
    .reverse();
}

export const outAndBack: Edit = (waypoints, newId) => [
  ...waypoints,
  ...reverse(waypoints)
    .slice(1)
    .map((waypoint) => ({ ...waypoint, id: newId() })),
];

/** Gives each waypoint that is waiting the result for its place. */
export function withHeights(waypoints: Waypoint[], results: HeightResults): Waypoint[] {
  return waypoints.map((waypoint) => {
    const result = waypoint.fetchStatus === "pending" && results.get(pointKey(waypoint));
    if (!result) return waypoint;
    return {
      ...waypoint,
      elevationM: result.status === "ok" ? result.elevationM : null,
      fetchStatus: result.status === "failed" ? "failed" : "ok",
    };
  });
}

export function withFailedPending(waypoints: Waypoint[]): Waypoint[] {
  if (!waypoints.some(({ fetchStatus }) => fetchStatus === "failed")) return waypoints;
  return waypoints.map((waypoint) =>
    waypoint.fetchStatus === "failed" ? { ...waypoint, fetchStatus: "pending" } : waypoint,
  );
}
