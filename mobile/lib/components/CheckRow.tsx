import type { ReactNode } from "react";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

interface CheckRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckRow({ value, onChange, ...row }: CheckRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      role="checkbox"
      aria-checked={value}
      left={<Icon name={value ? "check-square" : "square"} size={22} tone={value ? "accent" : "quiet"} />}
      end={null}
      last
      onPress={() => onChange(!value)}
    />
  );
}
