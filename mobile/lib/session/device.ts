import type { DeviceKind } from "@kotsubu/core/api/auth";
import { Platform } from "react-native";

/** All that the server is told about this device, for the member's list of them. */
export const DEVICE = Platform.OS as DeviceKind;
