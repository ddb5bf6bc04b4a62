import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fill, openApp, press, server } from "./support/app";

test("a member signs in, links an account, finds a fund and buys ¥100 of it", async () => {
  const login = { loginId: randomUUID(), password: "a quiet savings jar" };
  const broker = { loginId: randomUUID(), password: "the firm's own password" };
  const member = server.as(
    (await server.visitor.post("/auth/sign-up", { ...login, displayName: "Hana" })).token,
  );
  await server.operator.post("/practice/logins", { ...broker, cashYen: 10_000 });

  openApp("/");
  await press("Link existing account");
  await press("I already have a login");
  await screen.findByText("Welcome back");
  await fill("Login ID", login.loginId);
  await fill("Password", login.password);
  await press("Sign in");

  await fill("Brokerage login ID", broker.loginId);
  await fill("Brokerage password", broker.password);
  await press("Continue");
  // Does what the WebView would when "Allow" is pressed on the firm's page.
  const consentPage = await waitFor(() => screen.UNSAFE_getByType("WebView"));
  await fetch(consentPage.props.source.uri, {
    method: "POST",
    body: new URLSearchParams({ answer: "allow" }).toString(),
    headers: { "content-type": "application/x-www-form-urlencoded" },
  });
  fireEvent(consentPage, "load");
  await screen.findByText("Account linked");
  await press("Done");

  await press("Discover", "tab");
  await press(/World Index/);
  await press("Buy");
  for (const digit of "100") await press(digit);
  await press("Review order");
  await press(/I have read the prospectus/, "checkbox");
  await press("Place buy order");

  expect(await screen.findByText("Your first order is in")).toBeOnTheScreen();
  expect((await member.get("/orders")).items).toMatchObject([
    { code: "WORLD", amountYen: 100, status: "pending" },
  ]);
});

test("acceptance 2: 99 yen keeps the button off and shows the minimum", async () => {
  openApp("/trade/WORLD", await server.newMember({ cashYen: 10_000 }));
  for (const digit of "99") await press(digit);
  expect(await screen.findByText("Minimum 100 yen")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Review order" })).toBeDisabled();
});

test("acceptance 3: a daily ¥100 NISA plan is listed as active from the next business day", async () => {
  const member = await server.newMember({ cashYen: 10_000 });
  openApp("/plans", member);
  await press("Start a plan");
  await press(/World Index/);
  await press("Review plan");
  await press(/I have read the prospectus/, "checkbox");
  await press("Confirm plan");
  await screen.findByText("Your plan is set");
  await press("Back");

  // Made on Friday 8 January; Monday the 11th is a holiday.
  expect(await screen.findByTestId("plan-card")).toHaveTextContent(
    /¥100 every business day.*Active.*NISA.*Tue, Jan 12/,
  );
  expect((await member.get("/plans")).items).toMatchObject([
    { status: "active", account: "nisa", nextRun: "2027-01-12" },
  ]);
});

test("acceptance 4: a purchase over the NISA allowance is refused, and makes no order", async () => {
  const member = await server.newMember({ cashYen: 10_000, nisaUsedYen: 2_399_000 });
  openApp("/trade/WORLD", member);
  for (const digit of "2000") await press(digit);
  expect(await screen.findByText("Exceeds NISA allowance")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Review order" })).toBeDisabled();
  expect((await member.get("/orders")).items).toEqual([]);
});
