import { randomUUID } from "node:crypto";
import { drawnId } from "./id-photo";
import type { TestServer } from "./server";

export const PASSWORD = "a quiet savings jar";

export const ANSWERS = {
  familyName: "見本",
  givenName: "花子",
  familyKana: "ミホン",
  givenKana: "ハナコ",
  birthDate: "1990-01-02",
  postcode: "100-0001",
  address: "東京都千代田区千代田1-1",
  building: "",
  phone: "09012345678",
  occupation: "employee",
  experience: "none",
  wantsNisa: true,
};

/** A member with a password and no account. */
export async function newcomer(server: TestServer, loginId: string = randomUUID()) {
  const reply = await server.visitor.post("/auth/sign-up", {
    loginId,
    password: PASSWORD,
    displayName: "Newcomer",
  });
  return {
    ...server.as(reply.token),
    loginId,
    token: reply.token,
    userId: reply.user.id,
    deviceKey: reply.deviceKey,
  };
}
export type Newcomer = Awaited<ReturnType<typeof newcomer>>;

export async function brokerLogin(server: TestServer, terms = {}) {
  const login = { loginId: randomUUID(), password: "the firm's own password" };
  await server.operator.post("/practice/logins", { ...login, ...terms });
  return login;
}

/** Presses a button on the consent page and follows its redirect, as a browser does. */
export function answerConsent(consentUrl: string, answer = "allow", redirect: RequestRedirect = "follow") {
  return fetch(consentUrl, { method: "POST", body: new URLSearchParams({ answer }), redirect });
}

export async function link(member: Newcomer, login: { loginId: string; password: string }) {
  await answerConsent((await member.post("/broker/link", login)).consentUrl);
  return (await member.get("/me")).link;
}

export async function sendPhoto(server: TestServer, member: { token: string }, bytes: Uint8Array) {
  const body = new FormData();
  body.append("photo", new Blob([bytes]), "id.jpg");
  const response = await fetch(`${server.url}/application/photo`, {
    method: "PUT",
    headers: { authorization: `Bearer ${member.token}` },
    body,
  });
  return { status: response.status, body: await response.json() };
}

let legiblePhoto: Promise<Buffer>;

export async function completeDraft(server: TestServer, member: Newcomer, answers = {}) {
  await member.patch("/application", { ...ANSWERS, ...answers });
  await sendPhoto(server, member, await (legiblePhoto ??= drawnId().jpeg().toBuffer()));
}

export async function apply(server: TestServer, member: Newcomer, answers = {}) {
  await completeDraft(server, member, answers);
  const { id } = await member.post("/application/submit");
  return {
    id,
    decide: (verdict: object) =>
      server.operator.send("POST", `/operator/applications/${id}/decision`, verdict),
  };
}
