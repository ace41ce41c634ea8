import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { create } from "axios";
import { registerRootComponent } from "expo";
import { requestForegroundPermissionsAsync } from "expo-location";
import { Platform } from "react-native";
import "../index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("@maplibre/maplibre-react-native", () => jest.requireActual("./support/maplibre-mock").createMapLibreMock());
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-location", () => ({
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock("axios", () => {
  const post = jest.fn(async () => ({ data: { status: "OK", results: [{ elevation: 2345 }] } }));
  return { create: () => ({ post }) };
});

const [Root] = registerRootComponent.mock.lastCall;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  render(<Root />);
  const map = await screen.findByTestId("map");
  // The test renderer has no native node for the bottom sheet to scroll, which it warns about.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  fireEvent(map, "layout", { nativeEvent: { layout: { width: 390, height: 790 } } });
});

test("a map press shows the elevation from the default endpoint", async () => {
  fireEvent.press(screen.getByTestId("map"), { nativeEvent: { lngLat: [368.25, 46.5] } });
  expect(await screen.findByLabelText("2,345 m, Mountains")).toBeOnTheScreen();
  expect(create().post).toHaveBeenCalledWith(
    "https://api.opentopodata.org/v1/srtm30m,mapzen,etopo1",
    { locations: "46.50000,8.25000" },
    expect.anything(),
  );
});

test("the location permission is requested only by the location button", async () => {
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "My location" }));
  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("the coordinate keypad has a minus sign", async () => {
  fireEvent.press(screen.getByRole("tab", { name: "Lookup" }));
  const expectedType = { ios: "numbers-and-punctuation", android: "numeric" }[Platform.OS];
  expect(await screen.findByLabelText("Latitude")).toHaveProp("keyboardType", expectedType);
});

test.each([
  ["Route", "Add at least two points"],
  ["Bulk", "What you can paste"],
  ["Favorites", "No favorites yet — save a point from any reading."],
  ["Settings", "No heights stored"],
])("the %s tab renders", async (name, expectedText) => {
  fireEvent.press(screen.getByRole("tab", { name }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
