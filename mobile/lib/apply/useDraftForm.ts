import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DetailedApplication,
  getApplication,
  getApplicationStatus,
  saveAnswers,
} from "@kotsubu/core/api/application";
import { answerRules, type Answers } from "@kotsubu/core/application/answers";
import { type Control, useForm } from "react-hook-form";
import type { ApiError } from "@/lib/api/ApiError";
import { queryClient, queryKeyOf } from "@/lib/api/cache";
import { useApiMutation } from "@/lib/api/hooks";
import { useService } from "@/lib/api/useService";

const BLANK = {
  familyName: "",
  givenName: "",
  familyKana: "",
  givenKana: "",
  birthDate: "",
  postcode: "",
  address: "",
  building: "",
  phone: "",
};

export interface DraftForm {
  control: Control<Answers>;
  setFocus: (field: keyof Answers) => void;
  saving: boolean;
  error: ApiError | null;
  /** Checks these answers and adds them to the draft. `onSaved` runs only if both succeed. */
  save: (fields: readonly (keyof Answers)[], onSaved: () => void) => Promise<void>;
}

export function keepDraft(application: DetailedApplication): void {
  queryClient.setQueryData(queryKeyOf(getApplication, {}), { application });
}

/** One form across all the steps, so that going back loses nothing that was typed. */
export function useDraftForm(draft: DetailedApplication | null): DraftForm {
  const { today } = useService();
  const { control, trigger, getValues, setValue, resetField, setFocus } = useForm<Answers>({
    resolver: zodResolver(answerRules(today)),
    defaultValues: { ...BLANK, ...draft?.fields },
    mode: "onTouched",
  });
  const saving = useApiMutation(saveAnswers, { refreshes: [getApplicationStatus], onSuccess: keepDraft });

  async function save(fields: readonly (keyof Answers)[], onSaved: () => void): Promise<void> {
    if (saving.isPending) return;
    // A touched field is checked again at each key, so its error goes as soon as it is mended.
    for (const field of fields) setValue(field, getValues(field), { shouldTouch: true });
    if (!(await trigger(fields, { shouldFocus: true }))) return;
    const body = Object.fromEntries(fields.map((field) => [field, getValues(field)]));
    saving.mutate(
      { body },
      {
        onSuccess(saved) {
          for (const field of fields) resetField(field, { defaultValue: saved.fields[field] });
          onSaved();
        },
      },
    );
  }

  return { control, setFocus, save, saving: saving.isPending, error: saving.error };
}
