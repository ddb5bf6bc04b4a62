import type { ReactNode } from "react";
import { useService } from "@/lib/api/useService";
import { Chips } from "@/lib/components/Chips";
import { DayField } from "@/lib/components/DayField";
import { type Period, PERIOD_NAMES, periodNamed } from "./period";
import { useHistoryStrings } from "./strings";

interface PeriodFilterProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodFilter({ period, onChange }: PeriodFilterProps): ReactNode {
  const t = useHistoryStrings();
  const { today } = useService();
  return (
    <>
      <Chips
        label={t("period")}
        options={PERIOD_NAMES.map((name) => ({ value: name, label: t(name) }))}
        value={period.name}
        onChange={(name) => name !== period.name && onChange(periodNamed(name, today))}
      />
      {period.name === "chosen" && (
        <>
          <DayField
            label={t("from")}
            placeholder={t("anyDay")}
            value={period.from}
            max={period.to ?? today}
            onChange={(from) => onChange({ ...period, from })}
          />
          <DayField
            label={t("to")}
            placeholder={t("anyDay")}
            value={period.to}
            min={period.from}
            max={today}
            onChange={(to) => onChange({ ...period, to })}
          />
        </>
      )}
    </>
  );
}
