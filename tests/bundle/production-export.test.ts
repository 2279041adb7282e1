import { execFile } from "node:child_process";
import { globSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { promisify } from "node:util";

import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { TEST_LOGINS } from "../../dev/test-logins";
import { bundleFunctions } from "../../scripts/lib/bundle-functions";
import { EXPO_ENVIRONMENT, EXPO_EXPORT_ARGUMENTS } from "../../scripts/lib/processes";

const outputDirectory = mkdtempSync(`${tmpdir()}/siloy-export-`);
const readOutput = (pattern) => readFileSync(globSync(`${outputDirectory}/${pattern}`)[0], "utf8");

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe("the production entry", () => {
  beforeAll(async () => {
    const args = [
      ...EXPO_EXPORT_ARGUMENTS,
      "-p",
      "android",
      "-p",
      "ios",
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ];
    await promisify(execFile)("expo", args, {
      env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: "production" },
    });
  });

  it.each(["android", "ios"])("exports every route and nothing from dev/ for %s", (platform) => {
    const { sources } = JSON.parse(readOutput(`_expo/static/js/${platform}/*.map`));
    expect(sources.filter((source) => /^\/src\/app\/.*\.tsx$/.test(source)).sort()).toEqual(
      globSync("src/app/**/*.tsx")
        .map((path) => `/${path}`)
        .sort(),
    );
    expect(
      sources.filter((source) => /^\/(dev|tests|scripts|bench|functions)\//.test(source)),
    ).toEqual([]);

    const bytecode = readOutput(`_expo/static/js/${platform}/*.hbc`);
    const devStrings = [TEST_LOGINS.owner.email, TEST_LOGINS.owner.password, "demo-siloy"];
    expect(["Total owed", ...devStrings].filter((text) => bytecode.includes(text))).toEqual([
      "Total owed",
    ]);
  });
});

it("bundles the production functions with only the domain code", async () => {
  await bundleFunctions("functions/src/index.ts", outputDirectory);
  const modulePaths = readOutput("lib/index.js").match(/(?<=^\/\/ )\S+\.ts$/gm);
  expect(modulePaths).toContain("functions/src/index.ts");
  expect(modulePaths.filter((path) => !/^(functions\/src|src\/domain)\//.test(path))).toEqual([]);
});
