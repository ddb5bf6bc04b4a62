import { expect, test } from "vitest";
import { OPERATOR_TOKEN, withRequestId } from "../support/client";
import { connectSocket } from "../support/socket";
import { serverForTest } from "./support";

test("metrics count requests by route, sockets, and orders that wait for a NAV", async () => {
  const server = await serverForTest();
  await server.addInstrument("F1", {}, { "2027-01-07": 10000 });
  const member = await server.newMember({ cashYen: 1000 });
  const order = await member.post(
    "/orders",
    withRequestId({ code: "F1", side: "buy", account: "nisa", amountYen: 100, acceptProspectus: true }),
  );
  await member.get(`/orders/${order.id}`);
  await server.moveClock("2027-01-12T22:00:00+09:00");
  await connectSocket(server.url);

  const response = await fetch(`${server.url}/operator/metrics`, {
    headers: { authorization: `Bearer ${OPERATOR_TOKEN}` },
  });
  expect(response.headers.get("content-type")).toContain("text/plain");
  expect((await response.text()).split("\n")).toEqual(
    expect.arrayContaining([
      "kotsubu_database_up 1",
      "kotsubu_cycle_lag_seconds 0",
      "kotsubu_orders_waiting_for_nav 1",
      "kotsubu_open_sockets 1",
      'kotsubu_request_seconds_count{method="GET",route="/orders/:id",status="200"} 1',
    ]),
  );
});
