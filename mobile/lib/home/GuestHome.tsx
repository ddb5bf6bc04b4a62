import { listInstruments } from "@kotsubu/core/api/market";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { ApplicationCard } from "@/lib/apply/ApplicationCard";
import { useCurrentApplication } from "@/lib/apply/useCurrentApplication";
import { Loaded } from "@/lib/components/Loaded";
import { Section } from "@/lib/components/Section";
import { FavouritesSection } from "@/lib/favourites/FavouritesSection";
import { useCommonStrings } from "@/lib/i18n/strings";
import { InstrumentRow } from "@/lib/instrument/InstrumentRow";
import { RowKey } from "@/lib/instrument/RowKey";
import { PlanInvitation } from "@/lib/plans/PlanInvitation";
import { AccountButtons } from "@/lib/session/AccountButtons";
import { useHomeStrings } from "./strings";

const POPULAR_COUNT = 3;

/** Home for a visitor, or a member who has no account yet. */
export function GuestHome(): ReactNode {
  return (
    <>
      {useCurrentApplication() ? (
        <ApplicationCard />
      ) : (
        <PlanInvitation>
          <AccountButtons />
        </PlanInvitation>
      )}
      <PopularFunds />
      <FavouritesSection />
    </>
  );
}

function PopularFunds(): ReactNode {
  const t = useHomeStrings();
  const common = useCommonStrings();
  const funds = useApi(listInstruments, { query: { class: "fund", limit: POPULAR_COUNT } });
  if (funds.data?.items.length === 0) return null;
  return (
    <Section
      title={t("popular")}
      action={{ label: common("seeAll"), onPress: () => router.navigate("/discover") }}
    >
      <Loaded query={funds}>
        {({ items }) => (
          <>
            <RowKey of={items} />
            {items.map((fund, index) => (
              <InstrumentRow key={fund.code} instrument={fund} last={index === items.length - 1} />
            ))}
          </>
        )}
      </Loaded>
    </Section>
  );
}
