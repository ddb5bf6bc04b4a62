import { getMembership } from "@kotsubu/core/api/auth";
import { type ReactNode, useState } from "react";
import { useApi } from "@/lib/api/hooks";
import { Gate } from "@/lib/session/Gate";
import { AuthenticatorStep } from "./AuthenticatorStep";
import { type NewKey, PasswordStep } from "./PasswordStep";
import { RecoveryCodesStep } from "./RecoveryCodesStep";
import { useSecurityStrings } from "./strings";
import { TwoStepStatus } from "./TwoStepStatus";

export function TwoStepScreen(): ReactNode {
  const t = useSecurityStrings();
  return (
    <Gate need="member" screen={{ title: t("twoStep") }}>
      <Steps />
    </Gate>
  );
}

/** The password, key and codes live only as long as this screen. */
function Steps(): ReactNode {
  const twoStep = useApi(getMembership, {}).data?.twoStep;
  const [newKey, setNewKey] = useState<NewKey>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();
  if (twoStep && newKey) setNewKey(undefined);
  if (recoveryCodes) return <RecoveryCodesStep codes={recoveryCodes} />;
  if (twoStep) return <TwoStepStatus {...twoStep} />;
  if (newKey) return <AuthenticatorStep newKey={newKey} onDone={setRecoveryCodes} />;
  return <PasswordStep onDone={setNewKey} />;
}
