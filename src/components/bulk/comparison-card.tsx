import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { chosenPointAtom } from "@/atoms/bulk";
import { onlineAtom } from "@/atoms/services";
import type { HeightResults } from "@/data/reading";
import { t } from "@/i18n";
import { indexAxis, lineOfHeights } from "@/utils/chart/chart-axis";
import { spreadOf, titleOf, type ComparedPoint } from "@/utils/comparison";
import { formatHeight } from "@/utils/format";
import { firstFailure } from "@/utils/reading";
import { Card } from "../card";
import { ProfileChart } from "../chart/profile-chart";
import { Figure, FigureGrid } from "../figure";
import { OfflineBadge } from "../reading/badges";
import { Row } from "../row";
import { WarningStrip } from "../warning-strip";

interface Props {
  points: ComparedPoint[];
  results: HeightResults;
  onRetry: () => void;
  /** Tells where the card's top is. */
  onPlaced: (top: number) => void;
}

export function ComparisonCard({ points, results, onRetry, onPlaced }: Props): ReactNode {
  const online = useAtomValue(onlineAtom);
  const spread = spreadOf(points);
  const missing = points.length - (spread?.count ?? 0);
  const failure = firstFailure(results);

  return (
    <Card onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.y)}>
      {!online && (
        <Row>
          <OfflineBadge />
        </Row>
      )}
      {missing > 0 && (
        <WarningStrip
          message={t(failure ? `reading.failure.${failure}` : "reading.noData")}
          detail={t("bulk.missing", { count: missing })}
          action={failure ? { label: t("common.retry"), onPress: onRetry } : undefined}
        />
      )}
      {spread && (
        <>
          <FigureGrid>
            {(["min", "max", "mean"] as const).map((figure) => (
              <Figure
                key={figure}
                columns={3}
                label={t(`bulk.spread.${figure}`)}
                value={formatHeight(spread[figure])}
              />
            ))}
          </FigureGrid>
          <ProfileChart
            line={lineOfHeights(points.map(({ elevationM }) => elevationM))}
            axis={indexAxis(points.map(titleOf))}
            cursorAtom={chosenPointAtom}
            summary={t("chart.points", {
              count: spread.count,
              lowest: formatHeight(spread.min),
              highest: formatHeight(spread.max),
            })}
          />
        </>
      )}
    </Card>
  );
}
