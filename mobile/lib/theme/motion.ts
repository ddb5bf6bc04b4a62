import { AccessibilityInfo, Platform } from "react-native";
import { createStore } from "@/lib/storage/store";

export const NATIVE_DRIVER = Platform.OS !== "web";

export const reducedMotion = createStore(false);

void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener("reduceMotionChanged", reducedMotion.set);
