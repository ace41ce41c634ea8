import { getCurrentPositionAsync, hasServicesEnabledAsync, requestForegroundPermissionsAsync } from "expo-location";
import { phoneLocation } from "../location";

jest.mock("expo-location");

beforeEach(() => {
  jest.useFakeTimers();
  hasServicesEnabledAsync.mockResolvedValue(true);
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 46.5, longitude: 8.25, accuracy: 2000 } });
});

test("returns the position with its accuracy", async () => {
  expect(await phoneLocation.locate()).toEqual({ status: "found", fix: { lat: 46.5, lon: 8.25, accuracyM: 2000 } });
});

test("reports a denied permission", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await phoneLocation.locate()).toEqual({ status: "denied" });
});

test("reports disabled location services", async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await phoneLocation.locate()).toEqual({ status: "switched-off" });
});

test("times out after 20 s without a position", async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = phoneLocation.locate();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await result).toEqual({ status: "no-fix" });
});
