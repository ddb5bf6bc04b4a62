import type { PushPermission } from "@kotsubu/core/api/favourites";

/** A price alert, in the member's language. */
export interface Push {
  code: string;
  title: string;
  body: string;
}

export type PushHandler = (push: Push) => void;

/** How alerts reach the member. Each `on…` returns a function that stops listening. */
export interface PushGateway {
  /** Tells the server about this device, and whether it allows notifications. */
  register: (token: string) => Promise<void>;
  onReceive: (handler: PushHandler) => () => void;
  /** The member tapped a notification. */
  onOpen: (handler: PushHandler) => () => void;
  permissionState: () => Promise<PushPermission>;
  requestPermission: () => Promise<void>;
  /** Where a denied permission can be given again. */
  openSettings: () => Promise<void>;
  emit: (push: Push) => Promise<void>;
}
