import { hash } from "node:crypto";
import formbody from "@fastify/formbody";
import {
  answerPracticeConsent,
  createPracticeLogin,
  showPracticeConsent,
  type Look,
} from "@kotsubu/core/api/link";
import { loginIdRefusal } from "@kotsubu/core/members/rules";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance, FastifyReply } from "fastify";
import { readConsent } from "../accounts/link/consent";
import { renderOutcome, renderPage } from "../accounts/link/page";
import { accountNumberOf } from "../accounts/links";
import { route } from "../http/route";
import { openPracticeLogin } from "./logins";

const WORDS = {
  en: {
    title: "Link this account to Kotsubu?",
    firm: "Practice Securities, account",
    rights: [
      "See its balances, holdings and history",
      "Place your orders and run your plans",
      "Make the deposits and withdrawals that you ask for",
    ],
    note: "This is a practice firm, and no real money is involved. You can unlink in Settings at any time.",
    allow: "Allow",
    deny: "Do not allow",
  },
  ja: {
    title: "この口座をKotsubuと連携しますか？",
    firm: "練習用証券　口座番号",
    rights: ["残高、保有商品、履歴の表示", "注文とつみたての実行", "ご自身が指示した入金と出金"],
    note: "練習用の証券会社です。実際のお金は動きません。連携はいつでも設定から解除できます。",
    allow: "許可する",
    deny: "許可しない",
  },
};

function renderConsent(reply: FastifyReply, look: Look, accountId: number): string {
  const { title, firm, rights, note, allow, deny } = WORDS[look.language];
  const body = `<p>${firm} ${accountNumberOf(accountId)}</p>
<ul>${rights.map((right) => `<li>${right}</li>`).join("")}</ul><p>${note}</p>
<form method="post"><button name="answer" value="allow">${allow}</button><button name="answer" value="deny">${deny}</button></form>`;
  return renderPage(reply, look, title, body);
}

export async function practiceLinkingRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const { db } = context;

  route(app, createPracticeLogin, async ({ body }) => {
    const refusal = loginIdRefusal(body.loginId);
    if (refusal) throw new Refusal(refusal);
    return { brokerAccountId: accountNumberOf(await openPracticeLogin(context, body)) };
  });

  route(app, showPracticeConsent, async ({ params, query, reply }) => {
    const ticket = await db
      .selectFrom("practiceConsents")
      .selectAll()
      .where("ticketHash", "=", hash("sha256", params.ticket))
      .executeTakeFirst();
    const isOpen =
      ticket?.allowed === null && (await readConsent(db, ticket.consentId))?.status === "waiting";
    return isOpen
      ? renderConsent(reply, query, ticket.accountId)
      : renderOutcome(reply.status(404), query, "failed");
  });

  // In a scope of its own, so that no other route reads a browser's forms.
  await app.register(async (scope) => {
    await scope.register(formbody);
    route(scope, answerPracticeConsent, async ({ params, query, body, reply }) => {
      const answered = await db
        .updateTable("practiceConsents")
        .set({ allowed: body.answer === "allow" })
        .where("ticketHash", "=", hash("sha256", params.ticket))
        .where("allowed", "is", null)
        .returning("returnPath")
        .executeTakeFirst();
      if (!answered) return renderOutcome(reply.status(404), query, "failed");
      reply.status(303).header("location", answered.returnPath);
      return "";
    });
  });
}
