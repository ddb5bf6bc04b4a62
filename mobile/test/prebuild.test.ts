import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Platform } from "react-native";

const MOBILE = join(__dirname, "..");
let copy;
const read = (path) => readFileSync(join(copy, path), "utf8");
const allOf = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), "kotsubu-prebuild-"));
  for (const name of ["app.config.ts", "package.json", "assets"])
    cpSync(join(MOBILE, name), join(copy, name), { recursive: true });
  symlinkSync(join(MOBILE, "../node_modules"), join(copy, "node_modules"));
  execFileSync(
    process.execPath,
    [join(copy, "node_modules/expo/bin/cli"), "prebuild", "--no-install", "--platform", Platform.OS],
    {
      cwd: copy,
      env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "pipe",
    },
  );
});

afterAll(() => rmSync(copy, { recursive: true }));

if (Platform.OS === "android") {
  test("the Android project asks for little, and allows neither backup nor plain HTTP", () => {
    const manifest = read("android/app/src/main/AndroidManifest.xml");
    // The camera, notification and screenshot permissions come from their libraries' manifests.
    expect(allOf(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g)).toEqual([
      "INTERNET",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
    expect(allOf(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*"remove"/g)).toEqual(
      expect.arrayContaining([
        "READ_EXTERNAL_STORAGE",
        "READ_MEDIA_IMAGES",
        "RECORD_AUDIO",
        "WRITE_EXTERNAL_STORAGE",
      ]),
    );
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).not.toContain('usesCleartextTraffic="true"');
  });

  test("the Android project has our identifier and the four font files", () => {
    expect(read("android/app/build.gradle")).toContain("applicationId 'app.kotsubu'");
    expect(
      readdirSync(join(copy, "android/app/src/main/res/font")).filter((name) => name.endsWith(".ttf")),
    ).toHaveLength(4);
  });
} else {
  test("the iOS project asks only for the camera, Face ID and photos, and allows no plain HTTP to the internet", () => {
    const plist = read("ios/Kotsubu/Info.plist");
    expect(allOf(plist, /<key>NS(\w+)UsageDescription</g)).toEqual(["Camera", "FaceID", "PhotoLibrary"]);
    expect(plist).toContain("uses Face ID to unlock");
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(read("ios/Kotsubu/Supporting/ja.lproj/InfoPlist.strings")).toContain("本人確認書類");
  });

  test("the iOS project has our identifier and the four font files", () => {
    expect(read("ios/Kotsubu.xcodeproj/project.pbxproj")).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.kotsubu/,
    );
    expect(allOf(read("ios/Kotsubu/Info.plist"), /<string>(\w+)\.ttf</g)).toHaveLength(4);
  });
}
