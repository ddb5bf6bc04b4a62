import { pausePlan } from "@kotsubu/core/api/plans";
import { addDays, addMonths, type Day } from "@kotsubu/core/calendar/day";
import { type ReactNode, useState } from "react";
import { useApiMutation } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";
import { Choices } from "@/lib/components/Choices";
import { ConfirmDialog } from "@/lib/components/ConfirmDialog";
import { DayField } from "@/lib/components/DayField";
import { keepPlan } from "./keepPlan";
import { usePlanDetailStrings } from "./strings";

interface PauseDialogProps {
  planId: string;
  open: boolean;
  onClose: () => void;
}

export function PauseDialog({ planId, open, onClose }: PauseDialogProps): ReactNode {
  const t = usePlanDetailStrings();
  const { today } = useService();
  const [resumeOn, setResumeOn] = useState<Day>();
  const pause = useApiMutation(pausePlan, {
    onSuccess: (plan) => {
      keepPlan(plan);
      onClose();
    },
  });
  return (
    <ConfirmDialog
      open={open}
      onClose={onClose}
      onClosed={() => {
        pause.reset();
        setResumeOn(undefined);
      }}
      title={t("pauseTitle")}
      message={t("pauseText")}
      confirmLabel={t("pauseConfirm")}
      needsServer
      busy={pause.isPending}
      error={pause.error}
      onConfirm={() => pause.mutate({ params: { id: planId }, body: { resumeOn } })}
    >
      <Choices
        label={t("pauseFor")}
        options={[
          { value: false, label: t("pauseOpen") },
          { value: true, label: t("pauseDated"), hint: t("pauseDatedHint") },
        ]}
        value={resumeOn !== undefined}
        onChange={(dated) => setResumeOn(dated ? (resumeOn ?? addMonths(today, 1)) : undefined)}
      />
      {resumeOn && (
        <DayField
          label={t("resumeOn")}
          value={resumeOn}
          min={addDays(today, 1)}
          onChange={setResumeOn}
          last
        />
      )}
    </ConfirmDialog>
  );
}
