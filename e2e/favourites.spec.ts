import { addShare, sendPrice } from "./support/prices";
import { expect, test } from "./support/test";

const codesOf = async (member) => (await member.get("/favourites")).items.map(({ code }) => code);

test("acceptance 6: two +6% moves in one day give exactly one push", async ({ server, app, page }) => {
  await addShare(server, "9001", "Sakura Rail", 1000);
  const me = await server.newMember();
  const heard = [];
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => heard.push(JSON.parse(String(payload)))),
  );
  await app.open("/instrument/9001", { as: me });
  await page.getByRole("checkbox", { name: "Favourite" }).click();
  await app.button("Price alerts").click();
  await expect(page.getByRole("radio", { name: "5%", exact: true })).toBeChecked();
  await page.getByRole("switch", { name: /Sakura Rail/ }).click();
  await expect.poll(async () => (await me.get("/favourites")).items[0].alertsOn).toBe(true);
  await expect.poll(async () => (await me.get("/alerts/settings")).pushGranted).toBe(true);
  await app.checkScreen("alerts");

  await sendPrice(server, "9001", 1060);
  await expect(app.text("Sakura Rail · Up sharply: +6.00% on the previous close")).toBeVisible();
  await sendPrice(server, "9001", 1000);
  await sendPrice(server, "9001", 1060);
  // Messages keep their order, so once the clock's has come, a second alert would have too.
  await server.moveClock("2027-01-08T10:05:00+09:00");
  await expect.poll(() => heard.map(({ type }) => type)).toContain("clock.changed");
  expect(heard.filter(({ type }) => type === "alert")).toHaveLength(1);

  await page.getByRole("radio", { name: "10%" }).click();
  await expect.poll(async () => (await me.get("/alerts/settings")).thresholdPct).toBe(10);
});

test("the last tap on the star wins, however slowly the first is answered", async ({ server, app, page }) => {
  await addShare(server, "9001", "Sakura Rail", 1000);
  const me = await server.newMember();
  await app.open("/instrument/9001", { as: me });
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const answered = [];
  page.on(
    "response",
    (response) => response.url().endsWith("/favourites/9001") && answered.push(response.request().method()),
  );
  await page.route("**/favourites/9001", async (route) => {
    if (route.request().method() === "PUT") await held;
    await route.continue();
  });

  const star = page.getByRole("checkbox", { name: "Favourite" });
  await star.click();
  await expect(star).toBeChecked();
  await star.click();
  await expect(star).not.toBeChecked();
  release();
  await expect.poll(() => answered).toEqual(["PUT", "DELETE"]);
  await expect(star).not.toBeChecked();
  expect(await codesOf(me)).toEqual([]);
});

test("a hundred favourites draw from one request, and the next is refused", async ({ server, app, page }) => {
  const me = await server.newMember();
  await app.open("/favourites", { as: me });
  await expect(app.text("Star a stock to track it")).toBeVisible();
  await app.button("Find shares").click();
  await expect(app.tab("Shares")).toHaveAttribute("aria-selected", "true");
  for (let number = 0; number <= 100; number++) {
    await addShare(server, `${1000 + number}`, `Share ${number}`, 500);
    if (number < 100) await me.put(`/favourites/${1000 + number}`, {});
  }

  await page.goto(`${server.url}/health`);
  const asked = [];
  page.on("request", (request) => asked.push(request.url().replace(server.url, "")));
  await app.open("/favourites", { as: me });
  await expect(app.text("100 of 100")).toBeVisible();
  await expect(page.getByTestId("mini-chart").first()).toBeVisible();
  expect(asked.filter((path) => path.startsWith("/instruments") || path.endsWith("range=1M"))).toEqual([
    "/favourites?range=1M",
  ]);
  await app.checkScreen("favourites");

  await app.open("/instrument/1100", { as: me });
  const star = page.getByRole("checkbox", { name: "Favourite" });
  await star.click();
  await expect(app.text("You can have up to 100 favourites; remove one first")).toBeVisible();
  await expect(star).not.toBeChecked();
});

test("a visitor who taps the star is asked to sign in", async ({ server, app, page }) => {
  await addShare(server, "9001", "Sakura Rail", 1000);
  await app.open("/instrument/9001");
  await page.getByRole("checkbox", { name: "Favourite" }).click();
  await app.button("Sign in").click();
  await expect(page).toHaveURL(/sign-in$/);
});
