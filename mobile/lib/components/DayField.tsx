import { type ReactNode, useState } from "react";
import { useDates } from "@/lib/i18n/dates";
import { useCommonStrings } from "@/lib/i18n/strings";
import { DayPicker } from "./DayPicker";
import { ListRow } from "./ListRow";
import type { MonthGridProps } from "./MonthGrid";

/** A row that shows a day and opens the picker. */
export function DayField({
  label,
  placeholder,
  last,
  ...grid
}: MonthGridProps & { label: string; placeholder?: string; last?: boolean }): ReactNode {
  const t = useCommonStrings();
  const dates = useDates();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar"
        title={label}
        right={grid.value ? dates.day(grid.value) : (placeholder ?? t("chooseDay"))}
        last={last}
        onPress={() => setOpen(true)}
      />
      <DayPicker {...grid} title={label} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
