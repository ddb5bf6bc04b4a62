import { deposit } from "@kotsubu/core/api/assets";
import { transferRefusal } from "@kotsubu/core/money/amounts";
import { type ReactNode, useState } from "react";
import { goBack } from "@/lib/components/goBack";
import { Screen } from "@/lib/components/Screen";
import { showToast } from "@/lib/components/Toast";
import { Yen } from "@/lib/components/Yen";
import { yenText } from "@/lib/i18n/numbers";
import { EntryButton } from "@/lib/keypad/EntryButton";
import { EntryScreen } from "@/lib/keypad/EntryScreen";
import { RetryPrompt } from "@/lib/send/RetryPrompt";
import { useSendOnce } from "@/lib/send/useSendOnce";
import { useCashStrings } from "./strings";
import { TransferEntry } from "./TransferEntry";

export function DepositScreen({ suggestedYen }: { suggestedYen: number }): ReactNode {
  const t = useCashStrings();
  const [amountYen, setAmountYen] = useState(suggestedYen);
  const sender = useSendOnce(deposit, {
    slot: "deposit",
    onSent: (sent) => {
      showToast(t("deposit.done", { amount: yenText(sent.amountYen) }));
      goBack();
    },
  });
  const refusal = transferRefusal(amountYen);

  if (sender.unconfirmed) {
    return (
      <Screen title={t("deposit")} back="close">
        <RetryPrompt sender={sender}>
          <Yen public variant="display" align="center" value={sender.unconfirmed.amountYen} />
        </RetryPrompt>
      </Screen>
    );
  }
  return (
    <EntryScreen
      title={t("deposit")}
      failure={sender.error}
      footer={
        <EntryButton
          label={t("deposit.action")}
          busy={sender.isSending}
          onPress={() => sender.send({ amountYen })}
          obstacle={refusal}
          whatNext={t("deposit.ready")}
        />
      }
    >
      <TransferEntry
        kind="deposit"
        amountYen={amountYen}
        invalid={amountYen > 0 && refusal !== null}
        onChange={(typed) => {
          sender.clearError();
          setAmountYen(typed);
        }}
      />
    </EntryScreen>
  );
}
