import { getInstrument } from "@kotsubu/core/api/market";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { EmptyState } from "@/lib/components/EmptyState";
import { Screen } from "@/lib/components/Screen";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { PostMenuHost } from "../post/PostMenuHost";
import { FeedFooter } from "./FeedFooter";
import { FeedList } from "./FeedList";
import { useFeedStrings } from "./strings";

/** Every post about one share or fund. */
export function TopicScreen({ code }: { code: string }): ReactNode {
  const t = useFeedStrings();
  const nameOf = useInstrumentName();
  const instrument = useApi(getInstrument, { params: { code } }).data;
  return (
    <Screen title={instrument ? nameOf(instrument) : code} scroll={false}>
      <PostMenuHost>
        <FeedList
          key={code}
          code={code}
          empty={<EmptyState icon="message-circle" title={t("empty.latest")} text={t("noneAbout")} />}
        />
      </PostMenuHost>
      <FeedFooter writeAt={`/compose?code=${code}`} />
    </Screen>
  );
}
