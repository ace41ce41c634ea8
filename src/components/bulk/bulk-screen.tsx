import { useAtomValue, useSetAtom } from "jotai";
import { useRef, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { bulkAtom, clearAtom } from "@/atoms/bulk";
import { SPACE } from "@/constants/layout";
import { useHeights } from "@/hooks/reading/useHeights";
import { t } from "@/i18n";
import { comparePoints, inOrder, type ComparedPoint, type Order } from "@/utils/comparison";
import { IconAction } from "../icon-action";
import { PAGE, Screen } from "../screen";
import { ComparisonCard } from "./comparison-card";
import { ParseReport } from "./parse-report";
import { PasteBox, PasteExamples } from "./paste-box";
import { PointRow } from "./point-row";
import { ResultActions } from "./result-actions";
import { TableHeading } from "./table-heading";

/** Leaves the end of the parse report in sight, where any unread lines are. */
const ABOVE_RESULT = 96;

export function BulkScreen(): ReactNode {
  const { rawText, parsed, askingId } = useAtomValue(bulkAtom);
  const clear = useSetAtom(clearAtom);
  const [order, setOrder] = useState<Order>("pasted");
  const points = parsed?.points ?? [];
  const asked = askingId !== null && points.length > 0;
  const { results, retry } = useHeights(asked ? askingId : null, points);
  const compared = results && comparePoints(points, results);

  const list = useRef<FlatList<ComparedPoint>>(null);
  const revealed = useRef<string | null>(null);
  function reveal(top: number): void {
    if (revealed.current !== askingId) list.current?.scrollToOffset({ offset: top - ABOVE_RESULT });
    revealed.current = askingId;
  }

  return (
    <Screen
      title={t("bulk.title")}
      actions={<IconAction icon="eraser" label={t("bulk.clear")} disabled={rawText === ""} onPress={clear} />}
    >
      <ResultActions points={points} results={results} comparedPoints={compared} />
      <FlatList
        ref={list}
        data={compared && inOrder(compared, order)}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item }) => <PointRow point={item} />}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        contentContainerStyle={[PAGE, styles.rows]}
        ListHeaderComponent={
          <View style={styles.header}>
            <PasteBox isFetching={asked && !results} />
            {parsed && <ParseReport parsed={parsed} />}
            {rawText === "" && <PasteExamples />}
            {asked && !results && <ActivityIndicator aria-label={t("bulk.fetching")} />}
            {compared && <ComparisonCard points={compared} results={results} onRetry={retry} onPlaced={reveal} />}
            {compared && <TableHeading order={order} onOrderChange={setOrder} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.xs },
  header: { gap: SPACE.md },
});
