import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { bulkAtom, parseAtom } from "@/atoms/bulk";
import { MAX_BULK_POINTS } from "@/constants/limits";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { t } from "@/i18n";
import { withFixes, withPairsSwapped, type Paste } from "@/utils/coordinates/read-paste";
import { formatPoint } from "@/utils/format";
import { tidyName } from "@/utils/names";
import { ActionButton } from "../action-button";
import { Card } from "../card";
import { Row } from "../row";
import { Note } from "../typography";
import { WarningStrip } from "../warning-strip";

const LINES_AT_FIRST = 5;
const LINES_AT_A_TIME = 50;

export function ParseReport({ parsed: { points, invalidLines, overLimit, skipped } }: { parsed: Paste }): ReactNode {
  const { rawText } = useAtomValue(bulkAtom);
  const parse = useSetAtom(parseAtom);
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
        {points.length + fixable.length > 0 && (
          <ActionButton label={t("bulk.swap")} onPress={() => parse(withPairsSwapped(rawText))} />
        )}
      </Row>
      {overLimit > 0 && <WarningStrip message={t("bulk.limit", { limit: MAX_BULK_POINTS })} />}
      {invalidLines.slice(0, shown).map((line) => (
        <WarningStrip
          key={line.lineNo}
          message={t("bulk.line", { number: line.lineNo, reason: t(`coordinates.${line.problem}`) })}
          detail={tidyName(line.text) + (line.fix ? `\n${t("bulk.likely", { text: tidyName(line.fix) })}` : "")}
          action={
            line.fix
              ? { label: t("bulk.fixLine", { number: line.lineNo }), onPress: () => parse(withFixes(rawText, [line])) }
              : undefined
          }
        />
      ))}
      {invalidLines.length > shown && (
        <ActionButton tone="plain" label={t("common.showMore")} onPress={() => setShown(shown + LINES_AT_A_TIME)} />
      )}
      {fixable.length > 1 && fixable.every(({ problem }) => problem === "decimalCommas") && (
        <ActionButton
          label={t("bulk.fixAll", { count: fixable.length })}
          onPress={() => parse(withFixes(rawText, fixable))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
