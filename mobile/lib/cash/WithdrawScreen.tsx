import { getAssets, withdraw } from "@kotsubu/core/api/assets";
import { transferRefusal } from "@kotsubu/core/money/amounts";
import { type ReactNode, useState } from "react";
import { useApi } from "@/lib/api/hooks";
import { Chip } from "@/lib/components/Chip";
import { goBack } from "@/lib/components/goBack";
import { Sheet } from "@/lib/components/Sheet";
import { showToast } from "@/lib/components/Toast";
import { yenText } from "@/lib/i18n/numbers";
import { EntryButton } from "@/lib/keypad/EntryButton";
import { EntryScreen } from "@/lib/keypad/EntryScreen";
import { useSendOnce } from "@/lib/send/useSendOnce";
import { useCashStrings } from "./strings";
import { TransferEntry } from "./TransferEntry";
import { WithdrawalPassword } from "./WithdrawalPassword";

export function WithdrawScreen(): ReactNode {
  const t = useCashStrings();
  const { data: assets } = useApi(getAssets, {});
  const [done, setDone] = useState(false);
  const sender = useSendOnce(withdraw, {
    slot: "withdrawal",
    onSent: (sent) => {
      showToast(t("withdrawal.done", { amount: yenText(sent.amountYen) }));
      setDone(true);
    },
  });
  const [typedYen, setTypedYen] = useState(sender.unconfirmed?.amountYen ?? 0);
  const [confirming, setConfirming] = useState(sender.unconfirmed !== null);
  const amountYen = sender.unconfirmed?.amountYen ?? typedYen;
  const tooMuch = !done && !confirming && assets !== undefined && amountYen > assets.buyingPowerYen;
  const refusal = transferRefusal(amountYen) ?? (tooMuch ? "insufficient_cash" : null);

  return (
    <EntryScreen
      title={t("withdrawal")}
      footer={
        <EntryButton
          label={t("withdrawal.action")}
          onPress={() => setConfirming(true)}
          obstacle={refusal}
          whatNext={t("withdrawal.ready")}
        />
      }
    >
      <TransferEntry
        kind="withdrawal"
        amountYen={amountYen}
        invalid={amountYen > 0 && refusal !== null}
        onChange={setTypedYen}
      >
        {assets && <Chip label={t("all")} onPress={() => setTypedYen(assets.buyingPowerYen)} />}
      </TransferEntry>
      <Sheet
        open={confirming && !done}
        locked={sender.isSending}
        title={t("confirmTitle", { amount: yenText(amountYen) })}
        onClose={() => setConfirming(false)}
        // No other amount can be entered until an unconfirmed one is settled.
        onClosed={done || sender.unconfirmed ? goBack : sender.clearError}
      >
        <WithdrawalPassword sender={sender} amountYen={amountYen} />
      </Sheet>
    </EntryScreen>
  );
}
