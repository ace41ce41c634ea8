import { fireEvent, render, screen } from "@testing-library/react-native";
import { DEFAULT_ADDRESSES } from "@/constants/addresses";
import { markerScene, overlayScene, pointFeature, stackScenes } from "@/utils/map/layers";
import { setUpMaps } from "../map-setup";
import { PhoneMapView } from "../map-view";

jest.mock("@maplibre/maplibre-react-native", () =>
  jest.requireActual("../../../../test/support/maplibre-mock").createMapLibreMock(),
);
const { camera, TransformRequestManager } = jest.requireMock("@maplibre/maplibre-react-native");

const POINT = { lat: 46.5, lon: 8.25 };
const props = {
  scene: stackScenes(overlayScene(DEFAULT_ADDRESSES.overlay, false), markerScene("cursor", POINT)),
  initialView: { ...POINT, zoom: 5 },
  move: null,
  online: true,
  label: "Map",
  onPress: jest.fn(),
  onViewChange: jest.fn(),
};
const emitMapEvent = (name, nativeEvent) => fireEvent(screen.getByTestId("map"), name, { nativeEvent });

beforeEach(() => jest.clearAllMocks());

test("keeps the hidden overlay mounted below the markers", () => {
  render(<PhoneMapView {...props} />);
  expect(screen.getAllByTestId("layer")[0].props).toMatchObject({
    id: "spot-overlay",
    beforeId: "spot-cursor-0",
    layout: { visibility: "none" },
  });
});

test("reports a press with the nearest touched marker", () => {
  render(<PhoneMapView {...props} />);
  const features = [pointFeature({ lat: 46.6, lon: 8.25 }, { id: "far" }), pointFeature(POINT, { id: "near" })];
  emitMapEvent("press", { lngLat: [8.25, 46.5], features });
  expect(props.onPress).toHaveBeenCalledWith(POINT, "near");
});

test("reports the view when the camera stops", () => {
  render(<PhoneMapView {...props} />);
  emitMapEvent("didFinishLoadingStyle");
  emitMapEvent("regionDidChange", { center: [8.25, 46.5], zoom: 9 });
  expect(props.onViewChange).toHaveBeenCalledWith({ ...POINT, zoom: 9 });
});

test("defers camera commands until the style has loaded, then applies the latest", () => {
  render(<PhoneMapView {...props} move={{ kind: "fit", bounds: [8, 46, 9, 47], padding: 10 }} />);
  screen.rerender(<PhoneMapView {...props} move={{ kind: "center", point: POINT, zoom: 11 }} />);
  emitMapEvent("didFinishLoadingStyle");
  expect(camera.fitBounds).not.toHaveBeenCalled();
  expect(camera.easeTo.mock.calls).toMatchObject([[{ center: [8.25, 46.5], zoom: 11 }]]);
});

test("uses the bundled coastline from a style failure until the connection returns", () => {
  render(<PhoneMapView {...props} online={false} />);
  emitMapEvent("didFailLoadingMap");
  expect(Object.keys(JSON.parse(screen.getByTestId("map").props.mapStyle).sources)).toEqual(["land"]);
  screen.rerender(<PhoneMapView {...props} online />);
  expect(screen.getByTestId("map").props.mapStyle).toBe(DEFAULT_ADDRESSES.baseMap);
});

test("tile requests identify the app", () => {
  setUpMaps();
  expect(TransformRequestManager.addHeader).toHaveBeenCalledWith({ name: "User-Agent", value: "Spotheight/1.0" });
});
