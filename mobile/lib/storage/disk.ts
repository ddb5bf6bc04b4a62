import { createMMKV } from "react-native-mmkv";
import { diskEncryption } from "./encryption";

/** Belongs to the phone, and outlives a sign-out. */
export const deviceDisk = createMMKV({ id: "device" });

/** Belongs to whoever is signed in, and is wiped when they leave. */
export const memberDisk = createMMKV({ id: "member", ...diskEncryption() });

/** Orders and transfers whose answer never came, by member. Wiping these at sign-out could let one be sent twice. */
export const unconfirmedDisk = createMMKV({ id: "unconfirmed", ...diskEncryption() });
