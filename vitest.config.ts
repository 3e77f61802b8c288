import { resolve } from "node:path";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: {
    alias: {
      "@": resolve("src"),
      "@assets": resolve("assets"),
      "@server": resolve("server"),
      "@tests": resolve("tests"),
    },
  },
  test: {
    include: ["tests/{ocean,water,layers/drawing,server}/**/*.test.ts", "tests/**/*.node.test.ts"],
    silent: "passed-only",
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
