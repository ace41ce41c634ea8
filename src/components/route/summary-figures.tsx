import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { heightsFailureAtom } from "@/atoms/route/heights";
import { evenProfileAtom, groundLineAtom, profileAtom, recordedAtom, unreadGroundAtom } from "@/atoms/route/measured";
import { distanceUnitAtom } from "@/atoms/settings";
import { t } from "@/i18n";
import { effortFrom, steepest100m } from "@/utils/analysis/figures";
import { formatDistance, formatGrade, formatHeight } from "@/utils/format";
import { segmentStretch, sumHeights } from "@/utils/route/measure";
import { Figure } from "../figure";
import { SlopeFigure } from "./slope-figure";

/** A segment grade this many times the steepest 100 m is probably instrument error. */
const OUTLIER_GRADE_RATIO = 1.5;

export function DistanceFigure(): ReactNode {
  const { totals, waypointAt } = useAtomValue(profileAtom);
  const value = formatDistance(totals.totalDistanceM, useAtomValue(distanceUnitAtom));
  return <Figure label={t("route.distance")} value={value} note={t("route.count", { count: waypointAt.length })} />;
}

export function SteepestGradeFigure(): ReactNode {
  const profile = useAtomValue(profileAtom);
  const even = useAtomValue(evenProfileAtom);
  const { steepestGradePct: gradePct, steepestSegmentIndex: segmentIndex } = profile.totals;
  if (gradePct === null || segmentIndex === null)
    return <SlopeFigure label={t("route.steepest")} slope={null} note={t("route.noGrade")} />;

  const notes: string[] = [t("route.segment", { from: segmentIndex + 1, to: segmentIndex + 2 })];
  const sustained = even && steepest100m(even, gradePct < 0 ? -1 : 1);
  if (sustained && gradePct / sustained.gradePct > OUTLIER_GRADE_RATIO)
    notes.push(t("analysis.sustainedGrade", { grade: formatGrade(sustained.gradePct) }));
  const slope = { gradePct, ...segmentStretch(profile, segmentIndex) };
  return <SlopeFigure label={t("route.steepest")} slope={slope} note={notes.join("\n")} />;
}

/** Shows the raw sum, with the sum along the ground or the noise-filtered sum as its note. */
export function SumFigure({ sum }: { sum: "ascent" | "descent" }): ReactNode {
  const value = formatHeight(useAtomValue(profileAtom).totals[`${sum}M`]);
  const even = useAtomValue(evenProfileAtom);
  const isRecorded = useAtomValue(recordedAtom);
  const isGroundPending = useAtomValue(unreadGroundAtom).length > 0;
  const hasFailed = useAtomValue(heightsFailureAtom) !== null;
  const height = even && formatHeight(effortFrom(even)[`${sum}M`]);

  let note: string | undefined;
  if (isGroundPending) note = hasFailed ? undefined : t("analysis.measuring");
  else if (height && !(isRecorded && height === value))
    note = t(isRecorded ? "analysis.filtered" : "analysis.ground", { height });
  return <Figure label={t(`route.${sum}`)} value={value} note={note} />;
}

/** Shows the extreme of the route's points, with the extreme of the ground samples as its note if that differs. */
export function ExtremeFigure({ extreme }: { extreme: "highest" | "lowest" }): ReactNode {
  const elevationM = useAtomValue(profileAtom)[`${extreme}M`] ?? 0;
  const groundLine = useAtomValue(groundLineAtom);
  const groundElevationM = (groundLine && sumHeights(groundLine)[`${extreme}M`]) ?? elevationM;
  const note =
    groundElevationM === elevationM ? undefined : t("analysis.ground", { height: formatHeight(groundElevationM) });
  return <Figure label={t(`route.${extreme}`)} value={formatHeight(elevationM)} note={note} />;
}
