import { openLive, otherPhone, postWith, regular, reply, report, write } from "./support/community";
import { expect, test } from "./support/test";

test("acceptance 8: following fills the Following feed, and both members see the count rise", async ({
  server,
  app,
  page,
  browser,
}) => {
  const [a, b] = [await regular(server, "Aoi"), await regular(server, "Ben")];
  await write(b, "My first ¥100");
  const phoneOfB = await otherPhone(browser, server, `/profile/${b.userId}`, b);
  await expect(phoneOfB.text("0 followers")).toBeVisible();

  await openLive(page, server, "/community", a);
  await app.tab("Following").click();
  await expect(app.text("No posts from people you follow")).toBeVisible();
  await expect(app.text("People to follow")).toBeVisible();
  await app.checkScreen("following-empty");
  await page.getByRole("link", { name: "Ben" }).click();
  await expect(app.text("0 followers")).toBeVisible();
  await app.button("Follow").click();
  await expect(app.text("1 follower")).toBeVisible();
  await expect(phoneOfB.text("1 follower")).toBeVisible();
  await app.button("Back").click();
  await expect(app.text("My first ¥100")).toBeVisible();

  await phoneOfB.text("1 follower").click();
  await expect(phoneOfB.text("Aoi")).toBeVisible();
  await phoneOfB.checkScreen("followers");
  await phoneOfB.page.close();
});

test("acceptance 9: a third report hides the post for everyone and queues it; a restore brings it back", async ({
  server,
  app,
  page,
  browser,
}) => {
  const author = await regular(server, "Rude");
  const post = await write(author, "Small sums are pointless");
  const visitor = await otherPhone(browser, server, "/community");
  const moderator = await otherPhone(
    browser,
    server,
    "/moderation",
    await regular(server, "Staff", { role: "moderator" }),
  );
  await expect(moderator.text("Nothing is waiting")).toBeVisible();

  for (const name of ["One", "Two", "Three"]) {
    await expect(visitor.text(post.body)).toBeVisible();
    await openLive(page, server, "/community", await regular(server, name));
    await app.button("Post options").click();
    await page.getByRole("button", { name: /^Report/ }).click();
    await page.getByRole("radio", { name: "Abuse or harassment" }).click();
    if (name === "One") await app.checkScreen("report");
    await app.button("Send report").click();
    await expect(app.text("Thank you. A moderator will review it.")).toBeVisible();
  }
  await expect(app.text(post.body)).toBeHidden();
  await expect(visitor.text(post.body)).toBeHidden();
  await expect(moderator.text(post.body)).toBeVisible();
  await expect(moderator.text("Abuse or harassment")).toHaveCount(3);
  await moderator.checkScreen("queue");

  await moderator.button("Restore").click();
  await expect(visitor.text(post.body)).toBeVisible();
  await moderator.tab("Log").click();
  await expect(moderator.page.getByTestId("log-entry")).toContainText("Restored a post by Rude");
  await moderator.checkScreen("log");
  await Promise.all([visitor.page.close(), moderator.page.close()]);
});

test("new posts wait behind a pill, while edits and deletions show in place", async ({
  server,
  app,
  page,
}) => {
  const author = await regular(server, "Mio");
  const [doomed, kept] = [await write(author, "Doomed"), await write(author, "Kept")];
  await openLive(page, server, "/community");
  await expect(app.text("Kept")).toBeVisible();
  await app.settle();
  const place = await postWith(page, "Kept").boundingBox();

  await write(author, "Fresh one");
  await write(author, "Fresh two");
  await expect(app.button("2 new posts")).toBeVisible();
  await author.patch(`/posts/${kept.id}`, { body: "Kept, reworded" });
  await author.delete(`/posts/${doomed.id}`);
  await reply(author, kept, "And a reply");
  await expect(postWith(page, "Kept, reworded")).toContainText("Edited");
  await expect(app.text("Doomed")).toBeHidden();
  await expect(app.button("1 reply")).toBeVisible();
  expect(await postWith(page, "Kept").boundingBox()).toEqual(place);
  await expect(app.text("Fresh one")).toBeHidden();
  await app.checkScreen("pill");

  await app.button("2 new posts").click();
  await expect(app.text("Fresh two")).toBeVisible();
  await expect(app.button(/new posts/)).toBeHidden();
});

test("a reader far down the feed keeps their place when a post above goes, and the pill leads to the top", async ({
  server,
  app,
  page,
}) => {
  const author = await regular(server, "Mio");
  const posts = [];
  for (let number = 18; number > 0; number--) posts.unshift(await write(author, `Post ${number}.`));
  await openLive(page, server, "/community");
  await app.text("Post 1.").hover();
  await page.mouse.wheel(0, 1200);
  await expect(app.text("Post 10.")).toBeInViewport();
  await app.settle();
  const place = await app.text("Post 10.").boundingBox();

  await author.delete(`/posts/${posts[1].id}`);
  await write(author, "Fresh");
  await expect(app.button("1 new post")).toBeVisible();
  await expect.poll(() => app.text("Post 10.").boundingBox()).toEqual(place);
  await app.button("1 new post").click();
  await expect(app.text("Fresh")).toBeInViewport({ ratio: 1 });

  await write(author, "Fresher");
  await app.button("1 new post").click();
  await app.settle();
  await expect(app.text("Fresher")).toBeInViewport({ ratio: 1 });
});

test("after a dropped socket the feed catches up on what came and went", async ({ server, app, page }) => {
  const author = await regular(server, "Mio");
  const [doomed] = [await write(author, "Doomed"), await write(author, "Kept")];
  const sockets = [];
  let accepting = true;
  await page.routeWebSocket(/\/ws$/, (socket) => {
    if (!accepting) return void socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  const me = await regular(server, "Me");
  await app.open("/community", { as: me });
  await expect(app.text("Doomed")).toBeVisible();
  await expect.poll(() => sockets.length).toBeGreaterThan(0);
  expect(sockets[0].url()).not.toContain(me.token);

  accepting = false;
  await Promise.all(sockets.map((socket) => socket.close()));
  await write(author, "Missed");
  await author.delete(`/posts/${doomed.id}`);
  await expect(app.text("Doomed")).toBeVisible();
  accepting = true;
  await expect(app.text("Doomed")).toBeHidden();
  await app.button("1 new post").click();
  await expect(app.text("Missed")).toBeVisible();
});

test("a question is answered live, liked, solved, and gone when hidden", async ({
  server,
  app,
  page,
  browser,
}) => {
  const [asker, helper] = [await regular(server, "Haru"), await regular(server, "Mugi")];
  const question = await write(asker, "When is a fund priced?", { kind: "question" });
  await openLive(page, server, `/post/${question.id}`, asker);
  const phoneOfHelper = await otherPhone(browser, server, "/community", helper);
  await phoneOfHelper.tab("Questions").click();
  await phoneOfHelper.page.getByRole("radio", { name: "Unanswered" }).click();
  await phoneOfHelper.text(question.body).click();
  await phoneOfHelper.field("Your reply").fill("On the evening of its pricing date");
  await phoneOfHelper.button("Send").click();

  const like = postWith(page, "On the evening").getByRole("checkbox", { name: /^Like/ });
  await like.click({ clickCount: 3 });
  await expect(like).toHaveAccessibleName("Like, 1 so far");
  await expect.poll(async () => (await asker.get(`/posts/${question.id}/replies`)).items[0].liked).toBe(true);
  await page.getByRole("checkbox", { name: "Mark as best answer" }).click();
  await expect(phoneOfHelper.text("Best answer")).toBeVisible();
  await expect(phoneOfHelper.field("Your reply")).toHaveValue("");
  await app.checkScreen("thread");

  for (const name of ["One", "Two", "Three"]) await report(await regular(server, name), question);
  await expect(phoneOfHelper.text("This post is not available")).toBeVisible();
  await expect(app.text(/^Hidden after reports/)).toBeVisible();
  await phoneOfHelper.page.close();
});

test("blocking and muting clear the feed, and are undone from the list", async ({ server, app, page }) => {
  await write(await regular(server, "Loud"), "Noise");
  await write(await regular(server, "Pest"), "Pestering");
  await openLive(page, server, "/community", await regular(server, "Me"));
  await postWith(page, "Noise").getByRole("button", { name: "Post options" }).click();
  await app.checkScreen("menu");
  await page.getByRole("button", { name: /^Mute/ }).click();
  await expect(app.text("Noise")).toBeHidden();
  await postWith(page, "Pestering").getByRole("button", { name: "Post options" }).click();
  await page.getByRole("button", { name: /^Block/ }).click();
  await expect(app.text("Block Pest?")).toBeVisible();
  await app.dialogButton("Block").click();
  await expect(app.text("No posts yet")).toBeVisible();

  await app.button("My profile").click();
  await app.button("Profile options").click();
  await app.button("Blocked and muted").click();
  await expect(app.button("Unblock")).toBeVisible();
  await app.checkScreen("blocked");
  await app.button("Unblock").click();
  await app.tab("Muted").click();
  await app.button("Unmute").click();
  await expect(app.text("Nobody is muted")).toBeVisible();
  await app.button("Back").click();
  await app.button("Back").click();
  await expect(app.text("Noise")).toBeVisible();
  await expect(app.text("Pestering")).toBeVisible();
});

test("a moderator suspends a lurer, whose posts go at once, and reinstates them from the log", async ({
  server,
  app,
  page,
  browser,
}) => {
  const lurer = await regular(server, "Sensei");
  await write(lurer, "Good morning");
  await write(lurer, "必ず儲かる。LINE追加してね");
  await (
    await regular(server, "Wary")
  ).post(`/users/${lurer.userId}/reports`, { reason: "scam", note: "Poses as staff" });
  const visitor = await otherPhone(browser, server, "/community");
  await expect(visitor.text("Good morning")).toBeVisible();
  await openLive(page, server, "/community", await regular(server, "Staff", { role: "moderator" }));
  await app.button("Moderator queue").click();
  await expect(app.text("Held automatically: invitation or contact details")).toBeVisible();
  await app.button("Hide").click();
  await expect(app.text("Nothing is waiting")).toBeVisible();
  await app.tab("Profiles").click();
  await expect(app.text("Invitation or promise of profit: Poses as staff")).toBeVisible();
  await app.button("Suspend").click();
  await app.dialogButton("Suspend").click();
  await expect(visitor.text("Good morning")).toBeHidden();

  await app.tab("Log").click();
  await app.button("Reinstate").click();
  await expect(visitor.text("Good morning")).toBeVisible();
  await visitor.page.close();
});

test("the reading screens pass axe and fit a small phone, with the longest name and a long unbroken word", async ({
  server,
  app,
}) => {
  const me = await regular(server, "Ｗ".repeat(20));
  const post = await write(me, "w".repeat(1000));
  await reply(me, post, "あ".repeat(300));
  for (const [path, text] of [
    ["/community", "Read more"],
    [`/profile/${me.userId}`, "Edit profile"],
    [`/post/${post.id}`, "Replies · 1"],
    ["/community/search", "Search posts"],
    ["/community/terms", "Contact the operator"],
  ]) {
    await app.open(path, { as: me });
    await expect(app.text(text)).toBeVisible();
    await app.checkScreen(`long-${path.split("/")[1]}-${text}`);
  }
});

test("text stays text in the feed, a profile and search", async ({ server, app, page }) => {
  const body = `<img src=x onerror="document.title='run'"> https://example.com {{count}} $t(write)`;
  const author = await regular(server, "<b>{{name}}</b>");
  await write(author, body);
  for (const path of ["/community", `/profile/${author.userId}`, "/community/search"]) {
    await app.open(path);
    if (path.endsWith("search")) await page.getByRole("searchbox").fill("ＯＮＥＲＲＯＲ");
    await expect(app.text(body)).toBeVisible();
    await expect(page.getByRole("article").getByText("<b>{{name}}</b>")).toBeVisible();
    await expect(page.getByRole("article").locator("img, a, b")).toHaveCount(0);
    await expect(app.text("Posts are not investment advice.")).toBeInViewport();
  }
});

test.describe("a long feed", () => {
  test.use({ serverOptions: { environment: { POSTS_PER_HOUR: "1000" } } });

  test("scrolling 1,000 posts keeps the number of mounted rows flat", async ({ server, app, page }) => {
    test.slow();
    const author = await regular(server, "Mio");
    for (let number = 1000; number > 0; number--)
      await write(author, `Post ${number}. ${"More words. ".repeat(number % 9)}`);
    await app.open("/community");
    await expect(app.text(/^Post 1\. /)).toBeVisible();

    const mountedCounts = await page.getByTestId("feed").evaluate(async (feed) => {
      const scroller = [feed, ...feed.querySelectorAll("div")].find(
        (box) => box.scrollHeight > box.clientHeight + 100 && getComputedStyle(box).overflowY === "auto",
      );
      const counts = [];
      while (!feed.textContent.includes("Post 1000.")) {
        const before = scroller.scrollTop;
        scroller.scrollTop += 1400;
        await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 30));
        if (scroller.scrollTop > before) counts.push(feed.querySelectorAll("[data-testid=post]").length);
      }
      return counts;
    });
    test
      .info()
      .annotations.push({ type: "mounted rows", description: `at most ${Math.max(...mountedCounts)}` });
    expect(mountedCounts.length).toBeGreaterThan(80);
    expect(Math.max(...mountedCounts)).toBeLessThan(40);
  });
});
