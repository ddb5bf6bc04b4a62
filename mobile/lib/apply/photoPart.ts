import type { ImagePickerAsset } from "expo-image-picker";

/** React Native reads a form's file from its URI, in place of a Blob. */
export function photoPart({ uri, mimeType }: ImagePickerAsset): Blob {
  return { uri, name: "id-photo", type: mimeType ?? "image/jpeg" } as unknown as Blob;
}
