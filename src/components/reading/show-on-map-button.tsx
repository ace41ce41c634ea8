import type { ReactNode } from "react";
import type { Point } from "@/data/geo";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { t } from "@/i18n";
import { ActionButton } from "../action-button";

/** Disabled while `point` is null. */
export function ShowOnMapButton({ point }: { point: Point | null }): ReactNode {
  const showOnMap = useShowOnMap();
  return (
    <ActionButton
      grow
      icon="map-outline"
      label={t("common.showOnMap")}
      disabled={point === null}
      onPress={() => point && showOnMap(point)}
    />
  );
}
