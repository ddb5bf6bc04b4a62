import { DONE } from "@kotsubu/core/api/common";
import { newAuthenticatorKey, turnOffTwoStep, turnOnTwoStep } from "@kotsubu/core/api/security";
import { Refusal } from "@kotsubu/core/refusal";
import type { FastifyInstance } from "fastify";
import { route } from "../http/route";
import { confirmCredentials } from "./confirm";
import { changeCredentials, type Credentials, requireCredentials } from "./credentials";
import {
  activateSecondStep,
  makeAuthenticatorKey,
  removeSecondStep,
  spendAuthenticatorCode,
} from "./second-step";
import type { Member } from "./sessions";

export function twoStepRoutes(app: FastifyInstance): void {
  const { context } = app;

  async function confirmWhileOff(member: Member, password: string): Promise<Credentials> {
    const stored = await requireCredentials(context.db, member.id);
    if (stored.twoStep) throw new Refusal("two_step_already_on");
    await confirmCredentials(context, member, stored, { password });
    return stored;
  }

  route(app, newAuthenticatorKey, async ({ member, body }) =>
    makeAuthenticatorKey(context, await confirmWhileOff(member, body.password)),
  );

  route(app, turnOnTwoStep, async ({ member, body: { password, oneTimeCode = "" } }) => {
    const proved = await confirmWhileOff(member, password);
    const sealedKey = await spendAuthenticatorCode(context, member.id, oneTimeCode, member.tokenHash);
    const change = { proved, kind: "two_step_on", keptTokenHash: member.tokenHash } as const;
    return {
      recoveryCodes: await changeCredentials(context, change, (trx) =>
        activateSecondStep(trx, member.id, sealedKey),
      ),
    };
  });

  route(app, turnOffTwoStep, async ({ member, body }) => {
    const proved = await requireCredentials(context.db, member.id);
    await confirmCredentials(context, member, proved, body);
    const change = { proved, kind: "two_step_off", keptTokenHash: member.tokenHash } as const;
    await changeCredentials(context, change, (trx) => removeSecondStep(trx, member.id));
    return DONE;
  });
}
