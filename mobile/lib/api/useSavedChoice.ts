import type { Endpoint } from "@kotsubu/core/api/endpoint";
import { useMutation } from "@tanstack/react-query";
import { showToast } from "@/lib/components/Toast";
import { useErrorText } from "@/lib/i18n/useErrorText";
import { refresh } from "./cache";

interface Saving<Value> {
  /** Saves of one subject go out one at a time, in order. */
  subject: string;
  save: (value: Value) => Promise<unknown>;
  /** Where the saved value is read from. */
  refreshes: Endpoint[];
}

/** A switch or star that answers at once. The last tap wins; a failed save says why, and the saved value returns. */
export function useSavedChoice<Value>(
  saved: Value,
  { subject, save, refreshes }: Saving<Value>,
): [Value, (value: Value) => void] {
  const errorText = useErrorText();
  const { isPending, variables, mutate } = useMutation({
    scope: { id: subject },
    mutationFn: async (value: Value) => {
      await save(value);
      await refresh(...refreshes);
    },
    onError: (error) => showToast(errorText(error)),
  });
  return [isPending ? variables : saved, mutate];
}
