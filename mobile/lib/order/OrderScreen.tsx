import type { Reply } from "@kotsubu/core/api/endpoint";
import { getOrder } from "@kotsubu/core/api/orders";
import { setStringAsync } from "expo-clipboard";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "@/lib/api/hooks";
import { Button } from "@/lib/components/Button";
import { Card } from "@/lib/components/Card";
import { goBack } from "@/lib/components/goBack";
import { IconButton } from "@/lib/components/IconButton";
import { ListRow } from "@/lib/components/ListRow";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { Tag } from "@/lib/components/Tag";
import { Text } from "@/lib/components/Text";
import { showToast } from "@/lib/components/Toast";
import { useCommonStrings } from "@/lib/i18n/strings";
import { useInstrumentName } from "@/lib/instrument/useInstrumentName";
import { space } from "@/lib/theme";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { CancelOrder } from "./CancelOrder";
import { cameToNothing, useOrderSize } from "./describe";
import { OrderHeadline } from "./OrderHeadline";
import { Receipt } from "./Receipt";
import { useOrderStrings } from "./strings";
import { Timeline } from "./Timeline";
import { useMilestones } from "./useMilestones";

export function OrderScreen({ id, justPlaced }: { id: string; justPlaced: boolean }): ReactNode {
  const t = useOrderStrings();
  const common = useCommonStrings();
  const order = useApi(getOrder, { params: { id } }, { staleTime: 0 });
  return (
    <Screen
      title={t("title")}
      back={justPlaced ? "close" : "arrow"}
      onRefresh={order.refetch}
      footer={justPlaced && <Button label={common("done")} onPress={goBack} />}
    >
      <Loaded query={order}>{(loaded) => <OrderStory order={loaded} />}</Loaded>
    </Screen>
  );
}

function OrderStory({ order }: { order: Reply<typeof getOrder> }): ReactNode {
  const t = useOrderStrings();
  const frames = useFrameStrings();
  const nameOf = useInstrumentName();
  const size = useOrderSize(order);
  const milestones = useMilestones(order);

  async function copyNumber(): Promise<void> {
    if (await setStringAsync(order.id)) showToast(t("copied"));
  }

  return (
    <>
      <OrderHeadline order={order} />
      <Card rows>
        <ListRow
          title={nameOf(order)}
          subtitle={[t(order.side), size, frames(order.frame)].join(" · ")}
          right={<Tag label={t(`status.${order.status}`)} />}
          onPress={() => router.push(`/instrument/${order.code}`)}
        />
        <View style={styles.progress}>
          <Timeline milestones={milestones} />
          <CancelOrder order={order} />
        </View>
      </Card>
      {!cameToNothing(order) && <Receipt order={order} />}
      <View style={styles.more}>
        {order.status === "executed" && (
          <ListRow
            icon="edit-3"
            title={t("memo")}
            subtitle={t("memoHint")}
            onPress={() => router.push(`/compose?kind=memo&tradeId=${order.id}`)}
          />
        )}
        {order.class === "fund" &&
          order.side === "buy" &&
          order.origin === "order" &&
          !cameToNothing(order) && (
            <ListRow
              icon="repeat"
              title={t("startPlan")}
              subtitle={t("startPlanHint")}
              onPress={() => router.push(`/plan/new?code=${order.code}`)}
            />
          )}
        {order.planId && (
          <ListRow icon="repeat" title={t("plan")} onPress={() => router.push(`/plan/${order.planId}`)} />
        )}
        <ListRow
          icon="hash"
          title={t("number")}
          subtitle={
            <Text variant="micro" tone="quiet" mono selectable>
              {order.id}
            </Text>
          }
          end={<IconButton icon="copy" iconSize={18} label={t("copy")} onPress={() => void copyNumber()} />}
          last
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.lg, paddingVertical: space.lg },
  more: { marginTop: space.md },
});
