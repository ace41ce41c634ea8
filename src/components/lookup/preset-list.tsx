import type { ReactNode } from "react";
import { PRESET_GROUPS, PRESETS, type Preset } from "@/data/presets";
import { t } from "@/i18n";
import { formatHeight } from "@/utils/format";
import { terrainBand } from "@/utils/geo/terrain";
import { ListRow } from "../list-row";
import { TerrainTile } from "../reading/badges";
import { RowGroup } from "../row-group";

export function PresetList({ onChoose }: { onChoose: (preset: Preset) => void }): ReactNode {
  return PRESET_GROUPS.map((group) => (
    <RowGroup key={group} title={t(`lookup.groups.${group}`)} aside={t("lookup.published")}>
      {PRESETS.filter((preset) => preset.group === group).map((preset) => (
        <ListRow
          key={preset.key}
          lead={<TerrainTile type={terrainBand(preset.publishedM)} />}
          title={preset.name}
          note={preset.place}
          value={formatHeight(preset.publishedM)}
          onPress={() => onChoose(preset)}
        />
      ))}
    </RowGroup>
  ));
}
