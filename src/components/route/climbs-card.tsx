import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { evenProfileAtom, unreadGroundAtom } from "@/atoms/route/measured";
import { highlightAtom, toggleHighlightAtom } from "@/atoms/route/view";
import { distanceUnitAtom } from "@/atoms/settings";
import { SPACE } from "@/constants/layout";
import { t } from "@/i18n";
import { findClimbs, type Climb } from "@/utils/analysis/climbs";
import type { EvenProfile } from "@/utils/analysis/even-profile";
import { effortFrom, steepest100m, walkingHours } from "@/utils/analysis/figures";
import { formatDistance, formatDuration, formatNumber, formatRise } from "@/utils/format";
import { ActionButton } from "../action-button";
import { Card } from "../card";
import { Figure, FigureGrid } from "../figure";
import { Icon } from "../icon";
import { ListRow } from "../list-row";
import { Note } from "../typography";
import { SlopeFigure } from "./slope-figure";

const CLIMBS_AT_A_TIME = 20;

function ClimbRow({ climb }: { climb: Climb }): ReactNode {
  const { fromM, toM, gainM, gradePct, category } = climb;
  const unit = useAtomValue(distanceUnitAtom);
  const toggle = useSetAtom(toggleHighlightAtom);
  const owner = `climb ${fromM}`;
  return (
    <ListRow
      lead={
        <Icon name={category === null ? "slope-uphill" : category === "HC" ? "crown" : `numeric-${category}-box`} />
      }
      title={t("analysis.climb", { length: formatDistance(toM - fromM, unit), grade: formatNumber(gradePct, 1) })}
      note={t("analysis.climbNote", {
        start: formatDistance(fromM, unit),
        category: category ? t("analysis.category", { category }) : t("analysis.noCategory"),
      })}
      value={formatRise(gainM)}
      selected={useAtomValue(highlightAtom)?.owner === owner}
      onPress={() => toggle({ fromM, toM, owner, zoomsChart: true })}
    />
  );
}

function Details({ even }: { even: EvenProfile }): ReactNode {
  const unit = useAtomValue(distanceUnitAtom);
  const groundUnread = useAtomValue(unreadGroundAtom).length > 0;
  const [shown, setShown] = useState(CLIMBS_AT_A_TIME);
  const climbs = findClimbs(even);
  return (
    <>
      <View style={styles.padded}>
        {groundUnread && <Note>{t("analysis.waypointsOnly")}</Note>}
        <FigureGrid>
          <Figure
            label={t("analysis.walkingTime")}
            value={formatDuration(walkingHours(effortFrom(even)))}
            note={t("analysis.withoutBreaks")}
          />
          <Figure
            label={t("analysis.climbs")}
            value={climbs.length > 0 ? formatNumber(climbs.length) : t("route.none")}
            note={t("analysis.climbRule")}
          />
          {([1, -1] as const).map((direction) => {
            const slope = steepest100m(even, direction);
            const note = slope ? t("analysis.from", { distance: formatDistance(slope.fromM, unit) }) : undefined;
            return (
              <SlopeFigure
                key={direction}
                label={t(direction > 0 ? "analysis.steepestUp" : "analysis.steepestDown")}
                slope={slope}
                note={note}
              />
            );
          })}
        </FigureGrid>
      </View>
      {climbs.slice(0, shown).map((climb) => (
        <ClimbRow key={climb.fromM} climb={climb} />
      ))}
      {climbs.length > shown && (
        <ActionButton tone="plain" label={t("common.showMore")} onPress={() => setShown(shown + CLIMBS_AT_A_TIME)} />
      )}
    </>
  );
}

export function ClimbsCard(): ReactNode {
  const even = useAtomValue(evenProfileAtom);
  const [open, setOpen] = useState(false);
  if (!even) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        lead={<Icon name={open ? "chevron-up" : "chevron-down"} />}
        title={t("analysis.title")}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && <Details even={even} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  padded: { padding: SPACE.md, paddingTop: SPACE.xs, gap: SPACE.md },
});
