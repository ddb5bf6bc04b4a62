import { randomUUID } from "node:crypto";
import { readAll } from "../support/client";
import { asJson, Disagreement, mustHold, mustList } from "./compare";
import type { Dice } from "./dice";
import { Account } from "./model/account";
import { dayAt, instantAt } from "./model/calendar";
import { Refused } from "./model/orders";
import { predictAssets, predictOrder, predictPayout, predictPlan, predictRun } from "./predictions";
import { firstWishesOf, wishOf } from "./wishes";

// `digits` is the size of their sums. Hoarders reach NISA's lifetime limits, and the poor run out of cash.
const TEMPERS = [
  { digits: 7, hoards: true, standingPlan: { frequency: "weekly", dayOfWeek: 3, amount: 12_000n } },
  { digits: 4 },
  { digits: 6, standingPlan: { frequency: "monthly", dayOfMonth: 31, amount: 400_000n } },
];

/** Sends each wish to the server and to the model, and compares. */
export class Member {
  readonly account: Account;
  /** The last few requests, for the report of a failure. */
  readonly diary: string[] = [];
  private readonly accepted = [];
  private readonly firstWishes;

  constructor(
    readonly index: number,
    readonly dice: Dice,
    private readonly send: (method: string, path: string, json?: string) => Promise<{ status; body }>,
    { market, now, pace, saw },
  ) {
    Object.assign(this, { market, pace }, TEMPERS[index % TEMPERS.length]);
    this.account = new Account(now, saw);
    this.firstWishes = firstWishesOf(this);
  }

  private async read(path: string) {
    const { status, body } = await this.send("GET", path);
    if (status !== 200) throw new Disagreement(`GET ${path} answered ${status} ${asJson(body)}`);
    return body;
  }

  private readAll(path: string, query = {}) {
    return readAll((page) => this.read(page), path, query);
  }

  private async idOfRun({ plan, placedAt }) {
    const open = await this.readAll("/orders", { state: "open" });
    return open.find(({ planId, createdAt }) => planId === plan.id && createdAt === instantAt(placedAt))?.id;
  }

  private async deliver(method: string, path: string, json: string, once: boolean) {
    const send = () => this.send(method, path, json);
    if (!once || this.dice.percent(94)) return send();
    const isLost = this.dice.percent(50);
    this.account.saw(isLost ? "lost reply" : "request sent twice at once");
    const [first, second] = isLost ? [await send(), await send()] : await Promise.all([send(), send()]);
    mustHold("A repeat's reply", second, first);
    return second;
  }

  private async repeatOldRequest() {
    const { path, body, reply } = this.dice.pick(this.accepted);
    const altered = this.dice.percent(30);
    const answer = await this.send(
      "POST",
      path,
      asJson(altered ? { ...body, amountYen: 987_654_321 } : body),
    );
    mustHold(`An old ${path} request, sent again`, answer, altered ? { status: 409 } : reply);
    this.account.saw(altered ? "request ID reused" : "old request repeated");
  }

  async act() {
    const { account } = this;
    if (this.accepted.length > 0 && this.dice.percent(2)) return this.repeatOldRequest();
    const { method = "POST", once, order, plan, apply, ...wish } = this.firstWishes.shift() ?? wishOf(this);
    if (order) order.id ??= await this.idOfRun(order);
    const path = wish.path.replace(":id", (order ?? plan)?.id);
    const body = { ...wish.body, ...(once && { requestId: randomUUID() }) };
    const reply = await this.deliver(method, path, asJson(body), once);
    this.diary.push(
      `${instantAt(account.now)} ${method} ${path} ${asJson(wish.body) ?? ""} → ${reply.body.error ?? reply.status}`,
    );
    if (this.diary.length > 12) this.diary.shift();

    let made;
    try {
      made = apply();
    } catch (refusal) {
      if (!(refusal instanceof Refused)) throw refusal;
      if (reply.status === 422 && refusal.codes.includes(reply.body.code)) return;
      throw new Disagreement(
        `The model refuses as ${refusal.codes.join(" or ")}; the server says ${asJson(reply)}`,
      );
    }
    if (reply.status >= 300) throw new Disagreement(`The model accepts; the server says ${asJson(reply)}`);
    if (once) this.accepted.push({ path, body, reply });
    if (made) made.id = reply.body.id;
    if (path.startsWith("/orders")) mustHold("The order", reply.body, predictOrder(account, order ?? made));
    else if (path.startsWith("/plans")) mustHold("The plan", reply.body, predictPlan(account, plan ?? made));
    else if (once) mustHold("The transfer", reply.body, { buyingPowerYen: account.buyingPower });
  }

  async checkAssets() {
    const assets = await this.read("/assets");
    const { holdings, nisa, balances } = predictAssets(this.account);
    mustList("Holdings", assets.holdings, holdings);
    mustHold("Balances", assets, balances);
    mustList(
      "Allowances",
      assets.nisa.filter(({ year }) => year === nisa[0].year),
      nisa,
    );
  }

  async checkHistory() {
    const { account } = this;
    const plans = await this.readAll("/plans");
    for (const plan of account.plans) {
      mustList(
        `Runs of plan ${plan.id}`,
        await this.readAll(`/plans/${plan.id}/runs`),
        plan.runs.map(predictRun),
      );
    }
    mustList(
      "Plans",
      plans,
      account.plans.map((plan) => ({ id: plan.id, ...predictPlan(account, plan) })),
    );
    const paid = account.payouts.filter(({ day }) => day <= dayAt(account.now));
    mustList("Dividends", await this.readAll("/dividends"), paid.map(predictPayout));
    mustList(
      "Orders",
      await this.readAll("/orders"),
      account.orders.map((order) => predictOrder(account, order)),
    );
  }
}
