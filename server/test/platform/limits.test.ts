import { MAX_PHOTO_BYTES } from "@kotsubu/core/api/application";
import { MAX_PAGE_SIZE } from "@kotsubu/core/api/common";
import { once } from "node:events";
import { request } from "node:http";
import { expect, test } from "vitest";
import { MAX_BODY_BYTES } from "../../src/http/input";
import { MAX_FILE_BYTES } from "../../src/market/files/table";
import { newcomer, sendPhoto } from "../support/accounts";
import { OPERATOR_TOKEN, withRequestId } from "../support/client";
import { startServerProcess } from "../support/program";
import { storageForTest } from "./support";

const HEAP_CAP = "--max-old-space-size=160";
const MEGABYTE = Buffer.alloc(1024 * 1024, " ");
const ENDLESS_MEGABYTES = 400;

/** Keeps sending, with no length given, until the server answers or hangs up. Gives the megabytes that went. */
async function flood(url: string, method: string, headers: object, opening = "") {
  const upload = request(url, { method, headers, agent: false });
  let stopped = false;
  const stop = Promise.race([once(upload, "response"), once(upload, "close")])
    .catch(() => {})
    .then(() => (stopped = true));
  upload.on("error", () => {}).write(opening);
  let sent = 0;
  while (!stopped && sent++ < ENDLESS_MEGABYTES)
    await Promise.race([stop, new Promise((resolve) => upload.write(MEGABYTE, resolve))]);
  upload.destroy();
  return sent;
}

/** Announces a body and sends none, so the answer cannot have come from reading it. */
async function announce(url: string, bytes: number, type: string) {
  const headers = {
    authorization: `Bearer ${OPERATOR_TOKEN}`,
    "content-type": type,
    "content-length": bytes,
  };
  const upload = request(url, { method: "POST", headers, agent: false });
  upload.on("error", () => {}).flushHeaders();
  const [{ statusCode }] = await once(upload, "response");
  upload.destroy();
  return statusCode;
}

test("under a memory cap, input past each limit is refused and the server carries on", async () => {
  const server = await startServerProcess(await storageForTest(), [HEAP_CAP]);
  const { url, visitor, operator } = server;
  await server.addInstrument("F1");
  const [member, applicant] = [await server.newMember(), await newcomer(server)];
  const bearer = (token) => ({ authorization: `Bearer ${token}` });
  const json = { "content-type": "application/json" };
  const prices = "/operator/instruments/F1/prices";

  expect(await announce(`${url}/auth/sign-in`, MAX_BODY_BYTES + 1, "application/json")).toBe(413);
  expect(await announce(url + prices, MAX_FILE_BYTES + 1, "text/csv")).toBe(413);
  expect((await sendPhoto(server, applicant, Buffer.alloc(MAX_PHOTO_BYTES + 1))).body.code).toBe(
    "photo_too_heavy",
  );

  const part = '--x\r\ncontent-disposition: form-data; name="photo"; filename="id.jpg"\r\n\r\n';
  const floods = {
    json: await flood(`${url}/auth/sign-in`, "POST", json),
    visitor: await flood(url + prices, "POST", { "content-type": "text/csv" }),
    file: await flood(url + prices, "POST", { ...bearer(OPERATOR_TOKEN), "content-type": "text/csv" }),
    photo: await flood(
      `${url}/application/photo`,
      "PUT",
      { ...bearer(applicant.token), "content-type": "multipart/form-data; boundary=x" },
      part,
    ),
  };
  expect(Object.entries(floods).filter(([, megabytes]) => megabytes >= ENDLESS_MEGABYTES)).toEqual([]);

  const nested = "[".repeat(100_000) + "]".repeat(100_000);
  const deep = await Promise.all(
    Array.from({ length: 30 }, () =>
      fetch(`${url}/auth/sign-in`, { method: "POST", headers: json, body: nested }),
    ),
  );
  expect(new Set(deep.map(({ status }) => status))).toEqual(new Set([400]));

  expect(await visitor.send("GET", `/instruments?q=${"a".repeat(17_000)}`)).toMatchObject({
    status: 413,
    body: { code: "too_large" },
  });
  expect((await visitor.send("GET", `/instruments?limit=${MAX_PAGE_SIZE + 1}`)).body.error).toContain(
    "limit: Too big",
  );
  const marks = withRequestId({ kind: "opinion", body: `a${"\u0301".repeat(100_000)}` });
  expect((await member.send("POST", "/posts", marks)).status).toBe(422);

  // Within the size limit, but as many rows or cells as will fit.
  for (const filler of ["\n", ",", "1,1\n"]) {
    const file = `date,nav\n${filler.repeat((MAX_FILE_BYTES - 9) / filler.length)}`;
    expect((await operator.send("POST", prices, file)).status, JSON.stringify(filler)).toBeLessThan(500);
  }
  expect(await visitor.get("/health")).toEqual({ ok: true });
});
