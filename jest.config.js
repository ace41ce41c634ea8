// Packages that ship ES modules or untranspiled source, which Jest has to compile like our own code.
const COMPILED = [
  "@?react-native",
  "@react-navigation",
  "@?expo",
  "jest-expo",
  "@maplibre",
  "@gorhom",
  "@exodus",
  "encoding-sniffer",
  "standard-navigation",
];

const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    // The `react-native` entry points, which Metro also uses. Worklets do not compile from the CommonJS builds.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  setupFiles: ["<rootDir>/test/jest-setup.ts"],
  transformIgnorePatterns: [`node_modules/(?!(${COMPILED.join("|")}))`],
};

// Tests run as iOS. `*.phone.test` files run as both platforms, and `*.android.test` files only as Android.
module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...sharedOptions, preset: "jest-expo/ios", testMatch: ["**/*.test.ts?(x)", "!**/*.android.test.*"] },
    { ...sharedOptions, preset: "jest-expo/android", testMatch: ["**/*.{phone,android}.test.ts?(x)"] },
  ],
};
