import { expect, type Page } from "@playwright/test";
import { brokerLogin, link, newcomer } from "../../server/test/support/accounts";
import { withRequestId } from "../../server/test/support/client";
import type { TestServer } from "../../server/test/support/server";

// The test server's clock starts on Friday 8 January 2027 at 10:00. Monday the 11th is a holiday.
export const FUND = "WORLD";
export const SHARE = "7203";

export async function listFundAndShare(server: TestServer, navs = {}) {
  await server.addInstrument(
    FUND,
    { name: "All-World Index", priceLag: 1, settlementLag: 4, tsumitate: true },
    { "2027-01-07": 30834, ...navs },
  );
  await server.addInstrument(
    SHARE,
    { name: "Hikari Motors", class: "jp_stock", unitSize: 100 },
    { "2027-01-07": 2500 },
  );
}

/** A member with a password, linked to a brokerage account on these terms. */
export async function linkedMember(server: TestServer, terms: object) {
  const member = await newcomer(server);
  await link(member, await brokerLogin(server, terms));
  return member;
}

export function buy(member, order: object) {
  return member.post(
    "/orders",
    withRequestId({ side: "buy", account: "taxable", acceptProspectus: true, ...order }),
  );
}

export function tick(server: TestServer, price: number) {
  return server.operator.post("/practice/prices", { code: SHARE, price });
}

export async function keyIn(page: Page, digits: string) {
  const pad = page.getByRole("group", { name: /Keypad|テンキー/ });
  for (const digit of digits) await pad.getByRole("button", { name: digit, exact: true }).click();
}

export const inFront = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export async function expectText(page: Page, testId: string, ...parts: string[]) {
  for (const part of parts) await expect(inFront(page, testId)).toContainText(part);
}

export const ordersOf = async (member) => (await member.get("/orders")).items;
