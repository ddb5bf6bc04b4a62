import { listInstruments } from "@kotsubu/core/api/market";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { Loaded } from "@/lib/components/Loaded";
import { SearchField } from "@/lib/components/SearchField";
import { Sheet, type SheetProps } from "@/lib/components/Sheet";
import { Text } from "@/lib/components/Text";
import { searchTermOf } from "@/lib/discover/choices";
import { InstrumentRow } from "@/lib/instrument/InstrumentRow";
import { useComposeStrings } from "./strings";

const MATCHES_SHOWN = 6;

export function TagSheet({
  onPick,
  ...sheet
}: Pick<SheetProps, "open" | "onClose"> & { onPick: (code: string) => void }): ReactNode {
  return (
    <Sheet {...sheet} title={useComposeStrings()("tag")}>
      <Matches onPick={onPick} />
    </Sheet>
  );
}

function Matches({ onPick }: { onPick: (code: string) => void }): ReactNode {
  const t = useComposeStrings();
  const [typed, setTyped] = useState("");
  const matches = useApi(
    listInstruments,
    { query: { q: searchTermOf(typed), limit: MATCHES_SHOWN } },
    { keepPrevious: true, saved: false },
  );
  return (
    <>
      <SearchField label={t("searchInstruments")} onSearch={setTyped} />
      <Loaded query={matches} secondary>
        {({ items }) => (
          <View>
            {items.length === 0 && <Text tone="quiet">{t("noInstrument")}</Text>}
            {items.map((instrument, index) => (
              <InstrumentRow
                key={instrument.code}
                instrument={instrument}
                last={index === items.length - 1}
                onPress={({ code }) => onPick(code)}
              />
            ))}
          </View>
        )}
      </Loaded>
    </>
  );
}
