import { type Instrument, listInstruments } from "@kotsubu/core/api/market";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePagedApi } from "@/lib/api/hooks";
import { EmptyState } from "@/lib/components/EmptyState";
import { PagedList } from "@/lib/components/PagedList";
import { SearchField } from "@/lib/components/SearchField";
import { InstrumentRow } from "@/lib/instrument/InstrumentRow";
import { RowKey } from "@/lib/instrument/RowKey";
import { useRoom } from "@/lib/instrument/useRoom";
import { space } from "@/lib/theme";
import { searchTermOf } from "./choices";
import { useDiscoverStrings } from "./strings";

interface FundPickerProps {
  onPick: (fund: Instrument) => void;
  /** Makes the rows checkboxes, with these codes ticked. */
  picked?: readonly string[];
}

/** A searchable list of funds, for a `Screen` with `scroll={false}`. */
export function FundPicker({ onPick, picked }: FundPickerProps): ReactNode {
  const t = useDiscoverStrings();
  const { cramped } = useRoom();
  const [typed, setTyped] = useState("");
  const q = searchTermOf(typed);
  const funds = usePagedApi(
    listInstruments,
    { query: { class: "fund", q } },
    { keepPrevious: true, saved: !q },
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t("search")}
          placeholder={cramped ? undefined : t("search.funds")}
          onSearch={setTyped}
        />
      </View>
      <PagedList
        query={funds}
        extraData={picked}
        keyOf={({ code }) => code}
        header={<RowKey of={funds.data} />}
        renderItem={(fund) => (
          <InstrumentRow instrument={fund} checked={picked?.includes(fund.code)} onPress={onPick} />
        )}
        empty={
          <EmptyState
            icon="search"
            title={t(q ? "noMatch" : "nothingListed")}
            text={t(q ? "noMatchText" : "nothingListedText")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md },
});
