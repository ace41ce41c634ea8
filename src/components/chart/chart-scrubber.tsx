import { useAtom, type PrimitiveAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text, useTheme } from "react-native-paper";
import type { HeightLine, Stretch } from "@/data/route";
import { t } from "@/i18n";
import type { ChartAxis } from "@/utils/chart/chart-axis";
import type { Plot, Size } from "@/utils/chart/plot";
import { IconAction } from "../icon-action";
import { Note } from "../typography";
import { GUTTER } from "./chart-drawing";
import { ChartPin } from "./chart-pin";

interface Props {
  plot: Plot;
  size: Size;
  view: Stretch;
  axis: ChartAxis;
  line: HeightLine;
  cursorAtom: PrimitiveAtom<number | null>;
  summary: string;
  /** The drawing, which a scrub leaves alone. */
  children: ReactNode;
}

/** Reads the chart out under a finger, or a step at a time by its buttons. */
export function ChartScrubber({ plot, size, view, axis, line, cursorAtom, summary, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [cursor, setCursor] = useAtom(cursorAtom);
  const moveTo = (at: number): void => setCursor(axis.snap(Math.max(view.fromM, Math.min(view.toM, at))));
  const step = (direction: number): void =>
    moveTo(cursor === null ? view.fromM : cursor + direction * axis.stride(view));
  const follow = ({ x }: { x: number }): void =>
    moveTo(view.fromM + ((x - GUTTER.left) / size.width) * (view.toM - view.fromM));

  // An upward or downward drag is left to the list.
  const scrub = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-8, 8]).onStart(follow).onUpdate(follow),
    Gesture.Tap().runOnJS(true).maxDistance(8).onStart(follow),
  );

  return (
    <>
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <View accessible role="img" aria-label={summary} collapsable={false}>
          {children}
          {cursor !== null && <ChartPin plot={plot} line={line} at={cursor} color={colors.tertiary} />}
        </View>
      </GestureDetector>
      <View style={styles.readout}>
        <IconAction icon="chevron-left" label={t("chart.back")} onPress={() => step(-1)} />
        <View role="status" aria-live="polite" style={styles.words}>
          {cursor === null ? (
            <Note style={styles.centered}>{t("chart.hint")}</Note>
          ) : (
            <Text variant="titleSmall" style={styles.centered}>
              {axis.readout(line, cursor)}
            </Text>
          )}
        </View>
        <IconAction icon="chevron-right" label={t("chart.forward")} onPress={() => step(1)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1 },
  centered: { textAlign: "center" },
});
