import { getPlan, type Plan } from "@kotsubu/core/api/plans";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { refresh } from "@/lib/api/cache";
import { useApi } from "@/lib/api/hooks";
import { AfterFirstFrame } from "@/lib/components/AfterFirstFrame";
import { ListRow } from "@/lib/components/ListRow";
import { Loaded } from "@/lib/components/Loaded";
import { Screen } from "@/lib/components/Screen";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { TimeJump } from "@/lib/demo/TimeJump";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { Gate } from "@/lib/session/Gate";
import { useSession } from "@/lib/session/useSession";
import { space } from "@/lib/theme";
import { PlanCalendar } from "../calendar/PlanCalendar";
import { FiguresNote } from "../FiguresNote";
import { ChoiceRows } from "../form/ChoiceRows";
import { PlanTags } from "../PlanTags";
import { usePlanWording } from "../wording";
import { CancelPlan } from "./CancelPlan";
import { Goal } from "./Goal";
import { PlanActions } from "./PlanActions";
import { PlanStatus } from "./PlanStatus";
import { Progress } from "./Progress";
import { SoFar } from "./SoFar";
import { usePlanDetailStrings } from "./strings";

export function PlanScreen({ id }: { id: string }): ReactNode {
  const t = usePlanDetailStrings();
  const plan = useApi(getPlan, { params: { id } }, { enabled: useSession().holder });
  return (
    <Screen title={t("title")} headerRight={<TimeJump />} onRefresh={refresh} testID="plan-screen">
      <Gate need="holder">
        <Loaded query={plan}>{(loaded) => <Details plan={loaded} />}</Loaded>
      </Gate>
    </Screen>
  );
}

function Details({ plan }: { plan: Plan }): ReactNode {
  const t = usePlanDetailStrings();
  const yen = usePrivateYen();
  const { fundName, terms } = usePlanWording();
  return (
    <>
      <View style={styles.top}>
        <View style={styles.name}>
          <Text role="heading" aria-level={2} variant="headline">
            {fundName(plan)}
          </Text>
          <Text tone="second" style={styles.terms}>
            {terms(plan, yen(plan.amountYen))}
          </Text>
          <PlanTags plan={plan} />
        </View>
        <Progress plan={plan} />
        <FiguresNote plans={[plan]} />
        <PlanActions plan={plan} />
        <View style={styles.notices}>
          <PlanStatus plan={plan} />
        </View>
      </View>
      <Goal plan={plan} />
      <AfterFirstFrame>
        <PlanCalendar plan={plan} />
        <SoFar plan={plan} />
        <Section title={t("settings")}>
          <ChoiceRows choices={plan} frame={plan.frame} yen={yen} />
          <ListRow title={t("viewFund")} onPress={() => router.push(`/instrument/${plan.fundCode}`)} last />
        </Section>
        <CancelPlan plan={plan} />
      </AfterFirstFrame>
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.gutter },
  name: { paddingTop: space.xs },
  terms: { marginBottom: space.sm },
  notices: { gap: space.md },
});
