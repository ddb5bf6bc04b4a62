import type { ReactNode } from "react";
import { AssetsScreen } from "@/lib/assets/AssetsScreen";
import { useCommonStrings } from "@/lib/i18n/strings";
import { Gate } from "@/lib/session/Gate";

export default function AssetsTab(): ReactNode {
  return (
    <Gate need="holder" screen={{ tab: true, title: useCommonStrings()("tab.assets") }}>
      <AssetsScreen />
    </Gate>
  );
}
