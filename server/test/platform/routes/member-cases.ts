import { randomUUID } from "node:crypto";
import {
  ANSWERS,
  answerConsent,
  apply,
  brokerLogin,
  completeDraft,
  newcomer,
  PASSWORD,
} from "../../support/accounts";
import { drawnId } from "../../support/id-photo";
import { codeFrom, turnOnTwoStep } from "../../support/two-step";
import type { Cases } from "./scene";

const byNewcomer =
  (body) =>
  async ({ server }) => ({ by: await newcomer(server), body });

async function begunConsent(server) {
  const by = await newcomer(server);
  const { consentId, consentUrl } = await by.post("/broker/link", await brokerLogin(server));
  return {
    by,
    consentUrl,
    params: { id: consentId, ticket: new URL(consentUrl).pathname.split("/").at(-1) },
  };
}

async function aDraft({ server, secrets }) {
  const by = await newcomer(server);
  await completeDraft(server, by);
  secrets.push(by.loginId, ANSWERS.address, ANSWERS.phone);
  return { by };
}

const anApplication = async ({ server }) => ({
  params: { id: (await apply(server, await newcomer(server))).id },
});

async function aPhoto({ server }) {
  const body = new FormData();
  body.append("photo", new Blob([await drawnId().jpeg().toBuffer()]), "id.jpg");
  return { by: await newcomer(server), body };
}

const aboutNewcomer = async ({ server }) => ({ body: { member: (await newcomer(server)).loginId } });

export const MEMBER_CASES: Cases = {
  "POST /auth/sign-up": [
    "anyone",
    () => ({ body: { loginId: randomUUID(), password: PASSWORD, displayName: "New" } }),
  ],
  "POST /auth/sign-in": [
    "anyone",
    async ({ server }) => ({ body: { loginId: (await newcomer(server)).loginId, password: PASSWORD } }),
  ],
  "POST /auth/sign-out": ["member"],
  "POST /auth/sign-out-everywhere": ["member"],
  "POST /auth/password": [
    "member",
    byNewcomer({ currentPassword: PASSWORD, newPassword: "another quiet jar" }),
  ],
  "POST /auth/two-step/key": ["member", byNewcomer({ password: PASSWORD })],
  "POST /auth/two-step/on": [
    "member",
    async ({ server }) => {
      const by = await newcomer(server);
      const { key } = await by.post("/auth/two-step/key", { password: PASSWORD });
      return { by, body: { password: PASSWORD, oneTimeCode: codeFrom(key) } };
    },
  ],
  "POST /auth/two-step/off": [
    "member",
    async ({ server }) => {
      const by = await turnOnTwoStep(await newcomer(server));
      return { by, body: { password: PASSWORD, oneTimeCode: by.recoveryCodes[0] } };
    },
  ],
  "GET /auth/sessions": ["member"],
  "DELETE /auth/sessions/:id": [
    "member own",
    async ({ owner }) => ({ params: { id: (await owner.get("/auth/sessions")).items[0].id } }),
  ],
  "POST /auth/password-reset": [
    "anyone",
    async (scene) => {
      const { resetCode } = await scene.server.operator.post(
        "/operator/access/reset-code",
        (await aboutNewcomer(scene)).body,
      );
      return { body: { resetCode, newPassword: "another quiet jar" } };
    },
  ],
  "POST /operator/access/reset-code": ["operator", aboutNewcomer],
  "POST /operator/access/sign-out": ["operator", aboutNewcomer],
  "POST /operator/access/remove-two-step": [
    "operator",
    async ({ server }) => ({ body: { member: (await turnOnTwoStep(await newcomer(server))).loginId } }),
  ],
  "GET /me": ["member", aDraft],
  "PATCH /me": ["member", () => ({ body: { displayName: "Aki", bio: "Saving a little" } })],
  "POST /me/delete": ["member", byNewcomer({ password: PASSWORD })],
  "GET /inbox": ["member"],
  "POST /inbox/read": ["member", () => ({ body: { upToId: 1 } })],

  "POST /broker/link": [
    "member",
    async ({ server }) => ({ by: await newcomer(server), body: await brokerLogin(server) }),
  ],
  "DELETE /broker/link": ["holder"],
  "GET /broker/consents/:id": ["member own", ({ server }) => begunConsent(server)],
  "GET /firm/consent/:ticket": ["anyone", ({ server }) => begunConsent(server)],
  "POST /firm/consent/:ticket": [
    "anyone",
    async ({ server }) => ({ ...(await begunConsent(server)), body: { answer: "allow" } }),
  ],
  "GET /broker/consents/:id/return": [
    "anyone",
    async ({ server }) => {
      const consent = await begunConsent(server);
      await answerConsent(consent.consentUrl, "allow", "manual");
      return consent;
    },
  ],
  "POST /practice/logins": ["operator", () => ({ body: { loginId: randomUUID(), password: PASSWORD } })],
  "POST /operator/members/:id/expire-link": ["operator", ({ owner }) => ({ params: { id: owner.userId } })],

  "GET /application": ["member", aDraft],
  "GET /application/status": ["member", aDraft],
  "PATCH /application": ["member", byNewcomer(ANSWERS)],
  "PUT /application/photo": ["member", aPhoto],
  "POST /application/submit": ["member", aDraft],
  "GET /operator/applications": ["operator"],
  "GET /operator/applications/:id": ["operator", anApplication],
  "GET /operator/applications/:id/photo": ["operator", anApplication],
  "POST /operator/applications/:id/decision": [
    "operator",
    async (scene) => ({ ...(await anApplication(scene)), body: { status: "approved" } }),
  ],
};
