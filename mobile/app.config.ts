import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Kotsubu",
  slug: "kotsubu",
  scheme: "kotsubu",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { baseUrl: "/app" },
  plugins: ["expo-router"],
};

export default config;
