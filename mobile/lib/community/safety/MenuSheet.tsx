import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { IconName } from "@/lib/components/Icon";
import { ListRow } from "@/lib/components/ListRow";
import { Sheet, type SheetProps } from "@/lib/components/Sheet";
import type { Tone } from "@/lib/theme";

interface MenuItem {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  act: () => void;
}

/** The chosen item acts once the sheet has gone, so it can open another sheet or a screen. */
export function MenuSheet({
  items,
  ...sheet
}: Pick<SheetProps, "open" | "onClose" | "title"> & { items: MenuItem[] }): ReactNode {
  const [chosen, setChosen] = useState<number>();
  return (
    <Sheet
      {...sheet}
      onClosed={() => {
        if (chosen !== undefined) items[chosen]?.act();
        setChosen(undefined);
      }}
    >
      <View>
        {items.map(({ icon, title, subtitle, tone }, index) => (
          <ListRow
            key={icon}
            {...{ icon, title, subtitle, tone }}
            end={null}
            last={index === items.length - 1}
            onPress={() => {
              setChosen(index);
              sheet.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
