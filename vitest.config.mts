import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

function defineSuite(name: string, include: string[], options: object = {}): object {
  return { extends: true, test: { name, include, ...options } };
}

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  test: {
    setupFiles: ["tests/support/configure-property-tests.ts"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: "100%",
    projects: [
      defineSuite("unit", [
        "{src,functions,dev,scripts,bench}/**/*.test.ts",
        "tests/simulation/**/*.test.ts",
      ]),
      defineSuite("bundle", ["tests/bundle/**/*.test.ts"], { hookTimeout: 900_000 }),
      // The Node build of the Firestore SDK stalls listeners that attach during concurrent writes.
      defineSuite("emulator", ["tests/{rules,functions,sync}/**/*.test.ts"], {
        fileParallelism: false,
      }),
    ],
  },
});
