import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { deleteFavoriteAtom, favorites, renameFavoriteAtom } from "@/atoms/favorites";
import type { Favorite } from "@/data/favorite";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { useGoTo } from "@/hooks/useGoTo";
import { useStored } from "@/hooks/useStored";
import { t } from "@/i18n";
import { formatDate, formatHeight } from "@/utils/format";
import { ActionButton } from "../action-button";
import { EmptyState } from "../empty-state";
import { ListRow } from "../list-row";
import { TerrainTile } from "../reading/badges";
import { SavedItemMenu, SavedList } from "../saved-list";
import { Screen } from "../screen";

function FavoriteRow({ favorite }: { favorite: Favorite }): ReactNode {
  const { name, elevationM, terrainType, createdAt } = favorite;
  const showOnMap = useShowOnMap();
  const rename = useSetAtom(renameFavoriteAtom);
  const remove = useSetAtom(deleteFavoriteAtom);
  return (
    <ListRow
      lead={<TerrainTile type={terrainType} />}
      title={name}
      note={elevationM === null ? `${formatDate(createdAt)} · ${t("favorites.noHeight")}` : formatDate(createdAt)}
      value={elevationM === null ? undefined : formatHeight(elevationM)}
      onPress={() => showOnMap(favorite)}
      trail={<SavedItemMenu name={name} onRename={() => rename(favorite)} onDelete={() => remove(favorite)} />}
    />
  );
}

export function FavoritesScreen(): ReactNode {
  const goTo = useGoTo();
  const loading = useStored(favorites);
  return (
    <Screen title={t("common.tabs.Favorites")}>
      <SavedList
        items={useAtomValue(favorites.value)}
        loading={loading}
        unreadableMessage={t("storage.unreadable.favorites", { count: loading.unreadable })}
        renderRow={(favorite) => <FavoriteRow favorite={favorite} />}
        empty={
          <EmptyState icon="star-outline" message={t("favorites.empty")}>
            <ActionButton
              tone="main"
              icon="map-outline"
              label={t("favorites.openMap")}
              onPress={() => goTo.tab("Map")}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
