import { apply, completeDraft, newcomer, PASSWORD } from "../server/test/support/accounts";
import { drawnId } from "../server/test/support/id-photo";
import { expect, test } from "./support/test";

async function choosePhoto(app, page, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await app.button("Choose a photo").click();
  await (await chooser).setFiles({ name: "id.jpg", mimeType: "image/jpeg", buffer });
}

test("acceptance 12: a new user submits the application, and Home shows it as submitted", async ({
  server,
  app,
  page,
}) => {
  test.slow();
  async function answer(fields: Record<string, string>) {
    for (const [label, typed] of Object.entries(fields)) await app.field(label).fill(typed);
    await app.button("Next").click();
  }
  async function choose(name: string | RegExp) {
    await page.getByRole("radio", { name }).click();
    await app.button("Next").click();
  }

  await app.open("/welcome");
  await app.button("Open account").click();
  const login = { loginId: "hanako", password: PASSWORD };
  await app.field("Display name").fill("Hanako");
  await app.field("Login ID").fill(login.loginId);
  await app.field("Password").fill(login.password);
  await app.button("Create a login").click();
  await expect(app.text("What is your name?")).toBeVisible();
  await app.checkScreen("apply-name");
  await answer({ "Family name": "見本", "Given name": "花子" });
  await answer({ "Family name in kana": "みほん", "Given name in kana": "hanako" });
  await answer({ "Date of birth": "20100102" });
  await expect(app.text("You must be 18 or older to open an account")).toBeVisible();
  await app.checkScreen("apply-birth");
  await app.field("Date of birth").fill("平成2年1月2日");
  await expect(app.text("Jan 2, 1990")).toBeVisible();
  await answer({});
  await answer({ Postcode: "〒１０００００１", "Prefecture, city and street": "東京都千代田区千代田1-1" });
  await answer({ "Phone number": "+81 90-1234-5678" });
  await expect(app.text("What do you do?")).toBeVisible();
  await answer({});
  await expect(app.text("Choose one")).toBeVisible();
  await app.checkScreen("apply-occupation");
  await choose("Student");
  await choose("Never");

  await choosePhoto(app, page, await drawnId().linear(0.2).jpeg().toBuffer());
  await expect(app.text(/too dark to read/)).toBeVisible();
  await expect(app.button("Next")).toBeDisabled();
  await app.checkScreen("apply-photo-dark");
  await choosePhoto(app, page, await drawnId().jpeg().toBuffer());
  await expect(app.text("Photo saved")).toBeVisible();
  await app.checkScreen("apply-photo");
  await answer({});
  await choose(/^Open NISA/);

  await expect(app.text("ミホン ハナコ")).toBeVisible();
  await app.checkScreen("apply-review");
  await app.button("Submit application").click();
  await expect(app.tab("Home")).toBeVisible();
  await expect(app.text("Application submitted")).toBeVisible();
  await app.checkScreen("apply-submitted");
  const member = server.as((await server.visitor.post("/auth/sign-in", login)).token);
  expect((await member.get("/application")).application).toMatchObject({
    status: "submitted",
    fields: { birthDate: "1990-01-02", postcode: "100-0001", phone: "09012345678", wantsNisa: true },
  });
});

test("a draft resumes where it was left, keeps typed text, and is never written to the phone", async ({
  server,
  app,
  page,
}) => {
  const member = await newcomer(server);
  await member.patch("/application", { familyName: "見本", givenName: "花子" });
  await app.open("/", { as: member });
  await app.button("Continue application").click();
  await app.field("Family name in kana").fill("ミホン");
  await app.button("Back").click();
  await expect(app.field("Family name")).toHaveValue("見本");
  await app.button("Next").click();
  await expect(app.field("Family name in kana")).toHaveValue("ミホン");

  await app.button("Close").click();
  await app.button("Discard").click();
  await expect(app.button("Continue application")).toBeVisible();
  await app.saved("/application/status");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("見本");
});

test("Home's card follows the review to a rejection, and then a second try to approval", async ({
  server,
  app,
  page,
}) => {
  const member = await newcomer(server);
  const { decide } = await apply(server, member, { birthDate: "2009-01-03" });
  await app.open("/", { as: member });
  await expect(app.text("Application submitted")).toBeVisible();
  await decide({ status: "under_review" });
  await expect(app.text("Application under review")).toBeVisible();
  await decide({ status: "rejected", reason: "photo_unreadable" });
  await expect(app.text("Your ID could not be read in the photo.")).toBeVisible();
  await app.checkScreen("apply-rejected");

  await app.button("Correct and apply again").click();
  await choosePhoto(app, page, await drawnId().jpeg().toBuffer());
  await expect(app.text("Photo saved")).toBeVisible();
  await app.button("Next").click();
  await expect(app.text(/would start in January 2028/)).toBeVisible();
  await app.button("Next").click();
  await app.button("Submit application").click();
  await expect(app.text("Application submitted")).toBeVisible();

  await decide({ status: "approved" });
  await expect(app.text("Your account is open and linked. You can invest from Tue, Jan 12.")).toBeVisible();
  await expect(app.text(/Your NISA starts in January 2028/)).toBeVisible();
  await app.checkScreen("apply-approved");
  await server.moveClock("2027-01-12T09:00:00+09:00");
  await expect(page.getByTestId("application-status")).toBeHidden();
});

test("an answer is corrected from the review, in Japanese at 200% text", async ({ server, app }) => {
  const member = await newcomer(server);
  await completeDraft(server, member);
  await app.open("/assets", { as: member, language: "ja", textScale: 2 });
  await app.button("申し込みを続ける").click();
  await expect(app.text("この内容でよろしいですか？")).toBeVisible();
  await app.checkScreen("apply-review-ja");
  await app.button(/^住所/).click();
  await app.field("建物名・部屋番号（任意）").fill("こつぶ荘101");
  await app.checkScreen("apply-address-ja");
  await app.button("次へ").click();
  await expect(app.text("〒100-0001 東京都千代田区千代田1-1 こつぶ荘101")).toBeVisible();
  await app.button("申し込む").click();
  await expect(app.tab("ホーム")).toHaveAttribute("aria-selected", "true");
  await expect(app.text("申し込みを受け付けました")).toBeVisible();
});
