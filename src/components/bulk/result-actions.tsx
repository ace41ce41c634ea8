import { useStore } from "jotai";
import type { ReactNode } from "react";
import { bulkAtom, saveAsRouteAtom } from "@/atoms/bulk";
import { copyAtom, shareAtom } from "@/atoms/outside";
import type { HeightResults } from "@/data/reading";
import { useGoTo } from "@/hooks/useGoTo";
import { useOnce } from "@/hooks/useOnce";
import { t } from "@/i18n";
import { comparePoints, comparisonFile, heightColumn } from "@/utils/comparison";
import type { PastedPoint } from "@/utils/coordinates/read-paste";
import { ActionButton } from "../action-button";
import { Row } from "../row";

export function ResultActions({
  points,
  results,
}: {
  points: PastedPoint[];
  results: HeightResults | undefined;
}): ReactNode {
  const store = useStore();
  const goTo = useGoTo();
  const copy = (known: HeightResults): unknown =>
    store.set(copyAtom, heightColumn(store.get(bulkAtom).rawText, comparePoints(points, known)), t("bulk.copied"));
  const [share] = useOnce((known: HeightResults) => store.set(shareAtom, comparisonFile(comparePoints(points, known))));

  async function saveAsRoute(): Promise<void> {
    if (await store.set(saveAsRouteAtom, points, results)) goTo.tab("Route");
  }

  return (
    <Row>
      {results && (
        <ActionButton grow tone="soft" icon="content-copy" label={t("bulk.copy")} onPress={() => copy(results)} />
      )}
      {results && (
        <ActionButton grow tone="soft" icon="export-variant" label={t("bulk.export")} onPress={() => share(results)} />
      )}
      {points.length > 1 && (
        <ActionButton grow icon="map-marker-path" label={t("bulk.saveAsRoute")} onPress={saveAsRoute} />
      )}
    </Row>
  );
}
