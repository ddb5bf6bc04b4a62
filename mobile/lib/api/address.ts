import Constants from "expo-constants";

/** Set when the app is built; see app.config.ts. */
export const SERVER_URL: string = Constants.expoConfig?.extra?.serverUrl;
