import { CodeSchema } from "@kotsubu/core/api/common";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button } from "@/lib/components/Button";
import { Screen } from "@/lib/components/Screen";
import { showToast } from "@/lib/components/Toast";
import { FundPicker } from "@/lib/discover/FundPicker";
import { Comparison } from "./Comparison";
import { MAX_COMPARED } from "./lines";
import { useCompareStrings } from "./strings";

const MIN_COMPARED = 2;

function codesIn(param: unknown): string[] {
  const given = typeof param === "string" ? param.split(",") : [];
  return [...new Set(given)].filter((code) => CodeSchema.safeParse(code).success).slice(0, MAX_COMPARED);
}

/** The chosen funds live in the address, so a comparison can be linked to. */
export function CompareScreen(): ReactNode {
  const t = useCompareStrings();
  const codes = codesIn(useLocalSearchParams().codes);
  const missing = MIN_COMPARED - codes.length;
  const [choosing, setChoosing] = useState(missing > 0);

  function toggle({ code }: { code: string }): void {
    const next = codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code];
    if (next.length > MAX_COMPARED) showToast(t("full"));
    else router.setParams({ codes: next.join(",") });
  }

  if (choosing || missing > 0) {
    const label = missing > 0 ? t("needMore", { count: missing }) : t("show", { count: codes.length });
    return (
      <Screen
        title={t("choose")}
        scroll={false}
        footer={<Button label={label} disabled={missing > 0} onPress={() => setChoosing(false)} />}
      >
        <FundPicker picked={codes} onPick={toggle} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("title")}
      footer={<Button kind="outline" label={t("change")} onPress={() => setChoosing(true)} />}
    >
      <Comparison codes={codes} />
    </Screen>
  );
}
