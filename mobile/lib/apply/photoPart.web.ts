import type { ImagePickerAsset } from "expo-image-picker";

export function photoPart({ file }: ImagePickerAsset): Blob {
  return file!;
}
