import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import packageJson from "../../package.json";
import withLocalOnlyAndroid from "../../plugins/withLocalOnlyAndroid";

const PROJECT_ROOT = path.resolve(__dirname, "../..");

const USED_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "CAMERA",
  "INTERNET", // Debug builds only.
  "RECORD_AUDIO",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE", // Saving to the photo library on Android 10 and older.
].map((name) => `android.permission.${name}`);

/** Not in the app's manifest, and left unblocked because the video player holds a wake lock. */
const WAKE_LOCK = "android.permission.WAKE_LOCK";

function introspectConfig() {
  const cliArguments = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1" };
  const output = execFileSync(process.execPath, cliArguments, { cwd: PROJECT_ROOT, env, encoding: "utf8" });
  return JSON.parse(output)._internal.modResults;
}

function listLibraryPermissions() {
  const modulesDirectory = path.join(PROJECT_ROOT, "node_modules");
  const expoPackageNames = fs.readdirSync(modulesDirectory).filter((name) => name.startsWith("expo"));
  return [...expoPackageNames, ...Object.keys(packageJson.dependencies)]
    .map((name) => path.join(modulesDirectory, name, "android/src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs.readFileSync(manifestPath, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

const { ios, android } = introspectConfig();
const { manifest } = android.manifest;

const listManifestPermissions = (isRemoved: boolean): string[] =>
  manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"]);

const getGradleProperty = (name: string) => android.gradleProperties.find(({ key }) => key === name)?.value;

describe("iOS", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  test("declares only the permissions in use", () => {
    expect(usageKeys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMicrophoneUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
    ]);
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test.each(usageKeys)("explains %s in a sentence of its own", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Chalkline .+\.$/);
  });

  test("keeps AsyncStorage out of backups", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});

describe("Android", () => {
  test("declares only the permissions in use", () => {
    expect(listManifestPermissions(false).sort()).toEqual(USED_PERMISSIONS);
  });

  test("uses or blocks every permission that a library declares", () => {
    const knownPermissions = [...USED_PERMISSIONS, WAKE_LOCK, ...listManifestPermissions(true)];
    const libraryPermissions = listLibraryPermissions();

    expect(libraryPermissions).toContain("android.permission.CAMERA");
    expect(libraryPermissions.filter((name) => !knownPermissions.includes(name))).toEqual([]);
  });

  test("turns off backup", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test("keeps the layout left to right in every system language", () => {
    const setting = android.strings.resources.string.find(
      ({ $ }) => $.name === "ExpoLocalization_supportsRTL",
    );

    expect(setting._).toBe("false");
  });

  test("has room in AsyncStorage for two copies of 120,000 records of 2 kB", () => {
    expect(Number(getGradleProperty("AsyncStorage_db_size_in_MB")) * 2 ** 20).toBeGreaterThan(
      2 * 120_000 * 2000,
    );
  });

  test("builds expo-camera from source without ML Kit", () => {
    expect(getGradleProperty("expo.camera.barcode-scanner-enabled")).toBe("false");
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain("expo-camera");
  });
});

// Introspection skips the plugin step that writes files, so it runs here on a temporary directory.
describe("generated Android sources", () => {
  const platformProjectRoot = fs.mkdtempSync(path.join(os.tmpdir(), "chalkline-android-"));
  const readSource = (relativePath: string) =>
    fs.readFileSync(path.join(platformProjectRoot, "app/src", relativePath), "utf8");

  beforeAll(async () => {
    const config = withLocalOnlyAndroid({ name: "Chalkline", slug: "chalkline" });
    await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
  });

  afterAll(() => fs.rmSync(platformProjectRoot, { recursive: true }));

  test("remove network access from release builds", () => {
    expect(readSource("release/AndroidManifest.xml")).toContain(
      '"android.permission.INTERNET" tools:node="remove"',
    );
  });

  test.each(["cloud-backup", "device-transfer"])("exclude files and databases from %s", (sectionName) => {
    const section = readSource("main/res/xml/data_extraction_rules.xml").split(sectionName)[1];

    expect(section).toContain('<exclude domain="file" path="."/>');
    expect(section).toContain('<exclude domain="database" path="."/>');
  });
});
