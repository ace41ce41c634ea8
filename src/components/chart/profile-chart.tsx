import type { PrimitiveAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { TOUCH_TARGET } from "@/constants/layout";
import { MAP_COLORS } from "@/constants/map-colors";
import type { HeightLine, Stretch } from "@/data/route";
import { t } from "@/i18n";
import type { ChartAxis } from "@/utils/chart/chart-axis";
import { plotLine } from "@/utils/chart/plot";
import { lengthOf } from "@/utils/route/along";
import { ChartDrawing, GUTTER } from "./chart-drawing";
import { ChartLegend } from "./chart-legend";
import { ChartPin } from "./chart-pin";
import { ChartScrubber } from "./chart-scrubber";

const PLOT_HEIGHT = 120;
const BOX = { minHeight: PLOT_HEIGHT + GUTTER.top + GUTTER.bottom + TOUCH_TARGET };

interface Props {
  line: HeightLine;
  /** Drawn behind the line, and read in its place. */
  ground?: HeightLine | null;
  axis: ChartAxis;
  /** The part in view. Without one, all of it. */
  zoom?: Stretch | null;
  highlight?: Stretch | null;
  userAt?: number | null;
  /** Held outside the chart, so that a scrub redraws only what reads it. */
  cursorAtom: PrimitiveAtom<number | null>;
  /** What a screen reader says for the picture. */
  summary: string;
}

export function ProfileChart({
  line,
  ground = null,
  axis,
  zoom,
  highlight,
  userAt = null,
  cursorAtom,
  summary,
}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const size = { width: width - GUTTER.left - GUTTER.right, height: PLOT_HEIGHT };
  const view = zoom ?? { fromM: 0, toM: lengthOf(line) };
  const plot = width > 0 ? plotLine(line, ground, view, size) : null;
  const userInView = userAt !== null && userAt >= view.fromM && userAt <= view.toM;

  return (
    <View style={BOX} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {plot && (
        <ChartScrubber
          plot={plot}
          size={size}
          view={view}
          axis={axis}
          line={ground ?? line}
          cursorAtom={cursorAtom}
          summary={summary}
        >
          <ChartDrawing plot={plot} size={size} view={view} axis={axis} highlight={highlight} />
          {userInView && (
            <ChartPin plot={plot} line={ground ?? line} at={userAt} color={MAP_COLORS.user} label={t("chart.you")} />
          )}
        </ChartScrubber>
      )}
      {axis.graded && <ChartLegend hasGround={ground !== null} />}
    </View>
  );
}
