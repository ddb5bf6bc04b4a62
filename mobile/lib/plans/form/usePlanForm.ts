import { zodResolver } from "@hookform/resolvers/zod";
import type { Reply } from "@kotsubu/core/api/endpoint";
import { previewPlan } from "@kotsubu/core/api/plans";
import { fundAmountRefusal } from "@kotsubu/core/money/amounts";
import type { UseQueryResult } from "@tanstack/react-query";
import { useForm, type UseFormReturn, useWatch } from "react-hook-form";
import { useApi } from "@/lib/api/hooks";
import { type PlanFields, PlanFieldsSchema, previewableChoices } from "./fields";

export type Preview = Reply<typeof previewPlan>;

export interface PlanForm {
  form: UseFormReturn<PlanFields>;
  fields: PlanFields;
  set: (changes: Partial<PlanFields>) => void;
  /** What the server says that these fields would do. */
  preview: UseQueryResult<Preview>;
}

export function usePlanForm(
  defaultValues: PlanFields,
  about: { fundCode: string; planId?: string },
): PlanForm {
  const form = useForm<PlanFields>({
    defaultValues,
    mode: "onTouched",
    resolver: zodResolver(PlanFieldsSchema),
  });
  const fields = useWatch({ control: form.control }) as PlanFields;
  const { account, startDate } = fields;
  const preview = useApi(
    previewPlan,
    { body: { ...about, ...previewableChoices(fields), account, startDate } },
    { enabled: fundAmountRefusal(fields.amountYen) === null, keepPrevious: true, saved: false, gcTime: 0 },
  );

  function set(changes: Partial<PlanFields>): void {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof PlanFields, value, { shouldDirty: true, shouldValidate: true });
  }

  return { form, fields, set, preview };
}
