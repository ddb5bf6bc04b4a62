import { getLocales } from "expo-localization";

export const DEVICE_LANGUAGE_CODE = getLocales()[0]?.languageCode;
