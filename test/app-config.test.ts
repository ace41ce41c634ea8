/** @jest-environment node */
import { execSync } from "node:child_process";
import { existsSync } from "node:fs";

const config = JSON.parse(execSync("npm run -s expo:offline -- config --type introspect --json", { encoding: "utf8" }));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const applicationAttributes = manifest.application[0].$;

test("both platforms have a bundle identifier", () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(["app.spotheight", "app.spotheight"]);
});

test("the icons and the light and dark splash images exist", () => {
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");
  const paths = [
    config.icon,
    config.ios.icon.dark,
    config.android.adaptiveIcon.foregroundImage,
    splash.image,
    splash.dark.image,
  ];
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test("Android requests only the network and foreground location", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"]);
  expect(permissions.sort()).toEqual([
    "android.permission.ACCESS_COARSE_LOCATION",
    "android.permission.ACCESS_FINE_LOCATION",
    "android.permission.INTERNET",
  ]);
});

test("iOS requests only when-in-use location", () => {
  // expo-dev-launcher adds the local network key for Debug builds and strips it from the others.
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual(["NSLocalNetworkUsageDescription", "NSLocationWhenInUseUsageDescription"]);
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain("read the height where you stand");
});

test("cleartext traffic is disabled", () => {
  expect(applicationAttributes["android:usesCleartextTraffic"]).toBe("false");
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("cloud backup is disabled", () => {
  expect(applicationAttributes["android:allowBackup"]).toBe("false");
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("Android's database limit is raised", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
});
