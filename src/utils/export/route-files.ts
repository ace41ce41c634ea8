import type { OutgoingFile } from "@/data/files";
import type { Profile, Waypoint } from "@/data/route";
import type { DistanceUnit } from "@/data/settings";
import { t } from "@/i18n";
import { formatGrade, inUnit } from "../format";
import { tidyName } from "../names";
import { plainNumber } from "../plain-number";
import { hasFigures, waypointDistance } from "../route/measure";
import { csvText, outgoingFile } from "./files";

export const ROUTE_FORMATS = ["gpx", "csv", "txt"] as const;
export type RouteFormat = (typeof ROUTE_FORMATS)[number];

interface Exported {
  name: string;
  waypoints: Waypoint[];
  profile: Profile;
  unit: DistanceUnit;
}

/** Seven decimals resolve about a centimeter. */
const formatDegrees = (degrees: number): string => plainNumber(degrees, 7);

function buildWaypointRows(waypoints: Waypoint[]): string[][] {
  return waypoints.map(({ lat, lon, elevationM }, i) => [
    String(i + 1),
    formatDegrees(lat),
    formatDegrees(lon),
    elevationM === null ? "" : plainNumber(elevationM),
  ]);
}

function formatCsv({ waypoints, profile }: Exported): string {
  const rows = buildWaypointRows(waypoints).map((row, i) => [...row, plainNumber(waypointDistance(profile, i), 1)]);
  return csvText([["index", "lat", "lon", "elevation_m", "distance_from_start_m"], ...rows]);
}

function formatText({ name, waypoints, profile, unit }: Exported): string {
  const { totalDistanceM, ascentM, descentM, steepestGradePct, steepestSegmentIndex: segment } = profile.totals;
  const summary = [
    `${t("common.tabs.Route")}: ${name}`,
    `${t("route.distance")}: ${inUnit(totalDistanceM, unit).toFixed(2)} ${unit}`,
    hasFigures(profile) &&
      `${t("route.ascent")}: ${Math.round(ascentM)} m\n${t("route.descent")}: ${Math.round(descentM)} m`,
    steepestGradePct !== null &&
      segment !== null &&
      `${t("route.steepest")}: ${formatGrade(steepestGradePct).replace("−", "-")} (${t("route.segment", { from: segment + 1, to: segment + 2 })})`,
    profile.missingHeights > 0 && t("route.missing", { count: profile.missingHeights }),
  ];
  return [...buildWaypointRows(waypoints).map((row) => row.join(" ").trim()), "", ...summary.filter(Boolean), ""].join(
    "\n",
  );
}

const nameElement = (name: string): string =>
  `<name>${tidyName(name).replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;")}</name>`;

function formatTrackPoint({ lat, lon, elevationM, gap }: Profile, index: number, name?: string): string {
  // The schema excludes longitude 180, which is the same meridian as -180.
  const attributes = `lat="${formatDegrees(lat[index])}" lon="${formatDegrees(lon[index]).replace(/^180$/, "-180")}"`;
  const elevation = Number.isNaN(elevationM[index]) ? "" : `<ele>${plainNumber(elevationM[index])}</ele>`;
  const segmentBreak = gap[index] ? "</trkseg>\n<trkseg>\n" : "";
  return `${segmentBreak}<trkpt ${attributes}>${elevation}${name ? nameElement(name) : ""}</trkpt>`;
}

function formatGpx({ name, waypoints, profile }: Exported): string {
  // Joining each leg separately lets the garbage collector free its short strings early.
  const legs = waypoints.map((waypoint, waypointIndex) => {
    const startIndex = waypointIndex === 0 ? 0 : profile.waypointAt[waypointIndex - 1] + 1;
    const endIndex = profile.waypointAt[waypointIndex];
    const lines: string[] = [];
    for (let index = startIndex; index < endIndex; index++) lines.push(formatTrackPoint(profile, index));
    lines.push(formatTrackPoint(profile, endIndex, waypoint.name));
    return lines.join("\n");
  });

  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Spotheight" xmlns="http://www.topografix.com/GPX/1/1">
<trk>
${nameElement(name)}
<trkseg>
${legs.join("\n")}
</trkseg>
</trk>
</gpx>
`;
}

export function routeFile(route: Exported, format: RouteFormat): OutgoingFile {
  return outgoingFile(route.name, format, { gpx: formatGpx, csv: formatCsv, txt: formatText }[format](route));
}
