import type { ReactNode } from "react";
import type { Point } from "@/data/geo";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { t } from "@/i18n";
import { ActionButton } from "../action-button";

export function ShowOnMapButton({ point }: { point: Point }): ReactNode {
  const showOnMap = useShowOnMap();
  return <ActionButton grow icon="map-outline" label={t("common.showOnMap")} onPress={() => showOnMap(point)} />;
}
