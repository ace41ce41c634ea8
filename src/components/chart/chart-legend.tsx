import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GRADE_BANDS } from "@/constants/grades";
import { SPACE } from "@/constants/layout";
import { t } from "@/i18n";
import { Row } from "../row";
import { Note } from "../typography";

export function ChartLegend({ hasGround }: { hasGround: boolean }): ReactNode {
  return (
    <View>
      <Row style={styles.legend}>
        {GRADE_BANDS.map(({ fromPct: from, color }, i) => {
          const to = GRADE_BANDS.at(i + 1)?.fromPct;
          return (
            <View key={color} style={styles.entry}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Note>{to === undefined ? t("chart.over", { from }) : t("chart.between", { from, to })}</Note>
            </View>
          );
        })}
      </Row>
      <Note style={styles.meaning}>{t(hasGround ? "chart.groundMeaning" : "chart.meaning")}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: "center", rowGap: 0 },
  entry: { flexDirection: "row", alignItems: "center", gap: 3 },
  swatch: { width: SPACE.sm, height: SPACE.md, borderRadius: 2 },
  meaning: { textAlign: "center" },
});
