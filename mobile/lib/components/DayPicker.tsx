import type { ReactNode } from "react";
import { useService } from "@/lib/api/useService";
import { MonthGrid, type MonthGridProps } from "./MonthGrid";
import { Sheet, type SheetProps } from "./Sheet";

/** A month grid in a sheet, which closes on a choice. */
export function DayPicker({
  value,
  onChange,
  min,
  max,
  ...sheet
}: MonthGridProps & Omit<SheetProps, "children">): ReactNode {
  const { today } = useService();
  return (
    <Sheet {...sheet}>
      <MonthGrid
        today={today}
        value={value}
        min={min}
        max={max}
        onChange={(day) => {
          onChange(day);
          sheet.onClose();
        }}
      />
    </Sheet>
  );
}
