import type { MMKV } from "react-native-mmkv";
import { useSession } from "@/lib/session/useSession";
import { memberDisk, unconfirmedDisk } from "@/lib/storage/disk";

const MONEY_SLOTS = ["order", "plan", "deposit", "withdrawal"];

const moneyKeyOf = (slot: string, userId?: string): string => `unconfirmed.${slot}.${userId}`;

/** Where a slot's request waits. One that moves money is still there when its member signs in again. */
export function useSlotPlace(slot: string): { disk: MMKV; key: string } {
  const { user } = useSession();
  return MONEY_SLOTS.includes(slot)
    ? { disk: unconfirmedDisk, key: moneyKeyOf(slot, user?.id) }
    : { disk: memberDisk, key: `unconfirmed.${slot}` };
}

export function forgetUnconfirmed(userId?: string): void {
  for (const slot of MONEY_SLOTS) unconfirmedDisk.remove(moneyKeyOf(slot, userId));
}
