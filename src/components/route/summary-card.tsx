import { useAtomValue } from "jotai";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { draft } from "@/atoms/route/draft";
import { heightsFailureAtom } from "@/atoms/route/heights";
import {
  evenProfileAtom,
  isRouteAtom,
  profileAtom,
  recordedAtom,
  unreadGroundAtom,
  waypointsAtom,
} from "@/atoms/route/measured";
import { distanceUnitAtom } from "@/atoms/settings";
import { SPACE } from "@/constants/layout";
import { t } from "@/i18n";
import { effortFrom } from "@/utils/analysis/figures";
import { formatDistance, formatHeight, formatTotals } from "@/utils/format";
import { hasFigures, segmentStretch, straightTotals } from "@/utils/route/measure";
import { Card } from "../card";
import { EmptyState } from "../empty-state";
import { Figure, FigureGrid } from "../figure";
import { OfflineBadge } from "../reading/badges";
import { Note } from "../typography";
import { RouteChart } from "./route-chart";
import { SlopeFigure } from "./slope-figure";

function Title(): ReactNode {
  const { name, savedAt, unsaved, waypoints } = useAtomValue(draft.value);
  if (waypoints.length === 0) return null;
  return (
    <View style={styles.title}>
      <Text variant="titleMedium" role="heading" aria-level={2} style={styles.name}>
        {name ?? t("route.untitled")}
      </Text>
      <OfflineBadge />
      <Note>{t(`route.status.${savedAt === null ? "unsaved" : unsaved ? "changed" : "saved"}`)}</Note>
    </View>
  );
}

/** The plain sum, with the more believable one under it: along the ground, or for a recording without its jitter. */
function SumFigure({ sum }: { sum: "ascent" | "descent" }): ReactNode {
  const value = formatHeight(useAtomValue(profileAtom).totals[`${sum}M`]);
  const even = useAtomValue(evenProfileAtom);
  const recorded = useAtomValue(recordedAtom);
  const groundUnread = useAtomValue(unreadGroundAtom).length > 0;
  const failed = useAtomValue(heightsFailureAtom) !== null;
  const height = even && formatHeight(effortFrom(even)[`${sum}M`]);

  let note: string | undefined;
  if (groundUnread) note = failed ? undefined : t("analysis.measuring");
  else if (height && !(recorded && height === value))
    note = t(recorded ? "analysis.filtered" : "analysis.ground", { height });
  return <Figure label={t(`route.${sum}`)} value={value} note={note} />;
}

function Figures(): ReactNode {
  const profile = useAtomValue(profileAtom);
  const unit = useAtomValue(distanceUnitAtom);
  const { totalDistanceM, steepestGradePct: gradePct, steepestSegmentIndex: segment } = profile.totals;
  return (
    <FigureGrid>
      <Figure
        label={t("route.distance")}
        value={formatDistance(totalDistanceM, unit)}
        note={t("route.count", { count: profile.waypointAt.length })}
      />
      <SlopeFigure
        label={t("route.steepest")}
        slope={gradePct === null || segment === null ? null : { gradePct, ...segmentStretch(profile, segment) }}
        note={segment === null ? t("route.noGrade") : t("route.segment", { from: segment + 1, to: segment + 2 })}
      />
      <SumFigure sum="ascent" />
      <SumFigure sum="descent" />
      <Figure label={t("route.highest")} value={formatHeight(profile.highestM ?? 0)} />
      <Figure label={t("route.lowest")} value={formatHeight(profile.lowestM ?? 0)} />
    </FigureGrid>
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
          <Figures />
          <View ref={chartRef} collapsable={false} style={styles.chart}>
            <RouteChart />
          </View>
          <StraightFigures />
        </>
      ) : (
        <NoFigures />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  chart: { gap: SPACE.sm },
  centered: { textAlign: "center" },
});
