import type { ReactNode } from "react";
import { Icon } from "@/lib/components/Icon";
import { SwitchRow } from "@/lib/components/SwitchRow";
import { showToast } from "@/lib/components/Toast";
import { setPreferences, usePreferences } from "@/lib/storage/preferences";
import { hasPasscode, isOwner } from "./phone";
import { useLockStrings } from "./strings";

export function LockRow(): ReactNode {
  const t = useLockStrings();

  async function change(appLock: boolean): Promise<void> {
    if (!(await hasPasscode())) showToast(t("noPasscode"));
    else if (await isOwner(t("prompt"))) setPreferences({ appLock });
  }

  return (
    <SwitchRow
      left={<Icon name="lock" />}
      title={t("setting")}
      subtitle={t("settingHint")}
      value={usePreferences().appLock}
      onChange={(appLock) => void change(appLock)}
    />
  );
}
