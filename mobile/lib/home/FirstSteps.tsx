import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card } from "@/lib/components/Card";
import { ListRow } from "@/lib/components/ListRow";
import { Section } from "@/lib/components/Section";
import { useHomeStrings } from "./strings";

/** For an account with no plan running. */
export function FirstSteps({ needsCash }: { needsCash: boolean }): ReactNode {
  const t = useHomeStrings();
  return (
    <Section title={t("firstSteps")}>
      <Card rows>
        {needsCash && (
          <ListRow
            icon="download"
            title={t("step.deposit")}
            subtitle={t("step.depositText")}
            onPress={() => router.push("/deposit")}
          />
        )}
        <ListRow
          icon="repeat"
          title={t("step.plan")}
          subtitle={t("step.planText")}
          onPress={() => router.push("/plan/new")}
        />
        <ListRow
          icon="search"
          title={t("step.look")}
          subtitle={t("step.lookText")}
          last
          onPress={() => router.navigate("/discover")}
        />
      </Card>
    </Section>
  );
}
