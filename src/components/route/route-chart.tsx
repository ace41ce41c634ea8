import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { groundLineAtom, profileAtom } from "@/atoms/route/measured";
import { cursorAtom, highlightAtom, toggleHighlightAtom, userAtAtom } from "@/atoms/route/view";
import { distanceUnitAtom } from "@/atoms/settings";
import { t } from "@/i18n";
import { distanceAxis } from "@/utils/chart/chart-axis";
import { formatHeight, formatTotals } from "@/utils/format";
import { ActionButton } from "../action-button";
import { ProfileChart } from "../chart/profile-chart";

export function RouteChart(): ReactNode {
  const profile = useAtomValue(profileAtom);
  const unit = useAtomValue(distanceUnitAtom);
  const highlight = useAtomValue(highlightAtom);
  const toggleHighlight = useSetAtom(toggleHighlightAtom);
  const zoom = highlight?.zoomsChart ? highlight : null;
  const extremes = { lowest: formatHeight(profile.lowestM ?? 0), highest: formatHeight(profile.highestM ?? 0) };

  return (
    <>
      <ProfileChart
        line={profile}
        ground={useAtomValue(groundLineAtom)}
        axis={distanceAxis(unit)}
        zoom={zoom}
        highlight={zoom ? null : highlight}
        userAt={useAtomValue(userAtAtom)}
        cursorAtom={cursorAtom}
        summary={t("chart.route", { ...formatTotals(profile.totals, unit), ...extremes })}
      />
      {zoom && (
        <ActionButton icon="magnify-minus-outline" label={t("chart.zoomOut")} onPress={() => toggleHighlight(zoom)} />
      )}
    </>
  );
}
