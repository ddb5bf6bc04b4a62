import { hash, randomBytes } from "node:crypto";
import { showPracticeConsent } from "@kotsubu/core/api/link";
import type { Linking } from "../firm/linking";
import { keysOfOwnAccounts, signInAtPracticeFirm } from "./logins";

export const PRACTICE_LINKING: Linking = {
  signIn: signInAtPracticeFirm,

  accountsOnlyOpenedBy: async (db, userId) =>
    (await keysOfOwnAccounts(db, userId)).map(({ accountId }) => accountId),

  async askConsent(trx, { look, ...request }) {
    const ticket = randomBytes(32).toString("base64url");
    await trx
      .insertInto("practiceConsents")
      .values({ ticketHash: hash("sha256", ticket), ...request })
      .execute();
    return `${showPracticeConsent.path.replace(":ticket", ticket)}?${new URLSearchParams(look)}`;
  },

  async consentOutcome(trx, consentId) {
    const { accountId, allowed } = await trx
      .selectFrom("practiceConsents")
      .selectAll()
      .where("consentId", "=", consentId)
      .executeTakeFirstOrThrow();
    if (allowed === null) return "waiting";
    return allowed ? { accountId } : "refused";
  },
};
