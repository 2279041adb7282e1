import { execFileSync } from "node:child_process";

import { describe, expect, it } from "vitest";

import { EXPO_ENVIRONMENT } from "../../scripts/lib/processes";

const output = execFileSync("expo", ["config", "--type", "introspect", "--json"], {
  encoding: "utf8",
  env: { ...process.env, ...EXPO_ENVIRONMENT },
});
const { android, ios } = JSON.parse(output)._internal.modResults;

function listPermissions(isRemoved) {
  return android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].split(".").at(-1))
    .sort();
}

describe("the app config", () => {
  it("declares only the Android permissions that the app uses", () => {
    // The image picker needs the two storage permissions up to Android 12.
    expect(listPermissions(false)).toEqual([
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "SCHEDULE_EXACT_ALARM",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
    expect(listPermissions(true)).toEqual([
      "READ_MEDIA_IMAGES",
      "RECEIVE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
    ]);
  });

  it("raises Android's storage quota", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "256",
    });
  });

  it("asks iOS for background processing but not for remote push or the microphone", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(["fetch", "processing"]);
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
  });
});
