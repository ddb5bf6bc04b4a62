import type { ReactNode } from "react";
import { useCashStrings } from "@/lib/cash/strings";
import { WithdrawScreen } from "@/lib/cash/WithdrawScreen";
import { Gate } from "@/lib/session/Gate";

export default function WithdrawRoute(): ReactNode {
  return (
    <Gate need="trader" screen={{ title: useCashStrings()("withdrawal") }}>
      <WithdrawScreen />
    </Gate>
  );
}
