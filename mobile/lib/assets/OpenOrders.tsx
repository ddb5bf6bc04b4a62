import { listOrders } from "@kotsubu/core/api/orders";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useApi } from "@/lib/api/hooks";
import { Section } from "@/lib/components/Section";
import { useCommonStrings } from "@/lib/i18n/strings";
import { OrderListing } from "@/lib/order/OrderListing";
import { useAssetStrings } from "./strings";

const MOST_SHOWN = 3;

/** A fund takes a day or two to become a holding, and a beginner looks for it here first. */
export function OpenOrders(): ReactNode {
  const t = useAssetStrings();
  const common = useCommonStrings();
  const { data } = useApi(listOrders, { query: { state: "open", limit: MOST_SHOWN } });
  if (!data?.items.length) return null;
  const seeAll = { label: common("seeAll"), onPress: () => router.push("/history") };
  return (
    <Section title={t("openOrders")} action={data.nextCursor === null ? undefined : seeAll}>
      {data.items.map((order, index) => (
        <OrderListing key={order.id} order={order} last={index === data.items.length - 1} />
      ))}
    </Section>
  );
}
