import { listFavourites } from "@kotsubu/core/api/favourites";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { ListRow } from "@/lib/components/ListRow";
import { Loaded } from "@/lib/components/Loaded";
import { Section } from "@/lib/components/Section";
import { InstrumentRow } from "@/lib/instrument/InstrumentRow";
import { WatchPrices } from "@/lib/instrument/livePrices";
import { RowKey } from "@/lib/instrument/RowKey";
import { useSession } from "@/lib/session/useSession";
import { NoFavourites } from "./NoFavourites";
import { useFavouriteStrings } from "./strings";

const SHOWN_COUNT = 6;

function showAll(): void {
  router.push("/favourites");
}

/** The newest favourites with their small charts, for Home. */
export function FavouritesSection(): ReactNode {
  const t = useFavouriteStrings();
  const { signedIn } = useSession();
  const favourites = useApi(listFavourites, {});
  const total = favourites.data?.items.length ?? 0;
  if (!signedIn) return null;
  return (
    <Section title={t("title")} action={total > 0 ? { label: t("allCharts"), onPress: showAll } : undefined}>
      <Loaded query={favourites} secondary>
        {({ items }) => {
          const shown = items.slice(0, SHOWN_COUNT);
          if (total === 0) return <NoFavourites />;
          return (
            <>
              <WatchPrices of={shown} />
              <RowKey of={shown} />
              {shown.map((favourite, index) => (
                <InstrumentRow key={favourite.code} instrument={favourite} last={index === total - 1} />
              ))}
              {total > SHOWN_COUNT && (
                <ListRow title={t("more", { count: total - SHOWN_COUNT })} last onPress={showAll} />
              )}
            </>
          );
        }}
      </Loaded>
    </Section>
  );
}
