import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/lib/components/Banner";
import { space } from "@/lib/theme";
import { useSendStrings } from "./strings";
import { useUnconfirmed } from "./useSendOnce";

/** After a restart, leads back to any order, plan or transfer whose answer never came. */
export function UnconfirmedNotices(): ReactNode {
  const t = useSendStrings();
  const order = useUnconfirmed<{ code: string; side: string }>("order");
  const plan = useUnconfirmed<{ fundCode: string }>("plan");
  const paths = [
    ["order", order && `/trade/${order.code}?side=${order.side}`],
    ["plan", plan && `/plan/new?code=${plan.fundCode}`],
    ["deposit", useUnconfirmed<object>("deposit") && "/deposit"],
    ["withdrawal", useUnconfirmed<object>("withdrawal") && "/withdraw"],
  ] as const;
  return paths.map(
    ([slot, path]) =>
      path && (
        <Banner
          key={slot}
          kind="warning"
          text={t(`unconfirmed.${slot}`)}
          action={{ label: t("check"), onPress: () => router.push(path) }}
          style={styles.notice}
        />
      ),
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: space.md },
});
