import { type DetailedApplication, submitApplication } from "@kotsubu/core/api/application";
import { firstOpenStep, type Step, STEP_FIELDS, STEPS } from "@kotsubu/core/application/answers";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useFormState } from "react-hook-form";
import { useApiMutation } from "@/lib/api/hooks";
import { Banner } from "@/lib/components/Banner";
import { Button } from "@/lib/components/Button";
import { goBack } from "@/lib/components/goBack";
import { IconButton } from "@/lib/components/IconButton";
import { LeaveGuard } from "@/lib/components/LeaveGuard";
import { StepScreen } from "@/lib/components/StepScreen";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { PhotoStep } from "./PhotoStep";
import { Review } from "./Review";
import { StepFields } from "./StepFields";
import { useApplyStrings } from "./strings";
import { useDraftForm } from "./useDraftForm";

type Page = Step | "review";
const PAGES: Page[] = [...STEPS, "review"];

export function ApplicationSteps({ draft }: { draft: DetailedApplication | null }): ReactNode {
  const t = useApplyStrings();
  const common = useCommonStrings();
  const errorText = useErrorText();
  const form = useDraftForm(draft);
  const { dirtyFields } = useFormState({ control: form.control });
  const submission = useApiMutation(submitApplication, { onSuccess: () => router.dismissTo("/") });
  const [page, setPage] = useState<Page>(
    () => firstOpenStep(draft?.fields ?? {}, draft?.hasPhoto ?? false) ?? "review",
  );
  const [correcting, setCorrecting] = useState(false);
  const index = PAGES.indexOf(page);
  const error = page === "review" ? submission.error : form.error;

  function next(): void {
    if (page === "review") return submission.mutate({});
    const advance = (): void => setPage(correcting ? "review" : PAGES[index + 1]!);
    if (page === "photo") advance();
    else void form.save(STEP_FIELDS[page], advance);
  }

  function back(): void {
    setCorrecting(false);
    if (index === 0) goBack();
    else setPage(PAGES[index - 1]!);
  }

  function correct(step: Step): void {
    setCorrecting(true);
    setPage(step);
  }

  return (
    <>
      <StepScreen
        key={page}
        step={index + 1}
        steps={PAGES.length}
        question={t(`ask.${page}`)}
        why={t(`why.${page}`)}
        onBack={back}
        headerRight={<IconButton icon="x" label={common("close")} onPress={goBack} />}
        footer={
          <>
            {error && <Banner kind="warning" text={errorText(error)} />}
            <Button
              needsServer
              label={page === "review" ? t("submit") : common("next")}
              busy={form.saving || submission.isPending}
              disabled={page === "photo" && !draft?.hasPhoto}
              onPress={next}
            />
          </>
        }
      >
        {page === "review" ? (
          <Review answers={draft?.fields ?? {}} onCorrect={correct} />
        ) : page === "photo" ? (
          <PhotoStep hasPhoto={draft?.hasPhoto ?? false} />
        ) : (
          <StepFields step={page} form={form} onDone={next} />
        )}
      </StepScreen>
      <LeaveGuard active={page !== "review" && Object.keys(dirtyFields).length > 0} />
    </>
  );
}
