import { GRADE_BANDS } from "@/constants/grades";
import type { HeightLine, Stretch } from "@/data/route";
import { heightAt, indexAt, lengthOf } from "../route/along";
import { heightTicks } from "./axes";
import { thinLine, type ChartPoint } from "./thin-line";

/** A grade is taken over at least this much of the chart, or a recording's jitter would stripe it. */
const GRADE_PIXELS = 4;

export interface Plot {
  heightTicks: number[];
  x: (atM: number) => number;
  y: (heightM: number) => number;
  points: ChartPoint[];
  // SVG path data.
  solid: string;
  dashed: string;
  /** The area under the ground, or under the line when there is no ground, for each band of grade. */
  areas: string[];
}

export interface Size {
  width: number;
  height: number;
}

function bandOf(from: ChartPoint, to: ChartPoint): number {
  const percent = Math.abs((to.heightM - from.heightM) / (to.atM - from.atM)) * 100 || 0;
  return GRADE_BANDS.filter(({ fromPct }) => percent + 0.05 >= fromPct).length - 1;
}

/** Lays a line out in a box, with the ground behind it. Null when no height is in view. */
export function plotLine(
  line: HeightLine,
  ground: HeightLine | null,
  view: Stretch,
  { width, height }: Size,
): Plot | null {
  const points = thinLine(line, view, width);
  const filled = ground ? thinLine(ground, view, width) : points;
  const heights = [...points, ...filled].map(({ heightM }) => heightM).sort((a, b) => a - b);
  if (heights.length === 0) return null;

  const ticks = heightTicks(heights[0], heights[heights.length - 1]);
  const x = (atM: number): number =>
    (view.toM > view.fromM ? (atM - view.fromM) / (view.toM - view.fromM) : 0.5) * width;
  const y = (heightM: number): number => height * (1 - (heightM - ticks[0]) / (ticks[ticks.length - 1] - ticks[0]));
  const tenths = (value: number): number => Math.round(value * 10) / 10;
  const place = (point: ChartPoint): string => `${tenths(x(point.atM))} ${tenths(y(point.heightM))}`;

  const areas = GRADE_BANDS.map(() => "");
  for (let from = 0, to = 1; to < filled.length; to++) {
    if (filled[to].link !== "known") from = to;
    else if (filled[to + 1]?.link !== "known" || x(filled[to].atM) - x(filled[from].atM) >= GRADE_PIXELS) {
      const top = filled
        .slice(from, to + 1)
        .map(place)
        .join("L");
      areas[bandOf(filled[from], filled[to])] += `M${tenths(x(filled[from].atM))} ${height}L${top}V${height}Z`;
      from = to;
    }
  }

  return {
    heightTicks: ticks,
    x,
    y,
    points,
    areas,
    solid: points.map((point, i) => (i > 0 && point.link === "known" ? "L" : "M") + place(point)).join(""),
    dashed: points
      .map((point, i) => (i > 0 && point.link !== "known" ? `M${place(points[i - 1])}L${place(point)}` : ""))
      .join(""),
  };
}

const GRADE_REACH_M = 25;

/** The grade over the 50 m around a place, stopping short of any jump. */
export function gradeAt(line: HeightLine, atM: number): number | null {
  const { distanceM, gap } = line;
  let [fromM, toM] = [Math.max(0, atM - GRADE_REACH_M), Math.min(lengthOf(line), atM + GRADE_REACH_M)];
  for (let i = indexAt(distanceM, fromM) + 1; distanceM[i] <= toM; i++) {
    if (gap[i] && distanceM[i] <= atM) fromM = distanceM[i];
    else if (gap[i]) toM = distanceM[i] - 0.01;
  }
  const [start, end] = [heightAt(line, fromM), heightAt(line, toM)];
  return start === null || end === null || toM <= fromM ? null : ((end - start) / (toM - fromM)) * 100;
}
