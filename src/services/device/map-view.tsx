import { Camera, Map as NativeMap, type CameraRef } from "@maplibre/maplibre-react-native";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { DEFAULT_ADDRESSES } from "@/constants/addresses";
import type { CameraMove, MapViewProps } from "@/data/map";
import { CAMERA_MOVE_MS, centerOf, touchedMarker, ZOOM_RANGE } from "@/utils/map/camera";
import { coastlineStyle } from "@/utils/map/coastline-style";
import { MapSource } from "./map-source";

function moveCamera(camera: CameraRef, move: CameraMove): void {
  const duration = CAMERA_MOVE_MS;
  if (move.kind === "center") return camera.easeTo({ center: centerOf(move.point), zoom: move.zoom, duration });
  const { bounds, padding } = move;
  camera.fitBounds(bounds, {
    padding: { top: padding, right: padding, bottom: padding, left: padding },
    duration,
    easing: "ease",
  });
}

export function PhoneMapView({
  scene,
  initialView,
  move,
  online,
  label,
  onPress,
  onViewChange,
}: MapViewProps): ReactNode {
  const camera = useRef<CameraRef>(null);
  const [loaded, setLoaded] = useState(false);
  const [base, setBase] = useState({ online, failed: false });
  if (base.online !== online) setBase({ online, failed: base.failed && !online });
  const mapStyle = useMemo(
    () => (base.failed ? JSON.stringify(coastlineStyle()) : DEFAULT_ADDRESSES.baseMap),
    [base.failed],
  );

  // A command given before the style has loaded would be lost.
  useEffect(() => {
    if (loaded && move && camera.current) moveCamera(camera.current, move);
  }, [loaded, move]);

  return (
    <NativeMap
      mapStyle={mapStyle}
      accessibilityLabel={label}
      // The default surface is drawn apart from the other views, and would lag when the map slides with the card.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onDidFailLoadingMap={() => setBase({ online, failed: true })}
      onPress={({ nativeEvent }) => {
        const [lon, lat] = nativeEvent.lngLat;
        onPress({ lat, lon }, touchedMarker({ lat, lon }, "features" in nativeEvent ? nativeEvent.features : []));
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        loaded && onViewChange({ lon: center[0], lat: center[1], zoom })
      }
    >
      <Camera
        ref={camera}
        initialViewState={{ center: centerOf(initialView), zoom: initialView.zoom }}
        {...ZOOM_RANGE}
      />
      {Object.entries(scene.sources).map(([id, source]) => (
        <MapSource key={id} id={id} source={source} layers={scene.layers} />
      ))}
    </NativeMap>
  );
}
