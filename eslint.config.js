import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

// A folder may import only from earlier lines. Folders on one line may not import each other.
const APP_TIERS = [
  ["ocean"],
  ["platform"],
  ["api"],
  ["preferences"],
  ["ui"],
  ["boat"],
  ["almanac"],
  ["downloads", "content"],
  ["water"],
  ["weather"],
  ["layers"],
  ["map"],
  [
    "probe",
    "search",
    "home",
    "edges",
    "trip",
    "points",
    "today",
    "tides",
    "species",
    "regulations",
    "alerts",
    "licenses",
    "settings",
  ],
  ["startup"],
  ["app"],
];
const SERVER_TIERS = [
  ["database"],
  ["http", "jobs", "lines"],
  ["grids", "push", "tides", "licenses"],
  ["ingest", "areas", "content"],
  ["feeds", "demo"],
  ["health"],
  ["admin"],
  ["app"],
  ["cli"],
];

function zonesOf(root, tiers, barred) {
  return tiers.flatMap((tier, index) =>
    tier.map((folder) => {
      const others = tiers
        .slice(index)
        .flat()
        .filter((other) => other !== folder);
      return {
        target: `${root}/${folder}`,
        from: [...others.map((other) => `${root}/${other}`), ...barred],
      };
    }),
  );
}

const zones = [
  ...zonesOf("./src", APP_TIERS, ["./server"]),
  ...zonesOf("./server", SERVER_TIERS, ["./tests"]),
  { target: "./server", from: "./src", except: ["./ocean"] },
];

const ITERATOR_HELPERS = "map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray";
const MISSING_IN_HERMES = [
  "MemberExpression[property.name='toSorted']",
  "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "MemberExpression[object.name='Array'][property.name='fromAsync']",
  "MemberExpression[object.name='Iterator']",
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']`,
].map((selector) => ({ selector, message: "Hermes, which runs the app on phones, lacks this." }));

export default defineConfig([
  globalIgnores(["dist", ".expo", "android", "ios", "test-results"]),
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      // TypeScript makes these checks, and they parse every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["{src,server,scripts,bench}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/*.web.*"],
    rules: { "no-restricted-syntax": ["error", ...MISSING_IN_HERMES] },
  },
  { files: ["*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
