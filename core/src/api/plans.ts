import { z } from "zod";
import { CodeParams, CodeSchema, DaySchema, IdParams, InstantSchema, pageOf, PageQuery } from "./common";
import { endpoint } from "./endpoint";
import { DatedPageQuery, FrameSchema, NisaFrameSchema, ReasonSchema, TaxAccountSchema } from "./money";

export const FrequencySchema = z.enum(["daily", "weekly", "monthly"]);
export type Frequency = z.infer<typeof FrequencySchema>;

const OverflowSchema = z
  .enum(["none", "growth", "taxable"])
  .describe("Where a run goes when its frame is full");
const BonusSchema = z
  .object({ months: z.array(z.number()).max(12), amountYen: z.number() })
  .describe("Added to the first run of each of these months");
const GoalSchema = z.object({ name: z.string().max(2000), targetYen: z.number() });

const PlanChoicesSchema = z.object({
  amountYen: z.number(),
  frequency: FrequencySchema,
  dayOfMonth: z.number().nullish().describe("1 to 31; 31 is the month's end"),
  dayOfWeek: z.number().nullish().describe("1 (Monday) to 5"),
  bonus: BonusSchema.nullish(),
  stepUpYen: z.number().optional().describe("Added to the amount on each anniversary"),
  overflow: OverflowSchema.optional(),
  goal: GoalSchema.nullish(),
});
export type PlanChoices = z.infer<typeof PlanChoicesSchema>;

const PlanDraftSchema = PlanChoicesSchema.extend({
  fundCode: CodeSchema,
  account: TaxAccountSchema,
  startDate: DaySchema.nullish(),
});
export type PlanDraft = z.infer<typeof PlanDraftSchema>;

export const RunReasonSchema = z.enum([
  "insufficient_cash",
  "exceeds_nisa",
  "nisa_not_open",
  "nisa_not_eligible",
  "link_expired",
  "fund_closed",
  "market_closed",
  "paused",
  "skipped_by_you",
  "order_cancelled",
]);
export type RunReason = z.infer<typeof RunReasonSchema>;

export const PlanSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  fundCode: CodeSchema,
  fundName: z.string(),
  fundNameEn: z.string().nullable(),
  account: TaxAccountSchema,
  frame: FrameSchema,
  amountYen: z.int().describe("With the step-ups so far"),
  frequency: FrequencySchema,
  dayOfMonth: z.int().nullable(),
  dayOfWeek: z.int().nullable(),
  startDate: DaySchema,
  bonus: BonusSchema.nullable(),
  stepUpYen: z.int(),
  overflow: OverflowSchema,
  goal: GoalSchema.extend({
    reachedOn: DaySchema.nullable().describe("When payments alone reach it; null if met, stopped or too far"),
  }).nullable(),
  status: z.enum(["active", "paused", "cancelled"]),
  resumeOn: DaySchema.nullable(),
  skippedRun: DaySchema.nullable().describe("The coming run that will be skipped"),
  nextRun: DaySchema.nullable().describe("The next day on which it will buy"),
  nextAmountYen: z.int().nullable(),
  warning: RunReasonSchema.nullable().describe("Why its last run failed"),
  totalInvestedYen: z.int(),
  pendingYen: z.int().describe("Ordered and not yet priced"),
  runCount: z.int(),
  units: z.int().describe("All that the plan has bought, whatever was sold since"),
  heldUnits: z.int().describe("All that the account holds of this fund"),
  leavesOutDistributions: z
    .boolean()
    .describe("The fund has paid one since the start, which the value and gain do not count"),
  valueYen: z.int(),
  gainYen: z.int(),
  gainPct: z.number(),
  avgCost: z.number().nullable().describe("Per 10,000 units"),
  createdAt: InstantSchema,
});
export type Plan = z.infer<typeof PlanSchema>;

const ComingRunSchema = z.object({ date: DaySchema, amountYen: z.int() });
export type ComingRun = z.infer<typeof ComingRunSchema>;

export const PlanRunSchema = z.object({
  date: DaySchema,
  outcome: z.enum(["ordered", "bought", "skipped", "failed"]),
  reason: RunReasonSchema.nullable(),
  amountYen: z.int(),
  orderId: z.uuid().nullable(),
  frame: FrameSchema.nullable(),
  nisaYear: z.int().nullable(),
  units: z.int().nullable(),
  nav: z.number().nullable(),
});
export type PlanRun = z.infer<typeof PlanRunSchema>;

const ProgressPointSchema = z.object({ date: DaySchema, paidInYen: z.int(), valueYen: z.int() });
export type ProgressPoint = z.infer<typeof ProgressPointSchema>;

export const previewPlan = endpoint({
  method: "POST",
  path: "/plans/preview",
  access: "trader",
  summary: "What a new or edited plan would do; changes nothing",
  body: PlanDraftSchema.extend({ planId: z.uuid().optional().describe("The plan being edited") }),
  response: z.object({
    frame: FrameSchema,
    nextRuns: z.array(ComingRunSchema).describe("The next five"),
    monthlyYen: z.int().describe("A twelfth of the year's"),
    yearlyYen: z.int().describe("Over the twelve months from the first run"),
    goalReachedOn: DaySchema.nullable(),
    nisa: z
      .object({
        year: z.int(),
        remainingYen: z.int(),
        fullOn: DaySchema.nullable().describe(
          "The first run of that year, of any plan in the frame, that would not fit",
        ),
      })
      .nullable(),
    buyingPowerYen: z.int(),
    prospectusAcknowledged: z.boolean(),
    refusal: ReasonSchema.nullable(),
  }),
});

export const createPlan = endpoint({
  method: "POST",
  path: "/plans",
  access: "trader",
  summary: "Start a plan",
  body: PlanDraftSchema.extend({ requestId: z.uuid(), acceptProspectus: z.boolean().optional() }),
  response: PlanSchema,
});

export const listPlans = endpoint({
  method: "GET",
  path: "/plans",
  access: "holder",
  summary: "Plans, newest first",
  query: PageQuery.extend({ fundCode: CodeSchema.optional() }),
  response: pageOf(PlanSchema),
});

export const getOutlook = endpoint({
  method: "GET",
  path: "/plans/outlook",
  access: "holder",
  summary: "All plans together, and what the coming year holds if nothing changes",
  response: z.object({
    activeCount: z.int(),
    totalInvestedYen: z.int(),
    valueYen: z.int(),
    gainYen: z.int(),
    gainPct: z.number(),
    monthlyYen: z.int(),
    buyingPowerYen: z.int(),
    nextRun: ComingRunSchema.nullable().describe("All plans' runs on that day together"),
    cash: z
      .object({
        runsOutOn: DaySchema.describe("The first run that would fail"),
        isSoon: z.boolean().describe("Within three business days"),
        suggestedDepositYen: z.int().describe("Covers a month of runs from that day"),
      })
      .nullable(),
    nisa: z.array(
      z.object({
        frame: NisaFrameSchema,
        year: z.int(),
        remainingYen: z.int(),
        plannedYen: z.int().describe("What the plans ask of this frame in the rest of the NISA year"),
        fullOn: DaySchema.nullable().describe("The first run that no longer fits, if cash lasts"),
        nextYearFrom: DaySchema.nullable().describe("The first run that settles, and so counts, next year"),
        fill: z
          .object({ planId: z.uuid(), amountYen: z.int(), runCount: z.int(), leftoverYen: z.int() })
          .nullable()
          .describe("The amount for this plan that fills the frame by the year's end"),
      }),
    ),
  }),
});

const onePlan = { params: IdParams, response: PlanSchema };
const planAction = { ...onePlan, method: "POST", access: "trader" } as const;

export const getPlan = endpoint({
  ...onePlan,
  method: "GET",
  path: "/plans/:id",
  access: "holder",
  summary: "One plan",
});

export const editPlan = endpoint({
  ...onePlan,
  method: "PATCH",
  path: "/plans/:id",
  access: "trader",
  summary: "Change a plan; orders already placed stay as they are",
  body: PlanChoicesSchema.partial(),
});

export const pausePlan = endpoint({
  ...planAction,
  path: "/plans/:id/pause",
  summary: "Pause, for good or until a day",
  body: z.object({ resumeOn: DaySchema.nullish() }).nullish(),
});

export const resumePlan = endpoint({ ...planAction, path: "/plans/:id/resume", summary: "Resume" });

export const cancelPlan = endpoint({
  ...planAction,
  path: "/plans/:id/cancel",
  summary: "End a plan; its units stay",
});

export const skipRun = endpoint({
  ...planAction,
  path: "/plans/:id/skip",
  summary: "Skip the next run, or take that back",
  body: z.object({ skip: z.boolean() }),
});

export const listPlanRuns = endpoint({
  method: "GET",
  path: "/plans/:id/runs",
  access: "holder",
  summary: "What happened on each scheduled day, newest first",
  params: IdParams,
  query: DatedPageQuery,
  response: pageOf(PlanRunSchema),
});

export const getPlanCalendar = endpoint({
  method: "GET",
  path: "/plans/:id/calendar",
  access: "holder",
  summary: "One month of a plan: past runs, coming runs and closed weekdays",
  params: IdParams,
  query: z.object({ day: DaySchema.describe("Any day of the month") }),
  response: z.object({
    runs: z.array(PlanRunSchema),
    coming: z.array(
      ComingRunSchema.extend({ skipReason: RunReasonSchema.nullable(), nisaYear: z.int().nullable() }),
    ),
    holidays: z.array(DaySchema),
  }),
});

export const getPlanProgress = endpoint({
  method: "GET",
  path: "/plans/:id/progress",
  access: "holder",
  summary: "Paid in against value on each NAV day, oldest first",
  params: IdParams,
  response: z.array(ProgressPointSchema),
});

export const getWhatIf = endpoint({
  method: "GET",
  path: "/instruments/:code/whatif",
  access: "anyone",
  summary: "A plan run over this fund's past NAVs",
  params: CodeParams,
  query: z.object({
    years: z.coerce.number<number>().int().min(1).max(50).default(1),
    amountYen: z.coerce.number<number>().default(100),
    frequency: FrequencySchema.default("daily"),
  }),
  response: z.object({
    runCount: z.int(),
    totalInvestedYen: z.int(),
    units: z.int(),
    valueYen: z.int(),
    worst: ProgressPointSchema.nullable().describe("The largest loss in yen; null if there was never one"),
    points: z.array(ProgressPointSchema).describe("Starts later than asked if the fund is younger"),
  }),
});
