import { useImperativeHandle } from "react";
import { View } from "react-native";

export function createMapLibreMock() {
  const camera = { easeTo: jest.fn(), fitBounds: jest.fn() };
  return {
    camera,
    Map: (props) => <View testID="map" {...props} />,
    Camera({ ref }) {
      useImperativeHandle(ref, () => camera);
      return null;
    },
    GeoJSONSource: (props) => <View testID="geojson-source" {...props} />,
    RasterSource: (props) => <View testID="raster-source" {...props} />,
    Layer: (props) => <View testID="layer" {...props} />,
    OfflineManager: { setMaximumAmbientCacheSize: jest.fn(async () => {}) },
    TransformRequestManager: { addHeader: jest.fn() },
  };
}
