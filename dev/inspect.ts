// Shows how the app reads files, one line of JSON each: npm run -s inspect -- [--exports] [--analysis] FILE...
import { randomUUID } from "node:crypto";
import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import { parseArgs } from "node:util";
import type { Profile } from "@/data/route";
import { findClimbs } from "@/utils/analysis/climbs";
import { evenProfile } from "@/utils/analysis/even-profile";
import { effortFrom, steepest100m } from "@/utils/analysis/figures";
import { readPaste } from "@/utils/coordinates/read-paste";
import { routeFile } from "@/utils/export/route-files";
import { fileText } from "@/utils/file-text";
import { importGpx } from "@/utils/gpx/import-gpx";
import { isRecorded } from "@/utils/route/ground";
import { measureRoute } from "@/utils/route/measure";
import { finishNow } from "@/utils/work";

const { values: options, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: { exports: { type: "boolean" }, analysis: { type: "boolean" } },
});

function analysisOf(profile: Profile, recorded: boolean): object {
  const even = evenProfile(profile, recorded);
  return {
    filteredAscentM: even && effortFrom(even).ascentM,
    steepest100mUpPct: (even && steepest100m(even, 1)?.gradePct) ?? null,
    steepest100mDownPct: (even && steepest100m(even, -1)?.gradePct) ?? null,
    climbs: even ? findClimbs(even) : [],
  };
}

function inspectGpx(text: string, fileName: string): object {
  const imported = finishNow(importGpx(text, fileName, randomUUID));
  if ("error" in imported) return imported;
  const { name, pointsRead, waypoints } = imported;
  const route = { name, waypoints, profile: measureRoute(waypoints), unit: "km" as const };
  const { totalDistanceM: distanceM, ascentM, descentM, steepestGradePct } = route.profile.totals;
  return {
    name,
    pointsRead,
    waypoints: waypoints.map(({ lat, lon, elevationM }) => ({ lat, lon, elevationM })),
    distanceM,
    ascentM,
    descentM,
    steepestGradePct,
    ...(options.exports && { gpx: routeFile(route, "gpx").text, csv: routeFile(route, "csv").text }),
    ...(options.analysis && analysisOf(route.profile, isRecorded(waypoints))),
  };
}

function inspectPaste(text: string): object {
  const paste = readPaste(text);
  return "error" in paste
    ? paste
    : { points: paste.points, invalidLines: paste.invalidLines.map(({ lineNo }) => lineNo) };
}

async function main(): Promise<void> {
  for (const path of paths) {
    const name = basename(path);
    const text = await fileText({ name, size: (await stat(path)).size, bytes: () => readFile(path) });
    const inspect = /\.gpx$/i.test(name) ? inspectGpx : inspectPaste;
    console.log(JSON.stringify(typeof text === "string" ? inspect(text, name) : text));
  }
}

void main();
