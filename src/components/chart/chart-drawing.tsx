import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";
import { G, Line, Path, Rect, Svg, Text } from "react-native-svg";
import { GRADE_BANDS } from "@/constants/grades";
import { FONT } from "@/constants/theme";
import type { Stretch } from "@/data/route";
import type { ChartAxis } from "@/utils/chart/chart-axis";
import type { Plot, Size } from "@/utils/chart/plot";
import { formatHeight } from "@/utils/format";

/** The room around the plot, for the axes' labels. */
export const GUTTER = { left: 56, right: 8, top: 8, bottom: 20 } as const;
const LABEL_WIDTH = 52;

interface Props {
  plot: Plot;
  size: Size;
  view: Stretch;
  axis: ChartAxis;
  highlight?: Stretch | null;
}

export function ChartDrawing({ plot, size: { width, height }, view, axis, highlight }: Props): ReactNode {
  const { colors, fonts } = useTheme();
  const { x, y } = plot;
  const lettering = { fill: colors.onSurfaceVariant, fontFamily: FONT.regular, fontSize: fonts.labelSmall.fontSize };
  const stroke = {
    stroke: axis.graded ? colors.onSurface : colors.primary,
    strokeWidth: 1.5,
    strokeLinejoin: "round",
    fill: "none",
  } as const;

  return (
    <Svg width={width + GUTTER.left + GUTTER.right} height={height + GUTTER.top + GUTTER.bottom} aria-hidden>
      <G transform={`translate(${GUTTER.left} ${GUTTER.top})`}>
        {plot.heightTicks.map((tick) => (
          <G key={tick}>
            <Line x2={width} y1={y(tick)} y2={y(tick)} stroke={tick === 0 ? colors.outline : colors.outlineVariant} />
            <Text x={-5} y={y(tick) + 4} textAnchor="end" {...lettering}>
              {tick <= -10_000 ? formatHeight(tick).slice(0, -2) : formatHeight(tick)}
            </Text>
          </G>
        ))}
        {axis.labels(view, Math.floor(width / LABEL_WIDTH)).map(({ at, text }) => (
          <Text
            key={at}
            x={Math.min(x(at), width + GUTTER.right - text.length * 3.4)}
            y={height + 15}
            textAnchor="middle"
            {...lettering}
          >
            {text}
          </Text>
        ))}
        {plot.areas.map((area, band) => {
          const color = axis.graded ? GRADE_BANDS[band].color : colors.primaryContainer;
          return <Path key={band} d={area} fill={color} stroke={color} strokeWidth={0.6} />;
        })}
        {highlight && (
          <Rect
            x={x(highlight.fromM)}
            width={Math.max(2, x(highlight.toM) - x(highlight.fromM))}
            height={height}
            fill={colors.tertiary}
            fillOpacity={0.12}
            stroke={colors.tertiary}
          />
        )}
        <Path d={plot.solid} {...stroke} />
        <Path d={plot.dashed} {...stroke} strokeDasharray="4 4" />
        {!axis.graded && (
          <Path
            d={plot.points.map(({ atM, heightM }) => `M${x(atM)} ${y(heightM)}h0.01`).join("")}
            {...stroke}
            strokeWidth={plot.points.length > 40 ? 4 : 7}
            strokeLinecap="round"
          />
        )}
      </G>
    </Svg>
  );
}
