import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";

const PROJECT_ROOT = path.resolve(import.meta.dirname, "../..");
const PLATFORMS = ["ios", "android"];

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "chalkline-bundles-"));
let passedCount = 0;

function exportBundles() {
  const cliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  execFileSync(
    process.execPath,
    [
      cliPath,
      "export",
      ...platformOptions,
      ...bytecodeOptions,
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    { cwd: PROJECT_ROOT, env: { ...process.env, EXPO_OFFLINE: "1" } },
  );
}

/** Returns the bundle's module paths, relative to the project root. */
function listSourcePaths(platform) {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources)
    .map((sourcePath) => sourcePath.replace(PROJECT_ROOT, "").replace(/^\//, ""));
}

describe("phone bundles", () => {
  before(exportBundles);
  after(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

  for (const platform of PLATFORMS) {
    test(`the ${platform} bundle has the adapters and nothing from dev/ or test/`, () => {
      const sourcePaths = listSourcePaths(platform);

      assert.ok(sourcePaths.includes("adapters/camera.tsx"), "adapters/camera.tsx is not in the source map");
      assert.deepEqual(
        sourcePaths.filter((sourcePath) => /^(dev|test)\//.test(sourcePath)),
        [],
      );
      passedCount += 1;
    });
  }
});

process.on("exit", () => console.log(`${passedCount} passed, ${PLATFORMS.length - passedCount} failed`));
