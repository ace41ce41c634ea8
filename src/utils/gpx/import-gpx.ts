import { MAX_TRACK_LENGTH, MAX_TRACK_POINTS, MAX_WAYPOINTS } from "@/constants/limits";
import type { TrackPoint, Waypoint } from "@/data/route";
import { t } from "@/i18n";
import { formatNumber } from "../format";
import { distanceBetween } from "../geo/sphere";
import { tidyName } from "../names";
import { newWaypoint } from "../route/edits";
import { measureLeg, withLeg } from "../route/legs";
import { asPart, type Work } from "../work";
import { mendHeights } from "./mend-heights";
import { readPath } from "./read-path";

const READING_SHARE = 0.85;

export interface ImportedRoute {
  name: string;
  waypoints: Waypoint[];
  pointsRead: number;
  pointsSkipped: number;
}

function distancesAlong(points: TrackPoint[]): number[] {
  let total = 0;
  return points.map((point, i) => (total += i === 0 || point.gap ? 0 : distanceBetween(points[i - 1], point)));
}

/** The points that become waypoints: all of them, or as many as a route holds, evenly spaced and with both ends. */
function chooseWaypoints(alongM: number[]): number[] {
  const count = Math.min(alongM.length, MAX_WAYPOINTS);
  const last = alongM.length - 1;
  const chosen = [0];
  for (let k = 1, i = 1; k < count - 1; k++, i++) {
    const targetM = (alongM[last] * k) / (count - 1);
    const latest = last - (count - 1 - k);
    while (i < latest && alongM[i] + alongM[i + 1] < 2 * targetM) i++;
    chosen.push(i);
  }
  return [...chosen, last];
}

function* toWaypoints(points: TrackPoint[], newId: () => string): Work<Waypoint[]> {
  const alongM = distancesAlong(points);
  yield 0;
  mendHeights(points, alongM);
  const chosen = chooseWaypoints(alongM);
  const waypoints: Waypoint[] = [];
  for (const [k, index] of chosen.entries()) {
    const { elevationM, gap } = points[index];
    const bare = newWaypoint(newId(), points[index]);
    const between = points.slice(k === 0 ? 0 : chosen[k - 1] + 1, index);
    waypoints.push(
      withLeg(elevationM === null ? bare : { ...bare, elevationM, fetchStatus: "ok", recorded: true }, between, gap),
    );
    // Measured here, between pauses, the leg is ready when the route is shown.
    if (k > 0) measureLeg(waypoints[k - 1], waypoints[k]);
    yield k / chosen.length;
  }
  return waypoints;
}

/** A file's text as a route, or the message that says why it cannot be one. */
export function* importGpx(
  text: string,
  fileName: string,
  newId: () => string,
): Work<ImportedRoute | { error: string }> {
  // A download that broke off is the usual bad file, and its end tells without reading the rest.
  const path = /<\/(?:[^\s<>:]+:)?gpx\s*>|<(?:[^\s<>:]+:)?gpx\b[^<]*\/>/.test(text)
    ? yield* asPart(readPath(text.trim()), 0, READING_SHARE)
    : null;
  if (path === null) return { error: t("gpx.invalid") };
  if (path === "too-many-points" || path.points.length > MAX_TRACK_POINTS)
    return { error: t("gpx.tooManyPoints", { limit: formatNumber(MAX_TRACK_POINTS) }) };
  if (path.points.length < 2) return { error: t("gpx.noPath") };
  yield READING_SHARE;

  const waypoints = yield* asPart(toWaypoints(path.points, newId), READING_SHARE, 1);
  if (waypoints.reduce((sum, { via }) => sum + (via?.length ?? 0), 0) > MAX_TRACK_LENGTH)
    return { error: t("gpx.tooDetailed") };
  return {
    name: path.name || tidyName(fileName.replace(/\.gpx$/i, "")) || t("gpx.unnamed"),
    waypoints,
    pointsRead: path.points.length,
    pointsSkipped: path.skipped,
  };
}

export function describeImport({ pointsRead, pointsSkipped, waypoints }: ImportedRoute): string {
  const read = t(pointsRead > waypoints.length ? "gpx.downsampled" : "gpx.imported", {
    points: formatNumber(pointsRead),
    limit: MAX_WAYPOINTS,
  });
  return pointsSkipped > 0 ? `${read} ${t("gpx.skipped", { count: pointsSkipped })}` : read;
}
