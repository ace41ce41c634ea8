import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { LocationResult, LocationService } from "../types";

const FIX_TIMEOUT_MS = 20_000;

async function findFix(): Promise<LocationResult> {
  if (!(await hasServicesEnabledAsync())) return { status: "switched-off" };
  if (!(await requestForegroundPermissionsAsync()).granted) return { status: "denied" };

  // expo-location has no time limit of its own.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, FIX_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false })
      .then(
        ({ coords }) =>
          resolve({
            status: "found",
            fix: { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy },
          }),
        reject,
      )
      .finally(() => clearTimeout(timer));
  });
}

export const phoneLocation: LocationService = {
  locate: () => findFix().catch(() => ({ status: "no-fix" })),
};
