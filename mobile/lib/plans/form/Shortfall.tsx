import { router } from "expo-router";
import type { ReactNode } from "react";
import { Banner } from "@/lib/components/Banner";
import { yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { usePlanWording } from "../wording";
import { usePlanFormStrings } from "./strings";
import type { Preview } from "./usePlanForm";

/** A warning, and no obstacle: there is still time to pay in. */
export function Shortfall({ preview, inSheet }: { preview: Preview; inSheet?: boolean }): ReactNode {
  const t = usePlanFormStrings();
  const yen = usePrivateYen();
  const { runDay } = usePlanWording();
  const [first] = preview.nextRuns;
  if (!first || first.amountYen <= preview.buyingPowerYen) return null;
  return (
    <Banner
      kind="warning"
      title={t("shortTitle")}
      text={t("shortText", {
        cash: yen(preview.buyingPowerYen),
        day: runDay(first.date),
        amount: yenText(first.amountYen),
      })}
      action={inSheet ? undefined : { label: t("addCash"), onPress: () => router.push("/deposit") }}
    />
  );
}
