import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { addFavoriteAtom } from "@/atoms/favorites";
import { copyAtom } from "@/atoms/outside";
import { addToRouteAtom } from "@/atoms/route/editing";
import { CORNER, ICON, SPACE, TOUCH_TARGET } from "@/constants/layout";
import { PRESETS } from "@/data/presets";
import type { Spot } from "@/data/reading";
import { useReading } from "@/hooks/reading/useReading";
import { useGoTo } from "@/hooks/useGoTo";
import { t } from "@/i18n";
import { formatHeight, formatPoint } from "@/utils/format";
import { findAt } from "@/utils/geo/point-key";
import { getReadingNotes } from "@/utils/reading";
import { ActionButton } from "../action-button";
import { Icon } from "../icon";
import { Row } from "../row";
import { Note } from "../typography";
import { OfflineBadge } from "./badges";
import { HeightPanel } from "./height-panel";

interface Props {
  spot: Spot;
  /** A control at the end of the top line. */
  corner?: ReactNode;
  /** Only the top line is visible, so it also shows the elevation. */
  isCollapsed?: boolean;
  /** Further buttons. */
  children?: ReactNode;
}

export function ReadingCard({ spot, corner, isCollapsed = false, children }: Props): ReactNode {
  const { state, favorite, retry } = useReading(spot);
  const goTo = useGoTo();
  const copy = useSetAtom(copyAtom);
  const addFavorite = useSetAtom(addFavoriteAtom);
  const addToRoute = useSetAtom(addToRouteAtom);
  const reading = state.status === "ok" ? state.reading : undefined;
  const name = (favorite ?? findAt(PRESETS, spot.point))?.name;
  const point = formatPoint(spot.point);
  const title = [isCollapsed && reading && formatHeight(reading.elevationM), name].filter(Boolean).join(" · ");

  return (
    <View role="region" aria-label={t("reading.card")} style={styles.card}>
      <View style={styles.top}>
        <TouchableRipple
          role="button"
          aria-label={t("reading.copy", { point: [name, point].filter(Boolean).join(", ") })}
          borderless
          onPress={() => copy(point, t("reading.copied"))}
          style={styles.place}
        >
          <>
            {title !== "" && (
              <Text variant="titleMedium" numberOfLines={isCollapsed ? 1 : 2}>
                {title}
              </Text>
            )}
            <View style={styles.point}>
              <Text variant={title === "" ? "titleMedium" : "bodyMedium"} style={styles.shrink}>
                {point}
              </Text>
              <Icon name="content-copy" size={ICON.sm} />
            </View>
          </>
        </TouchableRipple>
        <OfflineBadge />
        {corner}
      </View>
      <HeightPanel state={state} onRetry={retry} />
      {state.status !== "failed" && (
        <Row style={styles.notes}>
          {reading && getReadingNotes(reading, spot).map((note) => <Note key={note}>{note}</Note>)}
        </Row>
      )}
      <Row style={styles.actions}>
        {favorite ? (
          <ActionButton grow icon="star" label={t("reading.isFavorite")} onPress={() => goTo.tab("Favorites")} />
        ) : (
          <ActionButton
            grow
            icon="star-outline"
            label={t("reading.saveFavorite")}
            disabled={state.status === "loading"}
            onPress={() => addFavorite(spot.point, name ?? point, reading)}
          />
        )}
        <ActionButton
          grow
          tone="soft"
          icon="map-marker-plus-outline"
          label={t("route.add")}
          onPress={() => addToRoute({ ...spot.point, name }, () => goTo.tab("Route"))}
        />
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs },
  top: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  place: { flex: 1, justifyContent: "center", minHeight: TOUCH_TARGET, borderRadius: CORNER },
  point: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  shrink: { flexShrink: 1 },
  // Room for two lines, so that the card keeps its height from one reading to the next.
  notes: { minHeight: 34, alignContent: "center", justifyContent: "space-between", rowGap: 0, columnGap: SPACE.md },
  actions: { marginTop: SPACE.xs },
});
