import * as latePrices from "@kotsubu/core/book/late-prices";
import * as units from "@kotsubu/core/funds/units";
import * as allowance from "@kotsubu/core/nisa/allowance";
import * as withholding from "@kotsubu/core/tax/withholding";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { serverForTest } from "../platform/support";
import { Disagreement } from "./compare";
import { simulate, SIMULATION_SETTINGS } from "./simulate";

function replace(module, name: string, faulty) {
  const sound = module[name];
  const spy = vi.spyOn(module, name).mockImplementation(faulty(sound));
  onTestFinished(() => spy.mockRestore());
}

const FAULTS = {
  "units are always rounded down": () =>
    replace(units, "unitsFor", () => (yen, nav) => Math.floor((yen * 10_000) / nav)),

  "a loss refunds no tax": () =>
    replace(withholding, "withholdingYen", (sound) => (year, gainYen) => Math.max(0, sound(year, gainYen))),

  "the allowance is one yen too large": () =>
    replace(
      allowance,
      "remainingAllowanceYen",
      (sound) =>
        (...terms) =>
          sound(...terms) + 1,
    ),

  "a distribution does not wait for an order's late NAV": () =>
    replace(latePrices, "noteUnpriced", () => () => {}),

  async "request IDs are not stored"({ db }) {
    await sql`create function forget() returns trigger language plpgsql as 'begin return null; end'`.execute(
      db,
    );
    await sql`create trigger forget before insert on requests for each row execute function forget()`.execute(
      db,
    );
  },
};

// The same seed and size as the ordinary run, which passes without them.
test.for(Object.keys(FAULTS))("the simulation notices when %s", async (fault) => {
  const server = await serverForTest(SIMULATION_SETTINGS);
  await FAULTS[fault](server.context);
  await expect(simulate({ seed: 1, memberCount: 3, pace: 3, server })).rejects.toThrow(Disagreement);
});
