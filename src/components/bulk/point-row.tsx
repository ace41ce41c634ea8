import { atom, useAtomValue, useSetAtom } from "jotai";
import { useMemo, type ReactNode } from "react";
import { chosenPointAtom } from "@/atoms/bulk";
import { t } from "@/i18n";
import { titleOf, type ComparedPoint } from "@/utils/comparison";
import { formatHeight, formatPoint } from "@/utils/format";
import { ListRow } from "../list-row";
import { TerrainTile } from "../reading/badges";

export function PointRow({ point }: { point: ComparedPoint }): ReactNode {
  const { index, elevationM, terrainType, failed } = point;
  // An atom of its own, so that a scrub redraws two rows and not a hundred.
  const selected = useAtomValue(useMemo(() => atom((get) => get(chosenPointAtom) === index), [index]));
  const choose = useSetAtom(chosenPointAtom);
  const terrain = t(terrainType ? `reading.terrain.${terrainType}` : "chart.noHeight");
  return (
    <ListRow
      lead={<TerrainTile type={terrainType} />}
      title={point.name === undefined ? titleOf(point) : `${index + 1}. ${point.name}`}
      note={formatPoint(point)}
      value={elevationM === null ? t(`reading.missing.${failed ? "failed" : "ok"}`) : formatHeight(elevationM)}
      valueNote={terrain}
      selected={selected}
      onPress={() => choose(selected ? null : index)}
    />
  );
}
