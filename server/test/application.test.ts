import { MAX_PHOTO_BYTES } from "@kotsubu/core/api/application";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { ANSWERS, apply, brokerLogin, completeDraft, link, newcomer, sendPhoto } from "./support/accounts";
import { OPERATOR_TOKEN, withRequestId } from "./support/client";
import { drawnId } from "./support/id-photo";
import { startTestServer, type TestServer } from "./support/server";

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ now: "2027-01-08T10:00:00+09:00" })));
afterAll(() => server.stop());

const draftOf = async (member) => (await member.get("/application")).application;
const noticesOf = async (member) => (await member.get("/inbox")).items.map(({ notice }) => notice);
const fetchPhoto = (id: string, token: string) =>
  fetch(`${server.url}/operator/applications/${id}/photo`, { headers: { authorization: `Bearer ${token}` } });

describe("a draft", () => {
  test("gathers answers as they are typed, and a refusal names its field and loses nothing", async () => {
    const member = await newcomer(server);
    await member.patch("/application", { familyName: "\ufa19田", familyKana: "かんだ" });
    await member.patch("/application", { birthDate: "平成2年1月2日", postcode: "〒1000001" });
    expect(await member.send("PATCH", "/application", { birthDate: "2009/1/9" })).toMatchObject({
      status: 422,
      body: { code: "under_age", values: { field: "birthDate" } },
    });
    expect((await draftOf(member)).fields).toEqual({
      familyName: "\ufa19田",
      familyKana: "カンダ",
      birthDate: "1990-01-02",
      postcode: "100-0001",
    });
    expect((await member.send("POST", "/application/submit")).body.code).toBe("application_incomplete");
  });

  test("needs a photo, and keeps its answers through each bad one", async () => {
    const member = await newcomer(server);
    await member.patch("/application", ANSWERS);
    const whole = await drawnId().jpeg().toBuffer();
    const refusals = [];
    for (const bytes of [
      Buffer.from("text"),
      whole.subarray(0, 9_000),
      Buffer.alloc(MAX_PHOTO_BYTES + 1),
      await drawnId().blur(8).jpeg().toBuffer(),
    ]) {
      refusals.push((await sendPhoto(server, member, bytes)).body.code);
    }
    expect(refusals).toEqual(["photo_not_image", "photo_damaged", "photo_too_heavy", "photo_blurred"]);
    expect((await member.send("PUT", "/application/photo", {})).status).toBe(400);
    expect((await member.send("POST", "/application/submit")).body.code).toBe("photo_required");
    expect(await draftOf(member)).toMatchObject({ status: "draft", fields: ANSWERS, hasPhoto: false });
  });

  test("is hidden from the operator until submitted, and fixed from then on", async () => {
    const member = await newcomer(server);
    await completeDraft(server, member);
    const { id } = await draftOf(member);
    expect((await server.operator.send("GET", `/operator/applications/${id}`)).status).toBe(404);
    expect((await fetchPhoto(id, OPERATOR_TOKEN)).status).toBe(404);
    expect(await member.post("/application/submit")).toEqual(await member.post("/application/submit"));
    expect((await server.operator.get(`/operator/applications/${id}`)).fields).toEqual(ANSWERS);
    expect((await member.send("PATCH", "/application", { givenName: "別人" })).body.code).toBe(
      "application_sent",
    );
  });
});

test("the answers and photo are stored encrypted, and only the operator gets the photo", async () => {
  const member = await newcomer(server);
  const { id } = await apply(server, member);
  const stored = await server.context.db
    .selectFrom("applications")
    .innerJoin("idPhotos", "applicationId", "id")
    .selectAll()
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  const jpeg = Buffer.from(await (await fetchPhoto(id, OPERATOR_TOKEN)).arrayBuffer());
  expect(await sharp(jpeg).metadata()).toMatchObject({ format: "jpeg", width: 1600 });
  expect(stored.sealedJpeg.includes(jpeg.subarray(0, 32))).toBe(false);
  expect(stored.sealedAnswers.includes(ANSWERS.phone)).toBe(false);
  expect((await fetchPhoto(id, member.token)).status).toBe(401);
});

test("the operator's list pages through those who wait, each once", async () => {
  for (let count = 0; count < 3; count++) await apply(server, await newcomer(server));
  const all = (await server.operator.get("/operator/applications")).items;
  const first = await server.operator.get("/operator/applications?limit=2");
  const rest = await server.operator.get(`/operator/applications?cursor=${first.nextCursor}`);
  expect(first.items).toHaveLength(2);
  expect([...first.items, ...rest.items]).toEqual(all);
  expect((await server.operator.send("GET", "/operator/applications?cursor=x")).status).toBe(400);
});

describe("a decision", () => {
  test.each([
    [{ birthDate: "2009-01-01" }, { nisaOpen: true, nisaFromYear: 2027 }],
    [{ birthDate: "2009-01-03" }, { nisaOpen: false, nisaFromYear: 2028 }],
    [{ wantsNisa: false }, { nisaOpen: false, nisaFromYear: null }],
  ])("on %j opens %j", async (answers, terms) => {
    const member = await newcomer(server);
    await (await apply(server, member, answers)).decide({ status: "approved" });
    expect((await member.get("/me")).link).toMatchObject(terms);
  });

  test("to reject gives the reason, drops the photo and lets the member apply again", async () => {
    const member = await newcomer(server);
    const { id, decide } = await apply(server, member);
    await decide({ status: "rejected", reason: "photo_unreadable" });
    expect(await draftOf(member)).toMatchObject({
      status: "rejected",
      reason: "photo_unreadable",
      hasPhoto: false,
      fields: ANSWERS,
    });
    expect(await noticesOf(member)).toEqual([{ kind: "application_rejected", reason: "photo_unreadable" }]);
    expect((await decide({ status: "approved" })).body.code).toBe("application_decided");
    await apply(server, member);
    expect(await draftOf(member)).toMatchObject({ id, status: "submitted", reason: null });
  });

  test("opens no second account for someone who linked one while waiting", async () => {
    const member = await newcomer(server);
    const { decide } = await apply(server, member);
    const linked = await link(member, await brokerLogin(server));
    expect((await decide({ status: "approved" })).body).toMatchObject({
      status: "rejected",
      reason: "already_customer",
    });
    expect((await member.get("/me")).link).toEqual(linked);
  });

  test("to approve, sent three times at once, opens one account that trades from the next business day", async () => {
    await server.addInstrument("F", {}, { "2027-01-07": 10_000 });
    const member = await newcomer(server);
    const { decide } = await apply(server, member);
    expect((await decide({ status: "under_review" })).body.status).toBe("under_review");
    await Promise.all([1, 2, 3].map(() => decide({ status: "approved" })));
    // Monday 11 January is Coming of Age Day.
    expect(await noticesOf(member)).toEqual([{ kind: "application_approved", tradesFrom: "2027-01-12" }]);

    await member.post("/deposits", withRequestId({ amountYen: 100 }));
    const buy = () =>
      member.send(
        "POST",
        "/orders",
        withRequestId({ code: "F", side: "buy", account: "nisa", amountYen: 100, acceptProspectus: true }),
      );
    expect((await buy()).body.code).toBe("trading_not_started");
    await server.moveClock("2027-01-12T09:00:00+09:00");
    expect((await buy()).status).toBe(200);
  });

  test("is never made without the operator, outside the demo", async () => {
    const member = await newcomer(server);
    await apply(server, member);
    await server.moveClock("2027-02-01T09:00:00+09:00");
    expect((await draftOf(member)).status).toBe("submitted");
  });
});
