import { expect } from "vitest";
import { loadBooks } from "../../src/ledger/load";
import { saveBooks } from "../../src/ledger/save";
import { isStaleWrite } from "../../src/ledger/save-sql";
import { planning, test } from "./support";

/** Three savers with two plans each, and a way to read their books. */
async function threeSavers(start) {
  const server = await start("2027-01-08 10:00");
  await server.addInstrument("FUND", { tsumitate: true }, { "2027-01-07": 10_000 });
  for (let saver = 0; saver < 3; saver++) {
    const member = await server.newMember({ cashYen: 10_000 });
    for (const name of ["Home", "Trip"])
      await member.post("/plans", planning({ goal: { name, targetYen: 50_000 } }));
  }
  const { context } = server;
  const accounts = await context.db.selectFrom("accounts").select("id").orderBy("id").execute();
  const wanted = accounts.map(({ id }) => ({ accountId: id, now: 0, whole: true }));
  return { db: context.db, read: async () => (await loadBooks(context, context.db, wanted)).loaded };
}

const booksOf = (loaded) => loaded.map(({ book }) => book);

test("books saved together each keep their own changes, and lose nothing else", async ({ start }) => {
  const { db, read } = await threeSavers(start);
  const loaded = await read();
  const [first, second, third] = booksOf(loaded);
  first.plans[1].goal = null;
  first.account.dueAt = null;
  second.plans[0].amountYen = 300;
  second.account.cashWarned = true;
  third.plans[0].goal = { name: 'NULL, "{a}" \\ 𠮷\n', targetYen: 1_000 };
  third.plans[1].resumeOn = "2027-02-01";
  await saveBooks(db, loaded);

  for (const { account } of booksOf(loaded)) account.version += 1;
  expect(booksOf(await read())).toEqual(booksOf(loaded));
});

test("one stale book keeps all that are saved with it from being written", async ({ start }) => {
  const { db, read } = await threeSavers(start);
  const stale = await read();
  await saveBooks(db, [(await read())[2]]);
  const before = booksOf(await read());
  for (const { plans } of booksOf(stale)) plans[0].amountYen = 300;
  expect(await saveBooks(db, stale).then(() => false, isStaleWrite)).toBe(true);
  expect(booksOf(await read())).toEqual(before);
});
