import type { Plan } from "@kotsubu/core/api/plans";
import { type Day, yearOf } from "@kotsubu/core/calendar/day";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Section } from "@/lib/components/Section";
import { Text } from "@/lib/components/Text";
import { Explain } from "@/lib/explain/Explain";
import { usePrivateYen } from "@/lib/i18n/usePrivateYen";
import { useFrameStrings } from "@/lib/trade/frameStrings";
import { usePlanWording } from "../wording";
import { Milestone, type MilestoneProps } from "./Milestone";
import { useOutlookStrings } from "./strings";
import type { Outlook } from "./useOutlook";

/** `on` places it in time. What has no date of its own goes last. */
type Stop = MilestoneProps & { on: Day };

const UNDATED = "9999-12-31";

/** What the coming year holds, in the order in which it will happen. */
export function LookAhead({ outlook, plans }: { outlook: Outlook; plans: Plan[] }): ReactNode {
  const t = useOutlookStrings();
  const frameName = useFrameStrings();
  const yen = usePrivateYen();
  const { fundName, runDay, terms } = usePlanWording();
  const { nextRun, cash, nisa } = outlook;
  if (!nextRun) return null;

  function cashStop(): Stop {
    const held = { cash: yen(outlook.buyingPowerYen) };
    if (!cash)
      return { on: UNDATED, icon: "check", title: t("cashLasts"), lines: [t("cashLastsText", held)] };
    return {
      on: cash.runsOutOn,
      icon: "credit-card",
      warns: cash.isSoon,
      title: t("cashOut", { day: runDay(cash.runsOutOn) }),
      lines: [t("cashOutText", held)],
      action: { label: t("addCash"), onPress: () => router.push("/deposit") },
    };
  }

  function frameStop({ frame, year, fullOn, fill, ...allowance }: Outlook["nisa"][number]): Stop {
    const named = { frame: frameName(frame), year };
    const stop: Stop = {
      on: fullOn ?? UNDATED,
      icon: "shield",
      warns: fullOn !== null,
      title: fullOn ? t("frameFull", { ...named, day: runDay(fullOn) }) : t("frameRoom", named),
      lines: [
        t("frameText", { year, remaining: yen(allowance.remainingYen), planned: yen(allowance.plannedYen) }),
      ],
    };
    const waits = plans.some((plan) => plan.frame === frame && plan.overflow === "none");
    if (fullOn) stop.lines.push(t(waits ? "frameFullText" : "frameOverflowText"));
    const plan = plans.find(({ id }) => id === fill?.planId);
    if (!fill || !plan || fill.amountYen === plan.amountYen) return stop;
    stop.lines.push(
      t("fill", {
        terms: terms(plan, yen(fill.amountYen)),
        fund: fundName(plan),
        leftover: yen(fill.leftoverYen),
      }),
    );
    const onPress = (): void => router.push(`/plan/${plan.id}/edit?amountYen=${fill.amountYen}`);
    return { ...stop, action: { label: t("fillAction"), onPress } };
  }

  function yearTurnStops(): Stop[] {
    const icon = "corner-down-right";
    const turned = nextRun && nisa.find(({ year }) => year > yearOf(nextRun.date));
    if (turned)
      return [
        { on: nextRun.date, icon, title: t("turned", { year: turned.year }), lines: [t("nextYearText")] },
      ];
    const turns = nisa.flatMap(({ year, nextYearFrom }) =>
      nextYearFrom ? [{ on: nextYearFrom, year }] : [],
    );
    // Funds settle at different speeds, so the earliest turn is the one that would surprise.
    return turns
      .sort(byDate)
      .slice(0, 1)
      .map(({ on, year }) => ({
        on,
        icon,
        title: t("nextYear", { day: runDay(on), year: year + 1 }),
        lines: [t(yearOf(on) > year ? "newYearText" : "nextYearText")],
      }));
  }

  const first: Stop = {
    on: nextRun.date,
    icon: "repeat",
    title: t("nextRun", { day: runDay(nextRun.date) }),
    lines: [t("nextRunText", { amount: yen(nextRun.amountYen) })],
  };
  const stops = [first, cashStop(), ...nisa.map(frameStop), ...yearTurnStops()].sort(byDate);

  return (
    <Section title={t("title")} beside={nisa[0] && <Explain term="nisa" figures={nisa[0]} />}>
      {stops.map((stop, index) => (
        <Milestone key={stop.title} {...stop} last={index === stops.length - 1} />
      ))}
      <Text variant="caption" tone="quiet">
        {t("ifUnchanged")}
      </Text>
    </Section>
  );
}

function byDate(first: { on: Day }, second: { on: Day }): number {
  return Number(first.on > second.on) - Number(first.on < second.on);
}
