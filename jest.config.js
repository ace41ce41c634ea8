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

module.exports = {
  preset: "jest-expo",
  testMatch: ["**/*.test.ts?(x)"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["<rootDir>/test/jest-setup.ts"],
  transformIgnorePatterns: [`node_modules/(?!(${COMPILED.join("|")}))`],
  testTimeout: 60_000,
};
