import { expect, vi } from "vitest";
import { withRequestId } from "../support/client";
import { connectSocket } from "../support/socket";
import { buying, planning, test } from "./support";

test("a member's own order, deposit and plan change reach their other device, and nobody else's", async ({
  start,
}) => {
  const server = await start("2027-01-08 10:00");
  await server.addInstrument("FUND", { tsumitate: true }, { "2027-01-07": 10_000 });
  const [me, stranger] = [await server.newMember({ cashYen: 1_000 }), await server.newMember()];
  await server.context.events.flush();
  const mine = await connectSocket(server.url, me.token);
  const strangers = await connectSocket(server.url, stranger.token);
  async function change(path, body?) {
    mine.heard.length = 0;
    const reply = await me.post(path, body);
    await mine.hear("account.changed");
    return reply;
  }
  await change("/orders", buying("FUND", { amountYen: 100 }));
  await change("/deposits", withRequestId({ amountYen: 500 }));
  const plan = await change("/plans", planning());
  await change(`/plans/${plan.id}/pause`);
  expect(strangers.heard).toEqual([{ type: "ready" }]);
});

test("changes that come close together are told in one event", async ({ start }) => {
  const { events } = (await start("2027-01-08 10:00")).context;
  const told = vi.spyOn(events, "tellMembers");
  for (const userId of ["aki", "ren", "aki"]) events.accountChangedSoon(userId);
  await events.flush();
  expect(told.mock.calls).toEqual([[["aki", "ren"], { type: "account.changed" }]]);
});
