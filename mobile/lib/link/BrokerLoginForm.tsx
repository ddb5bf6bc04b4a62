import { zodResolver } from "@hookform/resolvers/zod";
import { SAMPLE_BROKER_LOGIN } from "@kotsubu/core/api/link";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useService } from "@/lib/api/useService";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { FormField } from "@/lib/components/FormField";
import { StepScreen } from "@/lib/components/StepScreen";
import { Text } from "@/lib/components/Text";
import { useSession } from "@/lib/session/useSession";
import { useLinkStrings } from "./strings";

export interface BrokerLogin {
  loginId: string;
  password: string;
}

interface BrokerLoginFormProps {
  /** What was typed before a consent that failed. */
  loginId: string;
  problem?: string;
  busy: boolean;
  onSubmit: (login: BrokerLogin) => void;
}

export function BrokerLoginForm({ loginId, problem, busy, onSubmit }: BrokerLoginFormProps): ReactNode {
  const t = useLinkStrings();
  const { demo, practice } = useService();
  const { holder } = useSession();
  // Only the firm knows what its logins look like.
  const filledIn = z.object({
    loginId: z.string().trim().min(1, t("loginIdMissing")),
    password: z.string().min(1, t("passwordMissing")),
  });
  const { control, handleSubmit, reset, setFocus } = useForm<BrokerLogin>({
    resolver: zodResolver(filledIn),
    defaultValues: { loginId, password: "" },
  });
  const submit = (): void => void handleSubmit(onSubmit)();

  return (
    <StepScreen
      question={t("question")}
      why={t("why")}
      footer={
        <>
          {problem ? <Banner kind="warning" text={problem} /> : null}
          <Button needsServer label={t("continue")} busy={busy} onPress={submit} />
        </>
      }
    >
      <FormField
        control={control}
        name="loginId"
        label={t("loginId")}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormField
        control={control}
        name="password"
        label={t("password")}
        secureTextEntry
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {practice && (
        <Text variant="caption" tone="quiet">
          {t("openedHere")}
        </Text>
      )}
      {demo && (
        <Banner
          text={t("sample")}
          action={{ label: t("useSample"), onPress: () => reset(SAMPLE_BROKER_LOGIN) }}
        />
      )}
      {!holder && (
        <Button kind="quiet" label={t("openInstead")} onPress={() => router.replace("/open-account")} />
      )}
    </StepScreen>
  );
}
