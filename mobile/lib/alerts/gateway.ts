import { type PushPermission, registerPush } from "@kotsubu/core/api/favourites";
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  getPermissionsAsync,
  type Notification,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Linking } from "react-native";
import { call } from "@/lib/api/call";
import type { Push, PushGateway } from "./PushGateway";

const CHANNEL_ID = "price-alerts";

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function pushOf({ request: { content } }: Notification): Push {
  return { code: String(content.data?.code), title: content.title ?? "", body: content.body ?? "" };
}

async function permissionState(): Promise<PushPermission> {
  const { granted, canAskAgain, status } = await getPermissionsAsync();
  if (granted) return "granted";
  return status === "denied" && !canAskAgain ? "denied" : "undetermined";
}

/** Android shows neither its permission prompt nor a notification until a channel exists. iOS ignores this. */
async function openChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: "値動きの通知 / Price alerts",
    importance: AndroidImportance.HIGH,
  });
}

/** Shows alerts as the system's own notifications. It asks no hosted service for a token. */
export const pushGateway: PushGateway = {
  permissionState,
  async register(token) {
    await call(registerPush, { body: { token, permission: await permissionState() } });
  },
  onReceive(handler) {
    const subscription = addNotificationReceivedListener((notification) => handler(pushOf(notification)));
    return () => subscription.remove();
  },
  onOpen(handler) {
    const subscription = addNotificationResponseReceivedListener(({ notification }) =>
      handler(pushOf(notification)),
    );
    return () => subscription.remove();
  },
  async requestPermission() {
    await openChannel();
    await requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  async emit({ code, title, body }) {
    await openChannel();
    await scheduleNotificationAsync({
      content: { title, body, data: { code } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
