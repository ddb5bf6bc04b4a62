import { Agent, request } from "undici";
import { Disagreement } from "./compare";
import { diceFrom, type Dice } from "./dice";
import { FIRST_DAY, inventMarket, LAST_DAY, priceFile, publish, yenOf } from "./market";
import { Member } from "./member";
import { acceptanceOf, at, dayAt, instantAt, nameOf } from "./model/calendar";
import { fillShares, passTime, priceFunds } from "./model/time";

const START = at(FIRST_DAY, 10);
export const SIMULATION_SETTINGS = { PRACTICE_NOW: instantAt(START), MEMBER_REQUESTS_PER_MINUTE: "10000000" };

// Each moment at which something happens, the minute before it, and times in between.
const TIMES = [0, 479, 480, 539, 540, 600, 689, 690, 750, 840, 929, 930, 1080, 1259, 1260, 1439];

/** Visits fall at random, and crowd around year ends, splits and NAVs that are late for a distribution. */
function visitsOf(dice: Dice, market) {
  const visits = new Set<number>();
  for (let day = FIRST_DAY + 1; day <= LAST_DAY; day++) {
    if (market.shares.some(({ splits }) => splits.has(day + 1))) visits.add(at(day, 18));
    if (dice.percent(/12-(2[2-9]|30)$/.test(nameOf(day)) ? 50 : 7))
      do visits.add(at(day, 0, dice.pick(TIMES)));
      while (dice.percent(30));
  }
  return [...visits].sort((a, b) => a - b);
}

async function sendLateNavs({ operator }, dice: Dice, market, accounts, now: number) {
  for (const fund of market.funds) {
    for (const [day, nav] of fund.late) {
      if (at(day, 21) >= now || dice.percent(30)) continue;
      await operator.post(`/operator/instruments/${fund.code}/prices`, priceFile(fund, [[day, nav]]));
      fund.late.delete(day);
      fund.prices.set(day, nav);
      for (const account of accounts) priceFunds(account, market);
    }
  }
}

async function sendTick({ operator }, dice: Dice, market, accounts, now: number) {
  const share = dice.pick(market.shares);
  if (acceptanceOf(share, now) !== now) return;
  const price = ((share.prices.get(dayAt(now)) * BigInt(dice.between(97, 103))) / 100_000n) * 1000n;
  await operator.post("/practice/prices", { code: share.code, price: yenOf(price) });
  share.prices.set(dayAt(now), price);
  share.tickedOn = dayAt(now);
  for (const account of accounts) fillShares(account, [share]);
}

/**
 * Eight years of members' lives against a real server. Each member has dice of their own and touches no
 * other's money, so they act at once and a seed still replays. `pace` is a member's mean operations per visit.
 */
export async function simulate({ seed, memberCount, pace, server, restart = undefined, seen = new Map() }) {
  const dice = diceFrom(seed);
  const market = inventMarket(dice.fork());
  const saw = (situation: string) => void seen.set(situation, (seen.get(situation) ?? 0) + 1);
  // Lighter than fetch, which would take more of the machine than the server does.
  const dispatcher = new Agent();
  for (const instrument of market.all) await publish(server.operator, instrument);
  const members: Member[] = [];
  for (let index = 0; index < memberCount; index++) {
    const headers = {
      authorization: `Bearer ${(await server.newMember()).token}`,
      "content-type": "application/json",
    };
    const send = async (method, path, body) => {
      const answer = await request(server.url + path, { method, headers, body, dispatcher });
      return { status: answer.statusCode, body: await answer.body.json() };
    };
    members.push(new Member(index, dice.fork(), send, { market, now: START, pace, saw }));
  }
  const accounts = members.map(({ account }) => account);

  async function everyone(work: (member: Member) => Promise<void>) {
    const outcomes = await Promise.allSettled(members.map(work));
    const index = outcomes.findIndex(({ status }) => status === "rejected");
    if (index < 0) return;
    const [{ reason }, { account, diary }] = [outcomes[index], members[index]];
    if (!(reason instanceof Disagreement)) throw reason;
    const where = `Seed ${seed}, member ${index}, at ${instantAt(account.now)}.`;
    throw new Disagreement([where, reason.message, "Their last requests:", ...diary].join("\n"));
  }

  const visits = visitsOf(dice, market);
  const restarts = [dice.pick(visits), dice.pick(visits)];
  for (const now of visits) {
    await server.moveClock(instantAt(now));
    for (const account of accounts) passTime(account, market, now);
    if (restart && restarts.includes(now)) {
      server = await restart();
      saw("restart");
    }
    await everyone(async (member) => {
      await member.checkAssets();
      for (let left = member.dice.between(0, 2 * pace); left > 0; left--) {
        await member.act();
        saw("operation");
      }
    });
    await sendLateNavs(server, dice, market, accounts, now);
    if (dice.percent(60)) await sendTick(server, dice, market, accounts, now);
  }
  await everyone((member) => member.checkAssets().then(() => member.checkHistory()));
  await dispatcher.close();
  return seen;
}
