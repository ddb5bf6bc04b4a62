import { postWith, regular, write } from "./support/community";
import { expect, test } from "./support/test";
import { buy, listFundAndShare, SHARE, tick } from "./support/trading";

const bodiesOf = async (member) =>
  (await member.get(`/users/${member.userId}/posts`)).items.map(({ body }) => body);

test("a first post asks for consent once, is tagged, and can be edited and deleted", async ({
  server,
  app,
  page,
}) => {
  await listFundAndShare(server);
  const me = await server.newMember();
  await write(await regular(server, "Mio"), "Earlier");
  await app.open("/community", { as: me });
  await app.button("Write").click();
  await expect(app.button("Post")).toBeDisabled();
  await app.field("Text").fill("𠮷".repeat(1001));
  await expect(app.text("1,001 / 1,000")).toBeVisible();
  await expect(app.button("Post")).toBeDisabled();
  await app.field("Text").fill("What is a dividend?");
  await page.getByRole("radio", { name: "Question" }).click();
  await app.button("Tag a share or fund").click();
  await page.getByRole("searchbox").fill("hikari");
  await expect(page.getByRole("dialog").getByText("All-World Index")).toBeHidden();
  await app.checkScreen("tag");
  await page.getByTestId(`instrument-${SHARE}`).click();
  await app.button("Post").click();
  await app.checkScreen("consent");
  await app.button("Agree and post").click();
  await expect(postWith(page, "What is a dividend?")).toContainText("Hikari Motors");

  await postWith(page, "What is a dividend?").getByRole("button", { name: "Post options" }).click();
  await app.button("Edit").click();
  await app.field("Text").fill("When is a dividend paid?");
  await app.button("Save").click();
  await expect(postWith(page, "When is a dividend paid?")).toContainText("Edited");
  await postWith(page, "dividend")
    .getByRole("link", { name: /Hikari Motors/ })
    .click();
  await expect(app.text("Members' posts")).toBeVisible();
  await postWith(page, "dividend").getByRole("button", { name: "Post options" }).click();
  await app.button("Delete").click();
  await expect(app.text("Delete this?")).toBeVisible();
  await app.dialogButton("Delete").click();
  await expect(app.text(/^Nobody has written about this/)).toBeVisible();

  await app.button("Write a post").click();
  await app.field("Text").fill("DM me for guaranteed profits");
  await app.button("Post").click();
  await expect(app.text(/^Waiting for a moderator/)).toBeVisible();
  await app.checkScreen("held");
});

test("a draft survives leaving, a restart, being offline and a lost answer, and posts once", async ({
  server,
  app,
  page,
}) => {
  const me = await regular(server, "Me");
  await app.open("/community", { as: me });
  await app.button("Write").click();
  await app.field("Text").fill("Half a thought");
  await app.button("Close").click();
  await app.button("Write").click();
  await expect(app.field("Text")).toHaveValue("Half a thought");
  await page.reload();
  await expect(app.field("Text")).toHaveValue("Half a thought");

  await app.goOffline();
  await expect(app.text("You are offline")).toBeVisible();
  await expect(app.button("Post")).toBeDisabled();
  await app.goOnline();
  await page.route("**/posts", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.button("Post").click();
  await expect(app.text("We could not confirm this")).toBeVisible();
  await expect(app.field("Text")).toHaveValue("Half a thought");
  await app.button("Retry").click();
  await expect(app.text("Posted")).toBeVisible();
  expect(await bodiesOf(me)).toEqual(["Half a thought"]);
  await page.goto(`${server.url}/app/compose`);
  await expect(app.field("Text")).toHaveValue("");
});

test("the Enter that confirms Japanese input submits nothing", async ({ server, app, page }) => {
  const me = await regular(server, "Me");
  const post = await write(await regular(server, "Mio"), "Opening");
  const writes: string[] = [];
  page.on(
    "request",
    (request) =>
      request.method() === "POST" && request.url().includes("/posts") && writes.push(request.url()),
  );
  const keyboard = await page.context().newCDPSession(page);

  for (const [path, label, send] of [
    ["/compose", "Text", "Post"],
    [`/post/${post.id}`, "Your reply", "Send"],
  ]) {
    await app.open(path, { as: me });
    await app.field(label).click();
    await keyboard.send("Input.imeSetComposition", { text: "つみたて", selectionStart: 4, selectionEnd: 4 });
    await keyboard.send("Input.dispatchKeyEvent", {
      type: "rawKeyDown",
      key: "Enter",
      windowsVirtualKeyCode: 229,
    });
    await keyboard.send("Input.insertText", { text: "積立" });
    await page.keyboard.press("Enter");
    await expect(app.field(label)).toHaveValue("積立\n");
    expect(writes).toEqual([]);
    await app.button(send).click();
    await expect(app.text("Posted")).toBeVisible();
    expect(writes.splice(0)).toHaveLength(1);
  }
});

test("a memo on an order starts private, with a card whose amounts are off", async ({
  server,
  app,
  page,
}) => {
  await listFundAndShare(server);
  const me = await regular(server, "Me", { cashYen: 100_000 });
  const order = await buy(me, { code: SHARE, quantity: 3 });
  await tick(server, 2500);
  await server.moveClock("2027-01-12T10:00:00+09:00");
  await tick(server, 2750);
  await app.open(`/order/${order.id}`, { as: me });
  await page.getByRole("button", { name: /memo/i }).click();
  const card = page.getByTestId("post-card").filter({ visible: true });
  await expect(card).toContainText("+10.00%");
  await expect(card).not.toContainText("¥7,500");
  await page.getByRole("switch", { name: /^Show amounts/ }).click();
  await expect(card).toContainText("3 shares · ¥7,500");
  await app.field("Text").fill("I drive one");
  await app.checkScreen("memo");
  await app.button("Save memo").click();
  await expect(app.text("Only you")).toBeVisible();
  expect([await bodiesOf(me), (await server.visitor.get("/posts")).items]).toEqual([["I drive one"], []]);

  await app.open("/compose", { as: me });
  await app.button("Attach a trade or plan").click();
  await app.checkScreen("attach");
  await page.getByRole("button", { name: /Hikari Motors/ }).click();
  await expect(card).toContainText("Bought");
  await app.button("Remove").click();
  await app.button("Tag a share or fund").click();
  await page.getByTestId(`instrument-${SHARE}`).click();
  await app.button("Add its price move").click();
  await expect(card).toContainText("¥2,500 → ¥2,750");
});
