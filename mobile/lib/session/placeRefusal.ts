import type { FieldValues, Path, UseFormSetError } from "react-hook-form";
import type { ApiError } from "@/lib/api/ApiError";

/** An `onError` that shows a refusal beside the field that it is about. */
export function placeRefusal<Values extends FieldValues>(
  fieldOf: Partial<Record<ApiError["code"], Path<NoInfer<Values>>>>,
  setError: UseFormSetError<Values>,
): (error: ApiError) => void {
  return ({ code }) => {
    const field = fieldOf[code];
    if (field) setError(field, { message: code }, { shouldFocus: true });
  };
}
