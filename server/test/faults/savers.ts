import { expect } from "vitest";
import { at, dayNamed, instantAt, isBusinessDay, nameOf } from "../simulation/model/calendar";
import { readAll, withRequestId } from "../support/client";
import { runCommand } from "../support/program";

const FIRST_DAY = dayNamed("2027-01-08");
const OPENING_YEN = 1_000_000_000;
const PLAN_YEN = 100;
const BUSY_COUNT = 8;

export const SAVERS_SETTINGS = {
  PRACTICE_NOW: instantAt(at(FIRST_DAY, 22)),
  MEMBER_REQUESTS_PER_MINUTE: "1000000",
};

const businessDays = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, n) => from + n).filter(isBusinessDay);
const sum = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0);
const amountsOf = (records) => records.map(({ amountYen }) => amountYen).sort((a, b) => a - b);

async function inGroups(items, work) {
  for (let from = 0; from < items.length; from += 20)
    await Promise.all(items.slice(from, from + 20).map(work));
}

/** Whether it was acknowledged. No answer and a 503 are the only other outcomes allowed. */
async function tryToPost(client, path: string, body: object) {
  const answer = await client.send("POST", path, body).catch(() => undefined);
  if (answer && answer.status !== 200)
    expect(answer).toMatchObject({ status: 503, body: { code: "unavailable" } });
  return answer?.status === 200;
}

/**
 * Members with a daily plan each, of whom a few also deposit, withdraw and buy without pause. Like phones, they
 * send a request again only if it was not acknowledged. Every amount is different, so each can be told apart.
 */
export class Savers {
  acknowledgedCount = 0;
  private today = FIRST_DAY;
  private nextYen = PLAN_YEN + 1;
  private members = [];

  static async join(server, count: number, { withoutNav = "" } = {}) {
    const days = businessDays(FIRST_DAY, FIRST_DAY + 3_000)
      .map(nameOf)
      .filter((day) => day !== withoutNav);
    // At this NAV a yen buys a unit.
    await server.addInstrument("FUND", {}, Object.fromEntries(days.map((day) => [day, 10_000])));
    const savers = new Savers();
    await inGroups([...Array(count)], async () => {
      const member = await server.newMember({ cashYen: OPENING_YEN });
      const terms = { fundCode: "FUND", amountYen: PLAN_YEN, frequency: "daily", account: "nisa" };
      const plan = await member.post("/plans", withRequestId({ ...terms, acceptProspectus: true }));
      savers.members.push({ token: member.token, planId: plan.id, done: [], unanswered: undefined });
    });
    return savers;
  }

  private newRequest() {
    const amountYen = this.nextYen++;
    const [path, terms] = [
      ["/deposits", {}],
      ["/withdrawals", { password: "" }],
      ["/orders", { code: "FUND", side: "buy", account: "taxable" }],
    ][amountYen % 3];
    return { path, body: withRequestId({ ...terms, amountYen }) };
  }

  private async sendOne(server, member) {
    const request = (member.unanswered ??= this.newRequest());
    if (!(await tryToPost(server.as(member.token), request.path, request.body))) return false;
    member.done.push(request);
    member.unanswered = undefined;
    this.acknowledgedCount++;
    return true;
  }

  /** Each busy member goes on until a request fails, or for `mostEach` requests. Gives whether any failed. */
  async trade(server, mostEach = 2_000) {
    const failures = this.members.slice(0, BUSY_COUNT).map(async (member) => {
      for (let left = mostEach; left > 0; left--) if (!(await this.sendOne(server, member))) return true;
      return false;
    });
    return (await Promise.all(failures)).includes(true);
  }

  get now() {
    return instantAt(at(this.today, 22));
  }

  /** Moves to the night of the next business day. Gives whether the server said that all had run. */
  passDay(server) {
    [this.today] = businessDays(this.today + 1, this.today + 12);
    return tryToPost(server.operator, "/practice/clock", { now: this.now });
  }

  /** Resends what is unanswered, then finds every request and every day's run exactly once. */
  private async mustBeWhole(server) {
    for (const member of this.members.filter(({ unanswered }) => unanswered))
      expect(await this.sendOne(server, member)).toBe(true);
    expect(await this.passDay(server)).toBe(true);
    const runDays = businessDays(FIRST_DAY + 1, this.today)
      .map(nameOf)
      .reverse();
    await inGroups(this.members, async ({ token, planId, done }) => {
      const { get } = server.as(token);
      const sent = (wanted: string) =>
        amountsOf(done.filter(({ path }) => path === wanted).map(({ body }) => body));
      const [deposits, withdrawals, buys] = [
        [...sent("/deposits"), OPENING_YEN],
        sent("/withdrawals"),
        sent("/orders"),
      ];
      const runs = await readAll(get, `/plans/${planId}/runs`);
      expect(runs.map(({ date, outcome }) => [date, outcome])).toEqual(runDays.map((day) => [day, "bought"]));
      if (done.length > 0) {
        const transfers = await readAll(get, "/transfers");
        expect(amountsOf(transfers.filter(({ kind }) => kind === "deposit"))).toEqual(deposits);
        expect(amountsOf(transfers.filter(({ kind }) => kind === "withdrawal"))).toEqual(withdrawals);
        expect(amountsOf(await readAll(get, "/orders"))).toEqual([...runDays.map(() => PLAN_YEN), ...buys]);
      }
      const totalYen = sum(deposits) - sum(withdrawals);
      const buyingPowerYen = totalYen - sum(buys) - runDays.length * PLAN_YEN;
      expect(await get("/assets")).toMatchObject({ totalYen, buyingPowerYen, heldYen: 0 });
    });
  }

  /** The last step of each test. It ends the server, which would hold an embedded database's lock. */
  async mustVerify(server, environment: object) {
    await this.mustBeWhole(server);
    await server.kill();
    expect(await runCommand(["verify"], environment)).toEqual({
      code: 0,
      output: expect.stringContaining(`Accounts checked: ${this.members.length}.`),
    });
  }
}
