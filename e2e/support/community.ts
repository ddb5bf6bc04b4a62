import type { Browser, Page } from "@playwright/test";
import type { TestServer } from "../../server/test/support/server";
import { appOn } from "./app";

export { reply, report, write } from "../../server/test/community/support";

/** A named member who has agreed to the terms. */
export async function regular(server: TestServer, displayName: string, options = {}) {
  const member = await server.newMember(options);
  await member.patch("/me", { displayName });
  await member.put("/community/consent");
  return member;
}

/** Opens a screen and waits until its socket is listening. */
export async function openLive(page: Page, server: TestServer, path: string, as?: { token: string }) {
  const ready = new Promise((resolve) =>
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => String(payload).includes('"ready"') && resolve(null)),
    ),
  );
  await appOn(page, server.url).open(path, { as });
  await ready;
}

/** Another member's phone. */
export async function otherPhone(browser: Browser, server: TestServer, path: string, as?: { token: string }) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await openLive(page, server, path, as);
  return { page, ...appOn(page, server.url) };
}

export const postWith = (page: Page, text: string) => page.getByRole("article").filter({ hasText: text });
