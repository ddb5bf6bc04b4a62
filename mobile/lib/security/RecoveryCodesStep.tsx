import type { ReactNode } from "react";
import { Button } from "@/lib/components/Button";
import { goBack } from "@/lib/components/goBack";
import { StepScreen } from "@/lib/components/StepScreen";
import { SecretBox } from "./SecretBox";
import { useSecurityStrings } from "./strings";

export function RecoveryCodesStep({ codes }: { codes: string[] }): ReactNode {
  const t = useSecurityStrings();
  return (
    <StepScreen
      step={3}
      steps={3}
      question={t("codesTitle")}
      why={t("codesWhy")}
      footer={<Button label={t("codesSaved")} onPress={goBack} />}
    >
      <SecretBox text={codes.join("\n")} shownAs={codes.join("\n\n")} copyLabel={t("copyCodes")} />
    </StepScreen>
  );
}
