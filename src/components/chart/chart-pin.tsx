import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { SPACE } from "@/constants/layout";
import { MAP_COLORS } from "@/constants/map-colors";
import type { HeightLine } from "@/data/route";
import type { Plot } from "@/utils/chart/plot";
import { heightAt } from "@/utils/route/along";
import { GUTTER } from "./chart-drawing";

const WIDTH = 40;
const DOT = 14;

interface Props {
  plot: Plot;
  line: HeightLine;
  at: number;
  color: string;
  label?: string;
}

/** An upright line through one place of the chart, with a dot at its height. */
export function ChartPin({ plot, line, at, color, label }: Props): ReactNode {
  const { colors } = useTheme();
  const height = heightAt(line, at);
  const fill = { backgroundColor: color };
  return (
    <View style={[styles.pin, { left: GUTTER.left + plot.x(at) - WIDTH / 2 }]}>
      <View style={[styles.stem, fill]} />
      {height !== null && (
        <View style={[styles.dot, fill, { top: plot.y(height) - DOT / 2, borderColor: colors.surface }]} />
      )}
      {label !== undefined && (
        <Text variant="labelSmall" maxFontSizeMultiplier={1} style={[styles.label, fill]}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: "absolute",
    top: GUTTER.top,
    bottom: GUTTER.bottom,
    width: WIDTH,
    alignItems: "center",
    pointerEvents: "none",
  },
  stem: { flex: 1, width: 2 },
  dot: { position: "absolute", width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
  label: {
    position: "absolute",
    top: -SPACE.lg,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.xs,
    color: MAP_COLORS.edge,
  },
});
