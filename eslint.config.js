import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

// A folder may import only those listed before it.
const IMPORT_ORDER = [
  "ocean",
  "platform",
  "api",
  "preferences",
  "ui",
  "downloads",
  "layers",
  "map",
  "probe",
  "points",
  "tides",
  "species",
  "regulations",
  "alerts",
  "licenses",
  "settings",
  "startup",
  "app",
].map((folder) => `./src/${folder}`);

const zones = [
  ...IMPORT_ORDER.map((target, index) => ({
    target,
    from: [...IMPORT_ORDER.slice(index + 1), "./server"],
  })),
  { target: "./server", from: IMPORT_ORDER.slice(1) },
];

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
  { files: ["*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
