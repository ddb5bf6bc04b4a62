import { least, most, total } from "./sums";

const ANNUAL = { tsumitate: 1_200_000n, growth: 2_400_000n };

/** One member's money as the rules describe it. `saw` is told of the rare situations that come up. */
export class Account {
  cash = 0n;
  paidIn = 0n;
  /** Sale proceeds and dividends, each with the day on which it becomes cash. */
  owed: { day: number; yen: bigint; isSale: boolean }[] = [];
  holdings = new Map<string, { instrument; frame; units; cost; principal }>();
  years = new Map<number, { used; freed; gain: bigint; tax: bigint }>();
  open = [];
  orders = [];
  plans = [];
  payouts = [];
  takesCash = new Set<string>();
  acknowledged = new Set<string>();
  /** How many of each fund's distributions have passed. */
  paidCounts: Record<string, number> = {};

  constructor(
    public now: number,
    readonly saw: (situation: string) => void,
  ) {}

  year(year: number) {
    const none = () => ({ tsumitate: 0n, growth: 0n, taxable: 0n });
    if (!this.years.has(year)) this.years.set(year, { used: none(), freed: none(), gain: 0n, tax: 0n });
    return this.years.get(year)!;
  }

  holding(instrument, frame: string) {
    const key = `${instrument.code} ${frame}`;
    if (!this.holdings.has(key)) {
      const empty = { units: 0n, cost: 0n, principal: 0n };
      this.holdings.set(key, { instrument, frame, ...empty });
    }
    return this.holdings.get(key)!;
  }

  holdingsOf(instrument) {
    return [...this.holdings.values()].filter((held) => held.instrument === instrument && held.units > 0n);
  }

  get held() {
    return total(this.open.filter(({ side }) => side === "buy").map(({ gross, fee }) => gross + fee));
  }

  get buyingPower() {
    return this.cash - this.held;
  }

  unsold({ instrument, frame, units }) {
    const sales = this.open.filter(
      (o) => o.side === "sell" && o.instrument === instrument && o.frame === frame,
    );
    return units - total(sales.map((sale) => sale.units));
  }

  /** Book cost as it counts in `year`: sales give theirs back only from the year after. */
  lifetime(year: number, frames: string[]) {
    let yen = 0n;
    for (const [each, { used, freed }] of this.years)
      for (const frame of frames)
        yen += (each <= year ? used[frame] : 0n) - (each < year ? freed[frame] : 0n);
    return yen;
  }

  /** What is left under each limit. December's orders can already have used next year's room. */
  rooms(frame: string, year: number) {
    const under = (cap: bigint, frames: string[]) =>
      cap - most(this.lifetime(year, frames), this.lifetime(year + 1, frames));
    return {
      [`${frame} annual limit`]: ANNUAL[frame] - this.year(year).used[frame],
      "lifetime limit": under(18_000_000n, ["tsumitate", "growth"]),
      ...(frame === "growth" && { "growth lifetime limit": under(12_000_000n, ["growth"]) }),
    };
  }

  room(frame: string, year: number) {
    return most(0n, least(...Object.values(this.rooms(frame, year))));
  }

  fits(frame: string, year: number, yen: bigint) {
    if (frame === "taxable") return true;
    const passed = Object.entries(this.rooms(frame, year)).filter(([, room]) => yen > room);
    if (passed.length === 1) this.saw(passed[0][0]);
    return passed.length === 0;
  }
}
