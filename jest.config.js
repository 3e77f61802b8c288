import expo from "jest-expo/jest-preset.js";

const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@rnmapbox",
  "standard-navigation",
  "d3-",
  "geolib",
  "suncalc",
  "coordinate-format",
  "robust-predicates",
  "point-in-polygon-hao",
];

/** Phone code. The grid library and the server run under Vitest, which loads their ES modules. */
export default {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  roots: ["<rootDir>/tests", "<rootDir>/src"],
  testMatch: ["**/*.test.ts?(x)"],
  testPathIgnorePatterns: [
    "<rootDir>/tests/(ocean|water|layers/drawing|server|e2e)/",
    "\\.node\\.test\\.ts$",
  ],
  setupFilesAfterEnv: ["<rootDir>/tests/support/phoneSetup.ts"],
  transform: { "\\.mjs$": expo.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join("|")})`],
  moduleNameMapper: {
    "\\.grid$": "<rootDir>/tests/support/bundledAsset.ts",
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@(assets|tests)/(.*)$": "<rootDir>/$1/$2",
  },
  testTimeout: 60_000,
  cacheDirectory: "<rootDir>/.expo/jest",
};
