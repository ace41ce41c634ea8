import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { draft, draftKeptAtom, makeRoomForDraftAtom } from "@/atoms/route/draft";
import { heightsFailureAtom, retryHeightsAtom } from "@/atoms/route/heights";
import { importProgressAtom } from "@/atoms/route/importing";
import { unreadGroundAtom, waypointsAtom } from "@/atoms/route/measured";
import { SPACE } from "@/constants/layout";
import { t } from "@/i18n";
import { ActionButton } from "../action-button";
import { Card } from "../card";
import { WarningStrip } from "../warning-strip";

/** A single new waypoint says so in its own row. A card for it would make the summary jump at every tap. */
const PROGRESS_FROM_WAYPOINTS = 10;

function Progress({ label, share, children }: { label: string; share: number; children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(share * 100);
  return (
    <Card style={styles.progress}>
      <View style={styles.meter}>
        <Text variant="titleSmall">{label}</Text>
        <View
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
        >
          <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
      </View>
      {children}
    </Card>
  );
}

function ImportProgress(): ReactNode {
  const progress = useAtomValue(importProgressAtom);
  if (!progress) return null;
  return (
    <Progress label={t("gpx.reading", { name: progress.fileName })} share={progress.share}>
      <ActionButton label={t("common.cancel")} onPress={progress.cancel} />
    </Progress>
  );
}

function HeightStatus(): ReactNode {
  const waypoints = useAtomValue(waypointsAtom);
  const failure = useAtomValue(heightsFailureAtom);
  const groundUnread = useAtomValue(unreadGroundAtom).length > 0;
  const retry = { label: t("common.retry"), onPress: useSetAtom(retryHeightsAtom) };
  const pending = waypoints.filter(({ fetchStatus }) => fetchStatus === "pending").length;
  const missing = waypoints.filter(({ elevationM }) => elevationM === null).length - pending;
  const failed = waypoints.some(({ fetchStatus }) => fetchStatus === "failed");
  const reason = failure ? t(`reading.failure.${failure}`) : "";

  if (pending >= PROGRESS_FROM_WAYPOINTS)
    return <Progress label={t("route.fetching", { count: pending })} share={1 - pending / waypoints.length} />;
  if (missing > 0)
    return (
      <WarningStrip
        message={t("route.missing", { count: missing })}
        detail={failed ? reason : t("reading.noData")}
        action={failed ? retry : undefined}
      />
    );
  return (
    failure && groundUnread && <WarningStrip message={t("analysis.groundFailed")} detail={reason} action={retry} />
  );
}

/** Whatever is under way or has gone wrong with the open route. */
export function RouteStatus(): ReactNode {
  const kept = useAtomValue(draftKeptAtom);
  const makeRoom = useSetAtom(makeRoomForDraftAtom);
  const damaged = useAtomValue(draft.state).unreadable > 0;
  return (
    <>
      {damaged && <WarningStrip message={t("storage.unreadable.draft")} />}
      {!kept && (
        <WarningStrip
          message={t("storage.draftNotKept")}
          action={{ label: t("storage.saveFailed.clear"), onPress: makeRoom }}
        />
      )}
      <ImportProgress />
      <HeightStatus />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center" },
  meter: { flex: 1, gap: SPACE.sm },
  track: { height: SPACE.sm, borderRadius: SPACE.xs },
});
