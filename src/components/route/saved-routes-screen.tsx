import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Path, Svg } from "react-native-svg";
import { deleteRouteAtom, openSavedAtom, renameRouteAtom } from "@/atoms/route/library";
import { savedRoutes } from "@/atoms/route/saved";
import { distanceUnitAtom } from "@/atoms/settings";
import { CORNER } from "@/constants/layout";
import type { RouteCard } from "@/data/route";
import { useGoTo } from "@/hooks/useGoTo";
import { useOnce } from "@/hooks/useOnce";
import { useStored } from "@/hooks/useStored";
import { t } from "@/i18n";
import { lineOfHeights } from "@/utils/chart/chart-axis";
import { plotLine } from "@/utils/chart/plot";
import { formatDate, formatTotals } from "@/utils/format";
import { ActionButton } from "../action-button";
import { EmptyState } from "../empty-state";
import { ListRow } from "../list-row";
import { SavedItemMenu, SavedList } from "../saved-list";
import { Screen } from "../screen";

const THUMBNAIL = { width: 64, height: 48 };

function Thumbnail({ outline }: { outline: number[] }): ReactNode {
  const { colors } = useTheme();
  const plot =
    outline.length > 1 && plotLine(lineOfHeights(outline), null, { fromM: 0, toM: outline.length - 1 }, THUMBNAIL);
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.secondaryContainer }]}>
      {plot && (
        <Svg {...THUMBNAIL} aria-hidden>
          <Path d={`${plot.solid}V${THUMBNAIL.height}H0Z`} fill={colors.primary} />
        </Svg>
      )}
    </View>
  );
}

function RouteRow({ card, onOpen }: { card: RouteCard; onOpen: (id: string) => void }): ReactNode {
  const unit = useAtomValue(distanceUnitAtom);
  const rename = useSetAtom(renameRouteAtom);
  const remove = useSetAtom(deleteRouteAtom);
  return (
    <ListRow
      lead={<Thumbnail outline={card.outline} />}
      title={card.name}
      note={t(card.missingHeights > 0 ? "route.list.incomplete" : "route.list.figures", {
        ...formatTotals(card, unit),
        date: formatDate(card.updatedAt),
      })}
      onPress={() => onOpen(card.id)}
      trail={<SavedItemMenu name={card.name} onRename={() => rename(card)} onDelete={() => remove(card)} />}
    />
  );
}

export function SavedRoutesScreen(): ReactNode {
  const goTo = useGoTo();
  const loading = useStored(savedRoutes);
  const openSaved = useSetAtom(openSavedAtom);
  const [open] = useOnce(async (id: string) => {
    if (await openSaved(id)) goTo.tab("Route");
  });

  return (
    <Screen title={t("route.list.title")} onBack={goTo.back}>
      <SavedList
        items={useAtomValue(savedRoutes.value)}
        loading={loading}
        unreadableMessage={t("storage.unreadable.routes", { count: loading.unreadable })}
        renderRow={(card) => <RouteRow card={card} onOpen={open} />}
        empty={
          <EmptyState icon="map-marker-path" message={t("route.list.empty")}>
            <ActionButton tone="main" label={t("route.list.build")} onPress={goTo.back} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...THUMBNAIL, borderRadius: CORNER, overflow: "hidden" },
});
