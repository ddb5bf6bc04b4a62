import type { ReactNode } from "react";
import { Screen } from "@/lib/components/Screen";
import { useCommonStrings } from "@/lib/i18n/strings";

export default function PlansTab(): ReactNode {
  return <Screen tab title={useCommonStrings()("tab.plans")} />;
}
