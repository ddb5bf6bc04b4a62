import type { User } from "@kotsubu/core/api/auth";
import { type ReactNode, useState } from "react";
import { ListRow } from "@/lib/components/ListRow";
import { Monogram } from "@/lib/components/Monogram";
import { ProfileSheet } from "./ProfileSheet";
import { useSettingsStrings } from "./strings";

export function ProfileRow({ user }: { user: User }): ReactNode {
  const t = useSettingsStrings();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        left={<Monogram round size={56} name={user.displayName} />}
        title={user.displayName}
        subtitle={t("editProfile")}
        onPress={() => setOpen(true)}
      />
      <ProfileSheet user={user} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
