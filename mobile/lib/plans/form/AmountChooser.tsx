import { fundAmountRefusal } from "@kotsubu/core/money/amounts";
import debounce from "lodash.debounce";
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
const TYPING_PAUSE_MS = 250;

/** The amount, its presets, and the keypad for any other. */
export function AmountChooser({ fields, set }: Pick<PlanForm, "fields" | "set">): ReactNode {
  const t = usePlanFormStrings();
  const rhythm = usePlanWording().rhythm(fields);
  const [keying, setKeying] = useState(false);
  // Drawing the whole form and asking for its forecast would hold up each key.
  const [atPause] = useState(() => debounce((update: () => void) => update(), TYPING_PAUSE_MS));
  const { amountYen, frequency } = fields;
  const change = (chosen: number): void => set({ amountYen: chosen });

  function stopKeying(): void {
    atPause.flush();
    setKeying(false);
  }

  return (
    <>
      <Touch
        feedback="dim"
        aria-label={t("changeAmount", { amount: yenText(amountYen) })}
        onPress={() => setKeying(true)}
      >
        <Figure amountYen={amountYen} rhythm={rhythm} />
      </Touch>
      <Presets values={PRESETS_YEN[frequency]} unit="yen" value={amountYen} onChange={change}>
        <Chip label={t("otherAmount")} onPress={() => setKeying(true)} />
      </Presets>
      <Sheet open={keying} onClose={stopKeying} title={t("amount")}>
        <Keying
          amountYen={amountYen}
          rhythm={rhythm}
          onChange={(keyed) => atPause(() => change(keyed))}
          onDone={stopKeying}
        />
      </Sheet>
    </>
  );
}

interface FigureProps {
  amountYen: number;
  rhythm: string;
}

function Figure({ amountYen, rhythm }: FigureProps): ReactNode {
  const t = usePlanFormStrings();
  const errorText = useErrorText();
  const refusal = fundAmountRefusal(amountYen);
  return (
    <View>
      <BigAmount value={amountYen} unit="yen" label={t("amount")} invalid={refusal !== null} />
      <Text
        role={refusal ? "alert" : undefined}
        variant="lead"
        tone={refusal ? "danger" : "second"}
        align="center"
      >
        {refusal ? errorText(refusal) : rhythm}
      </Text>
    </View>
  );
}

function Keying({
  amountYen,
  rhythm,
  onChange,
  onDone,
}: FigureProps & { onChange: (amountYen: number) => void; onDone: () => void }): ReactNode {
  const common = useCommonStrings();
  const [keyedYen, setKeyedYen] = useState(amountYen);
  return (
    <>
      <Figure amountYen={keyedYen} rhythm={rhythm} />
      <Keypad
        value={keyedYen}
        onChange={(keyed) => {
          setKeyedYen(keyed);
          onChange(keyed);
        }}
      />
      <Button label={common("done")} disabled={fundAmountRefusal(keyedYen) !== null} onPress={onDone} />
    </>
  );
}
