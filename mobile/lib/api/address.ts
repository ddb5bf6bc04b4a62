/** Set when the app is bundled. See docs/phone-app.md. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL ?? "http://127.0.0.1:8787").replace(/\/+$/, "");

if (!__DEV__ && !SERVER_URL.startsWith("https://")) {
  throw new Error("A release build needs an https:// address in EXPO_PUBLIC_SERVER_URL.");
}
