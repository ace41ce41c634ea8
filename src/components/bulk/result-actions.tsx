import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { bulkAtom, chosenPointAtom, saveAsRouteAtom } from "@/atoms/bulk";
import { copyAtom, shareAtom } from "@/atoms/outside";
import type { HeightResults } from "@/data/reading";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { useGoTo } from "@/hooks/useGoTo";
import { useOnce } from "@/hooks/useOnce";
import { t } from "@/i18n";
import { comparisonFile, formatHeightColumn, type ComparedPoint } from "@/utils/comparison";
import type { PastedPoint } from "@/utils/coordinates/read-paste";
import { BarButton } from "../bar-button";
import { Toolbar } from "../toolbar";

interface Props {
  points: PastedPoint[];
  /** Both are undefined until the elevations have been fetched. */
  results: HeightResults | undefined;
  comparedPoints: ComparedPoint[] | undefined;
}

export function ResultActions({ points, results, comparedPoints = [] }: Props): ReactNode {
  const store = useStore();
  const goTo = useGoTo();
  const showOnMap = useShowOnMap();
  const selectedIndex = useAtomValue(chosenPointAtom);
  const selectedPoint = comparedPoints.find(({ index }) => index === selectedIndex);
  const elevationCount = comparedPoints.filter(({ elevationM }) => elevationM !== null).length;
  const [exportCsv] = useOnce(() => store.set(shareAtom, comparisonFile(comparedPoints)));

  function copyElevations(): void {
    const column = formatHeightColumn(store.get(bulkAtom).rawText, comparedPoints);
    void store.set(copyAtom, column, t("bulk.copied", { count: points.length - elevationCount }));
  }

  async function saveAsRoute(): Promise<void> {
    if (await store.set(saveAsRouteAtom, points, results)) goTo.tab("Route");
  }

  return (
    <Toolbar>
      <BarButton
        strong
        icon="content-copy"
        label={t("bulk.copy")}
        disabled={elevationCount === 0}
        onPress={copyElevations}
      />
      <BarButton icon="export-variant" label={t("bulk.export")} disabled={elevationCount === 0} onPress={exportCsv} />
      <BarButton
        icon="map-marker-path"
        label={t("bulk.saveAsRoute")}
        disabled={points.length < 2}
        onPress={saveAsRoute}
      />
      <BarButton
        icon="map-outline"
        label={t("common.showOnMap")}
        disabled={!selectedPoint}
        onPress={() => selectedPoint && showOnMap(selectedPoint)}
      />
    </Toolbar>
  );
}
