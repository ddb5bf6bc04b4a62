import { fundAmountRefusal } from "@kotsubu/core/money/amounts";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/lib/components/Button";
import { Chip } from "@/lib/components/Chip";
import { Sheet } from "@/lib/components/Sheet";
import { Text } from "@/lib/components/Text";
import { Touch } from "@/lib/components/Touch";
import { yenText } from "@/lib/i18n/numbers";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { BigAmount } from "@/lib/keypad/BigAmount";
import { Keypad } from "@/lib/keypad/Keypad";
import { Presets } from "@/lib/keypad/Presets";
import { usePlanWording } from "../wording";
import { usePlanFormStrings } from "./strings";
import type { PlanForm } from "./usePlanForm";

const PRESETS_YEN = { daily: [100, 500, 1000], weekly: [500, 1000, 3000], monthly: [1000, 5000, 10_000] };

/** The amount, its presets, and the keypad for any other. */
export function AmountChooser({ fields, set }: Pick<PlanForm, "fields" | "set">): ReactNode {
  const t = usePlanFormStrings();
  const common = useCommonStrings();
  const errorText = useErrorText();
  const { rhythm } = usePlanWording();
  const [keying, setKeying] = useState(false);
  const { amountYen, frequency } = fields;
  const refusal = fundAmountRefusal(amountYen);
  const change = (keyed: number): void => set({ amountYen: keyed });
  const figure = (
    <View>
      <BigAmount value={amountYen} unit="yen" label={t("amount")} invalid={refusal !== null} />
      <Text
        role={refusal ? "alert" : undefined}
        variant="lead"
        tone={refusal ? "danger" : "second"}
        align="center"
      >
        {refusal ? errorText(refusal) : rhythm(fields)}
      </Text>
    </View>
  );
  return (
    <>
      <Touch
        feedback="dim"
        aria-label={t("changeAmount", { amount: yenText(amountYen) })}
        onPress={() => setKeying(true)}
      >
        {figure}
      </Touch>
      <Presets values={PRESETS_YEN[frequency]} unit="yen" value={amountYen} onChange={change}>
        <Chip label={t("otherAmount")} onPress={() => setKeying(true)} />
      </Presets>
      <Sheet open={keying} onClose={() => setKeying(false)} title={t("amount")}>
        {figure}
        <Keypad value={amountYen} onChange={change} />
        <Button label={common("done")} disabled={refusal !== null} onPress={() => setKeying(false)} />
      </Sheet>
    </>
  );
}
