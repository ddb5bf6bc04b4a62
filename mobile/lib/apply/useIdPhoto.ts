import { MAX_PHOTO_BYTES, uploadIdPhoto } from "@kotsubu/core/api/application";
import { Refusal } from "@kotsubu/core/refusal";
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { useState } from "react";
import { call } from "@/lib/api/call";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { photoPart } from "./photoPart";
import { useApplyStrings } from "./strings";
import { keepDraft } from "./useDraftForm";

const UPLOAD_TIMEOUT_MS = 60_000;
const PICKER: ImagePickerOptions = {
  mediaTypes: "images",
  quality: 0.85,
  // An iPhone then hands over a JPEG in place of its HEIC.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

interface IdPhoto {
  /** The photo accepted on this visit. The server never sends one back. */
  uri: string | null;
  checking: boolean;
  problem: string | null;
  pick: (source: "camera" | "library") => Promise<void>;
}

export function useIdPhoto(): IdPhoto {
  const t = useApplyStrings();
  const errorText = useErrorText();
  const [uri, setUri] = useState<string | null>(null);
  const [checking, setChecking] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function send(asset: ImagePickerAsset): Promise<void> {
    if ((asset.fileSize ?? 0) > MAX_PHOTO_BYTES) throw new Refusal("photo_too_heavy");
    const upload = new FormData();
    upload.append("photo", photoPart(asset));
    keepDraft(await call(uploadIdPhoto, {}, { upload, timeoutMs: UPLOAD_TIMEOUT_MS }));
    setUri(asset.uri);
  }

  async function pick(source: "camera" | "library"): Promise<void> {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted)
      return setProblem(t("cameraDenied"));
    const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const picked = await launch(PICKER).catch(() => setProblem(t("pickFailed")));
    const asset = picked?.assets?.[0];
    if (!asset) return;
    setProblem(null);
    setChecking(true);
    await send(asset).catch((error: unknown) => setProblem(errorText(error)));
    setChecking(false);
  }

  return { uri, checking, problem, pick };
}
