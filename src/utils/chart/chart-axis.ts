import type { HeightLine, Stretch } from "@/data/route";
import type { DistanceUnit } from "@/data/settings";
import { t } from "@/i18n";
import { formatDistance, formatGrade, formatHeight, formatNumber, inUnit } from "../format";
import { heightAt, indexAt } from "../route/along";
import { ticksWithin } from "./axes";
import { gradeAt } from "./plot";

/** What runs along the foot of a chart. */
export interface ChartAxis {
  /** Grades have a meaning along it. */
  graded: boolean;
  labels: (view: Stretch, count: number) => { at: number; text: string }[];
  /** The nearest place where the cursor may stand. */
  snap: (at: number) => number;
  /** How far one press of a button moves the cursor. */
  stride: (view: Stretch) => number;
  readout: (line: HeightLine, at: number) => string;
}

export function distanceAxis(unit: DistanceUnit): ChartAxis {
  const perMetre = inUnit(1, unit);
  return {
    graded: true,
    labels({ fromM, toM }, count) {
      const { values, decimals } = ticksWithin(fromM * perMetre, toM * perMetre, count, 0.01);
      return values.map((value, i) => ({
        at: value / perMetre,
        text: formatNumber(value, decimals) + (i === values.length - 1 ? ` ${unit}` : ""),
      }));
    },
    snap: (at) => at,
    stride: ({ fromM, toM }) => (toM - fromM) / 20,
    readout(line, at) {
      const i = indexAt(line.distanceM, at);
      const known = !Number.isNaN(line.elevationM[i] + (at > line.distanceM[i] ? (line.elevationM[i + 1] ?? 0) : 0));
      const [height, grade] = known ? [heightAt(line, at), gradeAt(line, at)] : [null, null];
      return [
        formatDistance(at, unit),
        height === null ? t("chart.noHeight") : formatHeight(height),
        grade !== null && formatGrade(grade),
      ]
        .filter(Boolean)
        .join(" · ");
    },
  };
}

/** For a line whose points stand one apart, from 0. */
export function indexAxis(names: string[]): ChartAxis {
  return {
    graded: false,
    labels: ({ fromM, toM }, count) =>
      ticksWithin(fromM + 1, toM + 1, count, 1).values.map((value) => ({ at: value - 1, text: String(value) })),
    snap: Math.round,
    stride: () => 1,
    readout: ({ elevationM }, at) =>
      `${names[at]} · ${Number.isNaN(elevationM[at]) ? t("chart.noHeight") : formatHeight(elevationM[at])}`,
  };
}

export function lineOfHeights(heights: (number | null)[]): HeightLine {
  return {
    distanceM: Float64Array.from(heights, (_, i) => i),
    elevationM: Float64Array.from(heights, (height) => height ?? NaN),
    gap: new Uint8Array(heights.length),
  };
}
