import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { depositCash } from "../src/book/cash";
import { cancelPlan, editPlan, nextRunOf, pausePlan, resumePlan, skipNextRun } from "../src/book/plans";
import { addDays, dayOf, weekdayOf } from "../src/calendar/day";
import { outlookOf } from "../src/plans/outlook";
import { previewOf } from "../src/plans/preview";
import { viewPlan } from "../src/plans/view";
import { saver, SEEDED } from "./support/books";

const rich = (now, terms = {}) => saver({ now, cashYen: 10_000_000, terms });
const missed = (book) => book.missedRuns.map(({ date, reason }) => `${date} ${reason}`);

describe("schedules", () => {
  test("made on Friday 8 January 2027, a daily plan first runs on the 12th", () => {
    expect(rich("2027-01-08 07:00").plan().nextDate).toBe("2027-01-12");
  });

  test("the 31st, from January 2026", () => {
    const { plan, moveTo, runDays } = rich("2025-12-31 10:00");
    plan({ frequency: "monthly", dayOfMonth: 31 });
    moveTo("2026-06-02 10:00");
    expect(runDays()).toEqual(["2026-02-02", "2026-03-02", "2026-03-31", "2026-04-30", "2026-06-01"]);
  });

  test.each(["2026-04-10", "2026-05-04"])("the 3rd, made on %s and seen on 4 May 2026", (madeOn) => {
    const { market, plan, moveTo } = rich(`${madeOn} 10:00`);
    const made = plan({ frequency: "monthly", dayOfMonth: 3 });
    moveTo("2026-05-04 12:00");
    expect(nextRunOf(market, made).date).toBe("2026-05-07");
    moveTo("2026-05-07 08:00");
    expect(nextRunOf(market, made).date).toBe("2026-06-03");
  });

  test("on a fund's own closed day a daily run is skipped and a weekly one moves", () => {
    const { book, plan, moveTo, runDays } = rich("2027-01-17 10:00", { closedDays: ["2027-01-18"] });
    plan();
    plan({ frequency: "weekly", dayOfWeek: 1 });
    moveTo("2027-01-19 08:00");
    expect(missed(book)).toEqual(["2027-01-18 fund_closed"]);
    expect(runDays()).toEqual(["2027-01-19", "2027-01-19"]);
  });

  test("runs are those of a plain day-by-day reading of the rules, however the clock jumps", () => {
    const choices = fc.record({
      frequency: fc.constantFrom("daily", "weekly", "monthly"),
      dayOfMonth: fc.integer({ min: 1, max: 31 }),
      dayOfWeek: fc.integer({ min: 1, max: 5 }),
    });
    const offsets = fc.array(fc.nat(200), { maxLength: 12 });
    fc.assert(
      fc.property(choices, fc.nat(3_000), offsets, offsets, (chosen, startOffset, closedOffsets, jumps) => {
        const start = addDays("2019-01-01", startOffset);
        const closedDays = closedOffsets.map((offset) => addDays(start, offset));
        const { market, plan, moveTo, runDays } = rich(`${addDays(start, -1)} 10:00`, { closedDays });
        plan(chosen);
        for (const jump of [...jumps.sort((a, b) => a - b), 200]) moveTo(`${addDays(start, jump)} 09:00`);

        const expected = [];
        let isOwed = false;
        for (let day = addDays(start, -40); day <= addDays(start, 200); day = addDays(day, 1)) {
          const date = Number(day.slice(8));
          const isMonthDay =
            date === chosen.dayOfMonth || (addDays(day, 1).endsWith("-01") && date < chosen.dayOfMonth);
          if (chosen.frequency === "daily") isOwed = true;
          if (chosen.frequency === "weekly") isOwed ||= weekdayOf(day) === chosen.dayOfWeek;
          if (chosen.frequency === "monthly") isOwed ||= isMonthDay && day >= start.slice(0, 7);
          if (!market.calendar.isOpen(day) || closedDays.includes(day)) continue;
          if (isOwed && day >= start) expected.push(day);
          isOwed = false;
        }
        expect(runDays()).toEqual(expected);
      }),
      { ...SEEDED, numRuns: 100 },
    );
  });
});

describe("changing a plan", () => {
  test("paused and skipped days are recorded and never bought later", () => {
    const { book, market, plan, moveTo, runDays } = rich("2027-01-17 10:00");
    const { id } = plan();
    skipNextRun(book, market, id, true);
    moveTo("2027-01-19 09:00");
    pausePlan(book, id, "2027-01-22");
    moveTo("2027-01-22 09:00");
    pausePlan(book, id);
    moveTo("2027-01-25 09:00");
    resumePlan(book, market, id);
    moveTo("2027-01-26 09:00");
    cancelPlan(book, id);
    moveTo("2027-02-26 09:00");
    expect(runDays()).toEqual(["2027-01-19", "2027-01-22", "2027-01-26"]);
    expect(missed(book)).toEqual([
      "2027-01-18 skipped_by_you",
      "2027-01-20 paused",
      "2027-01-21 paused",
      "2027-01-25 paused",
    ]);
    expect(book.plans[0]).toMatchObject({ runCount: 3, totalInvestedYen: 300, pendingYen: 0 });
  });

  test("an edit leaves a placed order alone, and never runs a day twice", () => {
    const { book, market, plan, moveTo, runDays } = rich("2027-01-17 10:00");
    const { id } = plan();
    moveTo("2027-01-18 09:00");
    editPlan(book, market, id, { amountYen: 500, frequency: "weekly", dayOfWeek: 1 });
    moveTo("2027-01-25 09:00");
    expect(runDays()).toEqual(["2027-01-18", "2027-01-25"]);
    expect(book.orders.map(({ amountYen }) => amountYen)).toEqual([100, 500]);
  });

  test("a bonus follows its month's run into the next month, and a step-up starts on the anniversary", () => {
    const { book, plan, moveTo } = rich("2025-12-31 10:00");
    plan({
      frequency: "monthly",
      dayOfMonth: 31,
      amountYen: 1_000,
      bonus: { months: [1], amountYen: 5_000 },
      stepUpYen: 500,
    });
    moveTo("2027-03-02 09:00");
    expect(book.orders.map(({ amountYen }) => amountYen)).toEqual([
      6_000,
      ...Array(10).fill(1_000),
      1_500,
      6_500,
      1_500,
    ]);
  });

  test("the preview and the goal's date are what then happens", () => {
    const { book, market, plan, moveTo, runDays, noticeKinds } = rich("2027-01-08 10:00");
    const draft = {
      fundCode: "FUND",
      account: "nisa",
      amountYen: 100,
      frequency: "daily",
      goal: { name: "旅行", targetYen: 450 },
    };
    const preview = previewOf(book, market, draft);
    expect(preview).toMatchObject({
      yearlyYen: 24_400,
      monthlyYen: 2_033,
      goalReachedOn: "2027-01-18",
      refusal: null,
    });
    const made = plan(draft);
    moveTo("2027-01-18 21:00");
    expect(runDays()).toEqual(preview.nextRuns.map(({ date }) => date));
    expect(viewPlan(book, market, made, "").goal.reachedOn).toBeNull();
    expect(noticeKinds()).toEqual(["order_executed", "goal_reached"]);
  });
});

test("a plan says that its figures leave out a distribution, once one has been paid", () => {
  const actions = [{ kind: "distribution", day: "2027-01-20", yenPerBasis: 500 }];
  const { book, market, plan, moveTo } = saver({ now: "2027-01-17 10:00", cashYen: 1_000, actions });
  const made = plan();
  moveTo("2027-01-20 20:59");
  expect(viewPlan(book, market, made, "")).toMatchObject({
    leavesOutDistributions: false,
    units: 200,
    heldUnits: 200,
  });
  moveTo("2027-01-20 21:00");
  expect(viewPlan(book, market, made, "")).toMatchObject({
    leavesOutDistributions: true,
    units: 300,
    heldUnits: 310,
  });
});

test("a daily plan tells only of its first purchase, and a weekly one of each", () => {
  const noticeCounts = [{ frequency: "daily" }, { frequency: "weekly", dayOfWeek: 2 }].map((schedule) => {
    const { plan, moveTo, noticeKinds } = rich("2027-01-17 10:00");
    plan(schedule);
    moveTo("2027-02-05 21:00");
    return noticeKinds().length;
  });
  expect(noticeCounts).toEqual([1, 3]);
});

test("the preview warns of the run that would overfill the frame, counting the other plans", () => {
  const { book, market, plan } = rich("2027-01-17 10:00");
  plan({ amountYen: 300_000 });
  const draft = { fundCode: "FUND", account: "nisa", amountYen: 200_000, frequency: "daily" };
  expect(previewOf(book, market, draft).nisa).toEqual({
    year: 2027,
    remainingYen: 1_200_000,
    fullOn: "2027-01-20",
  });
});

describe("failed runs", () => {
  test("plans run oldest first, stay active, and tell once per streak", () => {
    const { book, plan, moveTo, noticeKinds } = saver({ now: "2027-01-17 10:00", cashYen: 250 });
    const [older, newer] = [plan({ amountYen: 200 }), plan({ amountYen: 100 })];
    moveTo("2027-01-18 22:00");
    expect([older.runCount, newer.runCount, newer.status, newer.warning]).toEqual([
      1,
      0,
      "active",
      "insufficient_cash",
    ]);
    moveTo("2027-01-21 22:00");
    expect(noticeKinds().filter((kind) => kind === "run_failed")).toHaveLength(2);
    depositCash(book, 250);
    moveTo("2027-01-22 22:00");
    expect([older.runCount, older.warning, newer.runCount, newer.warning]).toEqual([2, null, 1, null]);
  });

  test.each([
    ["none", ["tsumitate"], 1],
    ["growth", ["tsumitate", "growth"], 0],
    ["taxable", ["tsumitate", "taxable"], 0],
  ])("with a full frame and overflow %s", (overflow, frames, failures) => {
    const { book, plan, moveTo } = rich("2027-10-20 10:00");
    plan({ frequency: "monthly", dayOfMonth: 1, amountYen: 700_000, overflow });
    moveTo("2028-01-04 09:00");
    expect(book.orders.map(({ frame }) => frame)).toEqual([...frames, "tsumitate"]);
    expect(book.missedRuns).toHaveLength(failures);
  });

  test("a plan whose first run does not fit is refused", () => {
    const { book, plan } = rich("2027-01-08 10:00");
    expect(() => plan({ amountYen: 1_200_001 })).toThrow("Exceeds NISA allowance");
    expect(book.plans).toEqual([]);
  });
});

describe("looking ahead", () => {
  const plans = fc.array(
    fc.record({
      frequency: fc.constantFrom("daily", "weekly", "monthly"),
      amountYen: fc.integer({ min: 100, max: 60_000 }),
    }),
    { minLength: 1, maxLength: 3 },
  );
  const firstMiss = (book, reason) => book.missedRuns.find((run) => run.reason === reason)?.date ?? null;

  test("cash runs out on the day foretold, with one warning three business days before", () => {
    fc.assert(
      fc.property(plans, fc.integer({ min: 8, max: 11 }), (choices, multiple) => {
        const cashYen = multiple * choices.reduce((sum, { amountYen }) => sum + amountYen, 0);
        const { book, market, plan, moveTo } = saver({ now: "2027-01-08 10:00", cashYen });
        for (const each of choices) plan({ ...each, account: "taxable" });
        const { runsOutOn } = outlookOf(book, market).cash;
        moveTo("2027-01-08 10:00");
        // The cycle visits only when the account says that it is due.
        while (!firstMiss(book, "insufficient_cash")) {
          moveTo(new Date(book.account.dueAt + 9 * 3_600_000).toISOString().slice(0, 16));
        }
        expect(firstMiss(book, "insufficient_cash")).toBe(runsOutOn);
        const warnings = book.notices.filter(({ notice }) => notice.kind === "cash_low");
        expect(warnings.map(({ createdAt }) => dayOf(createdAt))).toEqual([
          market.calendar.shift(runsOutOn, -3),
        ]);
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });

  test("a frame fills on the day foretold, and the suggested amount fills it by the year's end", () => {
    fc.assert(
      fc.property(plans, fc.boolean(), (choices, takesAdvice) => {
        const { book, market, plan, moveTo } = rich("2027-08-02 10:00", { priceLag: 1, settlementLag: 4 });
        for (const each of choices) plan(each);
        const [{ fullOn, fill, nextYearFrom }] = outlookOf(book, market).nisa;
        const advice = takesAdvice && fill;
        if (advice) editPlan(book, market, fill.planId, { amountYen: fill.amountYen });
        moveTo(`${addDays(nextYearFrom, -1)} 22:00`);
        expect(firstMiss(book, "exceeds_nisa")).toBe(advice ? null : fullOn);
        if (advice) expect(book.years[0].tsumitateYen).toBe(1_200_000 - fill.leftoverYen);
        expect(book.years).toHaveLength(1);
        moveTo(`${nextYearFrom} 08:00`);
        expect(book.years[1].year).toBe(2028);
      }),
      { ...SEEDED, numRuns: 40 },
    );
  });
});

test("a skip outlives a change to daily whose first day the fund is closed", () => {
  const account = saver({ now: "2027-01-12 10:00", cashYen: 1_000, terms: { closedDays: ["2027-01-13"] } });
  const { id } = account.plan({ frequency: "monthly", dayOfMonth: 25 });
  skipNextRun(account.book, account.market, id, true);
  editPlan(account.book, account.market, id, { frequency: "daily" });
  account.moveTo("2027-01-15 10:00");
  expect(account.runDays()).toEqual(["2027-01-15"]);
});

test("resuming early is refused if the next run does not fit", () => {
  const account = saver({ now: "2027-01-12 10:00", cashYen: 1_200_000 });
  const { id } = account.plan({ amountYen: 1_200_000 });
  account.moveTo("2027-01-13 10:00");
  pausePlan(account.book, id, "2028-01-10");
  expect(() => resumePlan(account.book, account.market, id)).toThrow("Exceeds NISA allowance");
});
