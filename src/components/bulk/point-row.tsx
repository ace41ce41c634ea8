import { atom, useAtomValue, useSetAtom } from "jotai";
import { useMemo, type ReactNode } from "react";
import { chosenPointAtom } from "@/atoms/bulk";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { t } from "@/i18n";
import { titleOf, type ComparedPoint } from "@/utils/comparison";
import { formatHeight, formatPoint } from "@/utils/format";
import { IconAction } from "../icon-action";
import { ListRow } from "../list-row";
import { TerrainTile } from "../reading/badges";

export function PointRow({ point }: { point: ComparedPoint }): ReactNode {
  const { index, elevationM, terrainType, failed } = point;
  // An atom of its own, so that a scrub redraws two rows and not a hundred.
  const selected = useAtomValue(useMemo(() => atom((get) => get(chosenPointAtom) === index), [index]));
  const choose = useSetAtom(chosenPointAtom);
  const showOnMap = useShowOnMap();
  return (
    <ListRow
      lead={<TerrainTile type={terrainType} />}
      title={titleOf(point)}
      note={`${formatPoint(point)}\n${t(terrainType ? `reading.terrain.${terrainType}` : `reading.missing.${failed ? "failed" : "ok"}`)}`}
      value={elevationM === null ? undefined : formatHeight(elevationM)}
      selected={selected}
      onPress={() => choose(selected ? null : index)}
      trail={
        selected ? (
          <IconAction icon="map-outline" label={t("common.showOnMap")} onPress={() => showOnMap(point)} />
        ) : undefined
      }
    />
  );
}
