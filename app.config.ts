import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, withGradleProperties, type ConfigPlugin } from "expo/config-plugins";
import { version } from "./package.json";

const BUNDLE_IDENTIFIER = "app.spotheight";
const ANDROID_DATABASE_LIMIT_MB = 1024;

/** AsyncStorage's default limit on Android is 6 MB, about 60 routes of 500 waypoints. */
const withDatabaseLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ANDROID_DATABASE_LIMIT_MB),
    );
    return gradle;
  });

/** The debug manifest overrides this attribute, so development builds still reach Metro. */
const withoutCleartextTraffic: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$["android:usesCleartextTraffic"] = "false";
    return manifest;
  });

const config: ExpoConfig = {
  name: "Spotheight",
  slug: "spotheight",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./src/assets/icon.png",
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    icon: { light: "./src/assets/icon.png", dark: "./src/assets/icon-dark.png" },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking lets a development build reach Metro. The app itself accepts only https URLs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      monochromeImage: "./src/assets/adaptive-icon.png",
      backgroundColor: "#0F5160",
    },
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    "@maplibre/maplibre-react-native",
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Spotheight uses your location to read the height where you stand and to show where you are on a route.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/splash.png",
        imageWidth: 128,
        backgroundColor: "#ECF1F2",
        dark: { image: "./src/assets/splash-dark.png", backgroundColor: "#0D0F10" },
      },
    ],
  ],
};

export default withoutCleartextTraffic(withDatabaseLimit(config));
