import { useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { applyFixesAtom, swapPairsAtom } from "@/atoms/bulk";
import { MAX_BULK_POINTS } from "@/constants/limits";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { t } from "@/i18n";
import type { Paste } from "@/utils/coordinates/read-paste";
import { formatPoint } from "@/utils/format";
import { ActionButton } from "../action-button";
import { Card } from "../card";
import { Row } from "../row";
import { Note } from "../typography";
import { WarningStrip } from "../warning-strip";
import { InvalidLineStrip } from "./invalid-line";

const LINES_AT_FIRST = 5;
const LINES_AT_A_TIME = 50;

export function ParseReport({ parsed }: { parsed: Paste }): ReactNode {
  const { points, invalidLines, overLimit, skipped, isSwappable, isProbablyLonFirst } = parsed;
  const swapPairs = useSetAtom(swapPairsAtom);
  const applyFixes = useSetAtom(applyFixesAtom);
  const [shown, setShown] = useState(LINES_AT_FIRST);
  const fixable = invalidLines.filter(({ fix }) => fix !== undefined);
  const count = t("bulk.count", { count: points.length });
  const notes = [
    points.length > 0 && t("bulk.first", { point: formatPoint(points[0]) }),
    overLimit > 0 && t("bulk.leftOut", { count: overLimit }),
    skipped > 0 && t("bulk.skipped", { count: skipped }),
    invalidLines.length > 0 && t("bulk.invalid", { count: invalidLines.length }),
  ].filter((note) => note !== false);
  useAnnouncement([count, ...notes].join(". "));

  return (
    <Card>
      <Row>
        <View role="status" aria-live="polite" style={styles.count}>
          <Text variant="titleMedium">{count}</Text>
          {notes.map((note) => (
            <Note key={note}>{note}</Note>
          ))}
        </View>
        {isSwappable && <ActionButton label={t("bulk.swap")} onPress={swapPairs} />}
      </Row>
      {overLimit > 0 && <WarningStrip message={t("bulk.limit", { limit: MAX_BULK_POINTS })} />}
      {isProbablyLonFirst && <WarningStrip message={t("bulk.lonFirst")} />}
      {invalidLines.slice(0, shown).map((line) => (
        <InvalidLineStrip key={line.lineNo} line={line} />
      ))}
      {invalidLines.length > shown && (
        <ActionButton tone="plain" label={t("common.showMore")} onPress={() => setShown(shown + LINES_AT_A_TIME)} />
      )}
      {fixable.length > 1 && fixable.every(({ problem }) => problem === "decimalCommas") && (
        <ActionButton label={t("bulk.fixAll", { count: fixable.length })} onPress={() => applyFixes(fixable)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
