// expo-localization also works out number formats, which loads the browser's locale data at start-up.
export const DEVICE_LANGUAGE_CODE = navigator.language.split("-")[0];
