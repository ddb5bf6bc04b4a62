import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { get } from "node:https";
import { join } from "node:path";
import { endpoint } from "@kotsubu/core/api/endpoint";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { z } from "zod";
import { MAX_NESTING } from "../../src/http/input";
import { route } from "../../src/http/route";
import { networkOf } from "../../src/limits/network";
import { countAttempt } from "../../src/limits/strict";
import { checkReplies } from "../support/replies";
import { startTestServer } from "../support/server";
import { appForTest, folderForTest, serverForTest, signUp, storageForTest } from "./support";

const server = await startTestServer();
afterAll(server.stop);

async function postText(path, body, headers = { "content-type": "application/json" }) {
  const response = await fetch(server.url + path, { method: "POST", headers, body });
  return { status: response.status, ...(await response.json()) };
}

function stopRealClock() {
  const clock = vi.spyOn(Date, "now").mockReturnValue(Math.floor(Date.now() / 60_000) * 60_000 + 45_000);
  onTestFinished(() => clock.mockRestore());
  return clock;
}

describe("input", () => {
  test.each([
    ['{"loginId":5,"password":"x"}', "loginId: Invalid input: expected string, received number"],
    ["", "loginId: Invalid input: expected string, received undefined"],
    ["[]", "body: Invalid input: expected object"],
    ['{"loginId":', "not valid JSON"],
    ['{"__proto__":{"role":"moderator"}}', "not valid JSON"],
    ['{"loginId":"a\\u0000b","password":"x"}', "a NUL or a broken character"],
    ['{"loginId":"\\ud83d","password":"x"}', "a NUL or a broken character"],
    [`{"x":${"[".repeat(MAX_NESTING)}${"]".repeat(MAX_NESTING)}}`, "nested more than 16 deep"],
  ])("the body %s is a 400 that names the cause", async (body, cause) => {
    expect(await postText("/auth/sign-in", body)).toMatchObject({
      status: 400,
      code: "malformed",
      error: expect.stringContaining(cause),
    });
  });

  test.each(["application/json", "application/x-www-form-urlencoded"])(
    "an empty body sent as %s is no body",
    async (type) => {
      const { token } = await signUp(server, `empty${type.length}`);
      const headers = { "content-type": type, authorization: `Bearer ${token}` };
      expect(await postText("/auth/sign-out", "", headers)).toEqual({ status: 200, ok: true });
    },
  );

  test("a broken address and a type that is not read get coded errors", async () => {
    expect(await postText("/auth/%E0%A4%A", "{}")).toMatchObject({ status: 400, code: "malformed" });
    expect(await postText("/auth/sign-in", "<a/>", { "content-type": "text/xml" })).toMatchObject({
      status: 400,
      error: expect.stringContaining("application/json"),
    });
  });
});

describe("rates", () => {
  test("are per member, follow the real clock, and spare the operator", async () => {
    const own = await serverForTest({ MEMBER_REQUESTS_PER_MINUTE: "3", VISITOR_REQUESTS_PER_MINUTE: "2" });
    const clock = stopRealClock();
    const [aki, ren] = [await signUp(own, "akiko"), await signUp(own, "renji")];
    for (let n = 0; n < 3; n++) await own.as(aki.token).get("/me");
    await own.context.clock.moveTo(Date.parse("2027-02-01T10:00:00+09:00"));

    const refused = await fetch(`${own.url}/me`, { headers: { authorization: `Bearer ${aki.token}` } });
    expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "15"]);
    expect((await own.as(ren.token).send("GET", "/me")).status).toBe(200);
    expect((await own.visitor.send("GET", "/service")).status).toBe(429);
    expect((await own.as("guess").send("GET", "/me")).status).toBe(429);
    expect((await own.operator.send("GET", "/service")).status).toBe(200);

    clock.mockReturnValue(Date.now() + 15_000);
    expect((await own.as(aki.token).send("GET", "/me")).status).toBe(200);
  });

  test.each([
    [undefined, [200, 429]],
    ["127.0.0.1", [200, 200]],
  ])("with TRUSTED_PROXY=%s, two forwarded addresses get %j", async (TRUSTED_PROXY, statuses) => {
    const own = await serverForTest({ TRUSTED_PROXY, VISITOR_REQUESTS_PER_MINUTE: "1" });
    stopRealClock();
    const statusFor = async (address) =>
      (await fetch(`${own.url}/service`, { headers: { "x-forwarded-for": address } })).status;
    expect([await statusFor("192.0.2.1"), await statusFor("192.0.2.2")]).toEqual(statuses);
  });

  test("one IPv6 line counts as one visitor", () => {
    expect(networkOf("2001:db8:0:1::1")).toBe(networkOf("2001:db8:0:1:ffff::2"));
    expect(networkOf("2001:db8:0:1::1")).not.toBe(networkOf("2001:db8:0:2::1"));
    expect(networkOf("::ffff:192.0.2.1")).toBe("192.0.2.1");
  });

  test("a strict limit lets exactly its number through a burst, until its window ends", async () => {
    const clock = stopRealClock();
    const attempt = () => countAttempt(server.context.db, { key: "burst", limit: 5, windowMs: 1000 });
    const outcomes = await Promise.allSettled(Array.from({ length: 20 }, attempt));
    expect(outcomes.filter(({ status }) => status === "fulfilled")).toHaveLength(5);
    clock.mockReturnValue(Date.now() + 1000);
    await expect(attempt()).resolves.toBeUndefined();
  });
});

test("replies are not cached, sniffed or framed elsewhere, and pages run only our scripts", async () => {
  const { headers } = await fetch(`${server.url}/service`);
  expect(Object.fromEntries(headers)).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
    "referrer-policy": "no-referrer",
    "content-security-policy": expect.stringMatching(/^default-src 'self';.*frame-ancestors 'self'$/),
  });
  expect(headers.get("content-security-policy")).not.toContain("script-src");
});

test("the web app's folder cannot be left", async () => {
  const response = await server.app.inject("/app/assets/..%2f..%2f..%2fpackage.json");
  expect(response.statusCode).toBe(400);
});

test("serves HTTPS with the certificate given", async () => {
  const folder = folderForTest();
  const [TLS_CERT_FILE, TLS_KEY_FILE] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const request = "req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...request.split(" "), "-out", TLS_CERT_FILE, "-keyout", TLS_KEY_FILE], {
    stdio: "pipe",
  });
  const { url } = await serverForTest({ TLS_CERT_FILE, TLS_KEY_FILE });
  const [response] = await once(get(`${url}/health`, { ca: readFileSync(TLS_CERT_FILE) }), "response");
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers["strict-transport-security"]).toContain("max-age=31536000");
});

test("OpenAPI describes every declared route", async () => {
  const { paths, components } = await server.visitor.get("/openapi.json");
  for (const { declared } of server.app.routeList
    .map(({ config }) => config)
    .filter((config) => config.declared)) {
    expect(paths[declared.path.replace(/:(\w+)/g, "{$1}")][declared.method.toLowerCase()].summary).toBe(
      declared.summary,
    );
  }
  const { requestBody, responses } = paths["/auth/sign-in"].post;
  expect(requestBody.content["application/json"].schema.required).toEqual(["loginId", "password"]);
  expect(responses[200].content["application/json"].schema.required).toContain("token");
  expect(responses.default.content["application/json"].schema.$ref).toBe("#/components/schemas/Refusal");
  expect(Object.keys(paths["/operator/listings"].post.requestBody.content)).toEqual(["text/csv"]);
  expect(Object.keys(paths["/operator/metrics"].get.responses[200].content)).toEqual(["text/plain"]);
  expect(components.schemas.Refusal.properties.code.enum).toContain("signed_out");
});

test("test servers catch a reply with a field that was not declared", async () => {
  const app = await appForTest(await storageForTest());
  const declared = endpoint({
    method: "GET",
    path: "/leak",
    access: "anyone",
    summary: "",
    response: z.object({ name: z.string() }),
  });
  route(app, declared, () => ({ name: "Aki", passwordHash: "secret" }));
  checkReplies(app);
  expect((await app.inject("/leak")).statusCode).toBe(500);
});
