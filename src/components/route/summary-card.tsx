import { useAtomValue } from "jotai";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { draft } from "@/atoms/route/draft";
import { isRouteAtom, profileAtom, waypointsAtom } from "@/atoms/route/measured";
import { distanceUnitAtom } from "@/atoms/settings";
import { SPACE } from "@/constants/layout";
import { t } from "@/i18n";
import { formatDistance, formatTotals } from "@/utils/format";
import { hasFigures, straightTotals } from "@/utils/route/measure";
import { Card } from "../card";
import { EmptyState } from "../empty-state";
import { FigureGrid } from "../figure";
import { OfflineBadge } from "../reading/badges";
import { Note } from "../typography";
import { FiguresInfoButton } from "./figures-info-button";
import { RouteChart } from "./route-chart";
import { DistanceFigure, ExtremeFigure, SteepestGradeFigure, SumFigure } from "./summary-figures";
import { WhereaboutsCard } from "./whereabouts-card";

function Title(): ReactNode {
  const { name, savedAt, unsaved, waypoints } = useAtomValue(draft.value);
  if (waypoints.length === 0) return null;
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Text variant="titleMedium" role="heading" aria-level={2} style={styles.name}>
          {name ?? t("route.untitled")}
        </Text>
        <OfflineBadge />
        <Note>{t(`route.status.${savedAt === null ? "unsaved" : unsaved ? "changed" : "saved"}`)}</Note>
      </View>
      <FiguresInfoButton />
    </View>
  );
}

function StraightFigures(): ReactNode {
  const totals = straightTotals(useAtomValue(waypointsAtom));
  const unit = useAtomValue(distanceUnitAtom);
  return totals && <Note>{t("route.straight", formatTotals(totals, unit))}</Note>;
}

function NoFigures(): ReactNode {
  const isRoute = useAtomValue(isRouteAtom);
  const distance = formatDistance(useAtomValue(profileAtom).totals.totalDistanceM, useAtomValue(distanceUnitAtom));
  return (
    <EmptyState icon="map-marker-path" message={t("route.tooFew")}>
      <Note style={styles.centered}>{isRoute ? t("route.needsHeights", { distance }) : t("route.howToStart")}</Note>
    </EmptyState>
  );
}

export function SummaryCard({ chartRef }: { chartRef: Ref<View> }): ReactNode {
  return (
    <Card>
      <Title />
      {hasFigures(useAtomValue(profileAtom)) ? (
        <>
          <FigureGrid>
            <DistanceFigure />
            <SteepestGradeFigure />
            <SumFigure sum="ascent" />
            <SumFigure sum="descent" />
          </FigureGrid>
          <View ref={chartRef} collapsable={false} style={styles.chart}>
            <WhereaboutsCard />
            <RouteChart />
          </View>
          <FigureGrid>
            <ExtremeFigure extreme="highest" />
            <ExtremeFigure extreme="lowest" />
          </FigureGrid>
          <StraightFigures />
        </>
      ) : (
        <>
          <WhereaboutsCard />
          <NoFigures />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginVertical: -SPACE.sm, marginRight: -SPACE.md },
  title: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  chart: { gap: SPACE.md },
  centered: { textAlign: "center" },
});
