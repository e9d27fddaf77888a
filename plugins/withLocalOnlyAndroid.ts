/// <reference types="node" />
import path from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from "expo/config-plugins";

const RULES_RESOURCE_NAME = "data_extraction_rules";

const EXCLUDE_ALL = {
  exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
    $: { domain, path: "." },
  })),
};

/** From Android 12 on, `allowBackup="false"` no longer stops a device-to-device transfer. */
const DATA_EXTRACTION_RULES = {
  "data-extraction-rules": { "cloud-backup": EXCLUDE_ALL, "device-transfer": EXCLUDE_ALL },
};

/** Only the release source set drops the permission: debug builds need it to reach Metro. */
const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": { $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" } },
  },
};

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`;
    return manifestConfig;
  });

const withSourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (androidConfig) => {
      const sourceDirectory = path.join(androidConfig.modRequest.platformProjectRoot, "app/src");
      await XML.writeXMLAsync({
        path: path.join(sourceDirectory, `main/res/xml/${RULES_RESOURCE_NAME}.xml`),
        xml: DATA_EXTRACTION_RULES,
      });
      await XML.writeXMLAsync({
        path: path.join(sourceDirectory, "release/AndroidManifest.xml"),
        xml: RELEASE_MANIFEST,
      });
      return androidConfig;
    },
  ]);

/** Keeps the app's data on the phone: no backup, no transfer, and no network access in release builds. */
const withLocalOnlyAndroid: ConfigPlugin = (config) => withSourceFiles(withRulesAttribute(config));

export default withLocalOnlyAndroid;
