import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.APP_ID ?? "app.kotsubu";

const FONT_FAMILIES = [
  {
    fontFamily: "Plus Jakarta Sans",
    fontDefinitions: ["500Medium", "600SemiBold", "700Bold"].map((face) => ({
      path: `@expo-google-fonts/plus-jakarta-sans/${face}/PlusJakartaSans_${face}.ttf`,
      weight: parseInt(face),
    })),
  },
  {
    fontFamily: "JetBrains Mono",
    fontDefinitions: [
      { path: "@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf", weight: 500 },
    ],
  },
];

const PERMISSION_REASONS = {
  en: {
    NSCameraUsageDescription: "Kotsubu uses the camera to photograph your ID for your account application.",
    NSPhotoLibraryUsageDescription:
      "Kotsubu uses the photo of your ID that you choose for your account application.",
    NSFaceIDUsageDescription: "Kotsubu uses Face ID to unlock the app, if you turn the lock on.",
  },
  ja: {
    NSCameraUsageDescription: "口座の申し込みで本人確認書類を撮影するために、カメラを使用します。",
    NSPhotoLibraryUsageDescription: "口座の申し込みで、選んだ本人確認書類の写真を使用します。",
    NSFaceIDUsageDescription: "アプリのロックをオンにした場合、解除にFace IDを使用します。",
  },
};

const config: ExpoConfig = {
  name: "Kotsubu",
  slug: "kotsubu",
  scheme: "kotsubu",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: PERMISSION_REASONS.en }, ja: { ios: PERMISSION_REASONS.ja } },
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: "#00C805",
    },
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "RECEIVE_BOOT_COMPLETED",
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  // The router strips this from any path that begins with it, so no route may be named "app…".
  experiments: { baseUrl: "/app" },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-font",
      {
        android: { fonts: FONT_FAMILIES },
        ios: { fonts: FONT_FAMILIES.flatMap((family) => family.fontDefinitions.map(({ path }) => path)) },
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: "#FFFFFF",
        dark: { backgroundColor: "#000000" },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_REASONS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_REASONS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { configureAndroidBackup: false }],
    ["expo-local-authentication", { faceIDPermission: PERMISSION_REASONS.en.NSFaceIDUsageDescription }],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    ["expo-notifications", { icon: "./assets/splash.png", color: "#00A504" }],
  ],
};

export default config;
