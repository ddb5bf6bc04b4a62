import { beginLink } from "@kotsubu/core/api/link";
import { type ReactNode, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { EmptyState } from "@/lib/components/EmptyState";
import { goBack } from "@/lib/components/goBack";
import { Screen } from "@/lib/components/Screen";
import { useLanguage } from "@/lib/i18n/language";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { Gate } from "@/lib/session/Gate";
import { useSession } from "@/lib/session/useSession";
import { usePalette } from "@/lib/theme";
import { type BrokerLogin, BrokerLoginForm } from "./BrokerLoginForm";
import { ConsentStep } from "./ConsentStep";
import { useLinkStrings } from "./strings";

export function LinkScreen(): ReactNode {
  const t = useLinkStrings();
  return (
    <Gate need="member" screen={{ title: t("title") }}>
      <LinkSteps />
    </Gate>
  );
}

function LinkSteps(): ReactNode {
  const t = useLinkStrings();
  const common = useCommonStrings();
  const errorText = useErrorText();
  const language = useLanguage();
  const theme = usePalette().dark ? "dark" : "light";
  const { link, trader } = useSession();
  const [loginId, setLoginId] = useState("");
  const [problem, setProblem] = useState<string>();
  const beginning = useApiMutation(beginLink, {
    refreshes: [],
    onError: (error) => setProblem(errorText(error.uncertain ? "link_failed" : error)),
  });

  function begin(login: BrokerLogin): void {
    setLoginId(login.loginId);
    setProblem(undefined);
    beginning.mutate({ body: { ...login, language, theme } });
  }

  function fail(): void {
    setProblem(errorText("link_failed"));
    beginning.reset();
  }

  if (trader) {
    return (
      <Screen back="none" footer={<Button label={common("done")} onPress={goBack} />}>
        <EmptyState
          icon="check"
          success
          title={t("linked")}
          text={t("accountNumber", { number: link?.brokerAccountId })}
        />
      </Screen>
    );
  }
  if (beginning.data) return <ConsentStep {...beginning.data} onCancel={beginning.reset} onFailed={fail} />;
  return <BrokerLoginForm loginId={loginId} problem={problem} busy={beginning.isPending} onSubmit={begin} />;
}
