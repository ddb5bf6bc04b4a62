import { router } from "expo-router";
import type { ReactNode } from "react";
import { Banner } from "@/lib/components/Banner";
import { yenText } from "@/lib/i18n/numbers";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { usePlanWording } from "../wording";
import { usePlanFormStrings } from "./strings";
import type { PlanForm } from "./usePlanForm";

/** What would make runs fail. These are no obstacle to saving, since there is still time to act. */
export function Cautions({ planForm, inSheet }: { planForm: PlanForm; inSheet?: boolean }): ReactNode {
  const t = usePlanFormStrings();
  const frameName = useFrameStrings();
  const yen = usePrivateYen();
  const { runDay } = usePlanWording();
  const preview = planForm.preview.data;
  const first = preview?.nextRuns[0];
  if (!preview || !first) return null;
  const fullOn = planForm.fields.overflow === "none" && preview.nisa?.fullOn;
  return (
    <>
      {first.amountYen > preview.buyingPowerYen && (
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
      )}
      {fullOn && (
        <Banner
          kind="warning"
          title={t("frameFullTitle", { frame: frameName(preview.frame), day: runDay(fullOn) })}
          text={t("frameFullText")}
        />
      )}
    </>
  );
}
