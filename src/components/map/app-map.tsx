import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { onlineAtom } from "@/atoms/services";
import { overlayOnAtom, overlayUrlAtom } from "@/atoms/settings";
import type { Point } from "@/data/geo";
import type { MapViewProps } from "@/data/map";
import { useServices } from "@/hooks/useServices";
import { pointKey, pointOfKey } from "@/utils/geo/point-key";
import { wrapLongitude } from "@/utils/geo/sphere";
import { overlayScene, stackScenes } from "@/utils/map/layers";

const onEarth = ({ lat, lon }: Point): Point => pointOfKey(pointKey({ lat, lon: wrapLongitude(lon) }));

/** The map that every screen uses: the base map, the overlay, then the screen's own scene. */
export function AppMap({ scene, onPress, onViewChange, ...props }: Omit<MapViewProps, "online">): ReactNode {
  const { MapView } = useServices();
  const overlay = overlayScene(useAtomValue(overlayUrlAtom), useAtomValue(overlayOnAtom));
  const online = useAtomValue(onlineAtom);
  return (
    <MapView
      {...props}
      scene={stackScenes(overlay, scene)}
      online={online}
      onPress={(point, markerId) => onPress(onEarth(point), markerId)}
      onViewChange={(view) => onViewChange({ ...view, ...onEarth(view) })}
    />
  );
}
