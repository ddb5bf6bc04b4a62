import type { Page } from "@playwright/test";
import { expectAccessible, expectNothingCutOff } from "./checks";
import { saveSideBySide } from "./pictures";

interface OpenOptions {
  /** Anything with a token, such as `server.newMember()`. A visitor if left out. */
  as?: { token: string };
  language?: "en" | "ja";
  theme?: "light" | "dark";
  /** 2 is the reader's text size at 200%. */
  textScale?: number;
}

/** Waits until the fonts are in and a sheet or a press has stopped moving. */
async function settle(page: Page) {
  // A page with nothing drawn yet would pass every check.
  await page.locator("[role=main]").first().waitFor({ state: "attached" });
  await page.evaluate(async () => {
    await document.fonts.ready;
    let before, after;
    do {
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 120));
      const parts = [...document.querySelectorAll("[role=heading], [role=button]")];
      [before, after] = [after, JSON.stringify(parts.map((part) => part.getBoundingClientRect()))];
    } while (before !== after);
  });
}

/** Drives the web build that the server at `url` serves. */
export function appOn(page: Page, url: string) {
  let reachable = true;
  const isApi = (address: URL) => !address.pathname.startsWith("/app");

  return {
    async open(path = "/", { as, language = "en", theme = "light", textScale = 1 }: OpenOptions = {}) {
      await page.emulateMedia({ colorScheme: theme });
      if (textScale !== 1) {
        const devtools = await page.context().newCDPSession(page);
        await devtools.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
      }
      await page.goto(`${url}/health`);
      await page.evaluate(
        ([token, preferences]) => {
          localStorage.clear();
          if (token) localStorage.setItem("kotsubu.token", token);
          localStorage.setItem("device\\preferences", preferences);
        },
        [as?.token, JSON.stringify({ language })],
      );
      await page.goto(`${url}/app${path}`);
    },

    /** Text on the screen in front. The screens behind it stay in the page, hidden. */
    text: (text: string | RegExp) =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .and(page.locator(":not([aria-hidden=true] *)")),
    button: (name: string | RegExp) => page.getByRole("button", { name, exact: true }),
    dialogButton: (name: string) => page.getByRole("dialog").getByRole("button", { name, exact: true }),
    field: (name: string | RegExp) => page.getByRole("textbox", { name, exact: true }),
    tab: (name: string) => page.getByRole("tab", { name, exact: true }),
    settle: () => settle(page),

    /** Waits until the phone has saved a reply from this route, as it would have before a restart. */
    saved: (route: string) =>
      page.waitForFunction(
        (key) => Object.values(localStorage).some((value) => value.includes(key)),
        `"queryKey":["${route}"`,
      ),

    /** Cuts the API off. The app's own files still load, as they do on a phone, so `page.reload()` is a restart. */
    async goOffline() {
      reachable = false;
      await page.route(isApi, (route) => route.abort());
      await page.routeWebSocket(/\/ws$/, (socket) =>
        reachable ? void socket.connectToServer() : socket.close(),
      );
      await page.evaluate(() => navigator.connection.dispatchEvent(new Event("change")));
    },
    async goOnline() {
      reachable = true;
      await page.unroute(isApi);
    },

    /** Runs axe in both themes and looks for cut-off text at 320 wide. With SHOTS set to a folder, saves all three. */
    async checkScreen(name: string) {
      const viewport = page.viewportSize();
      const pictures: Buffer[] = [];
      async function look(check: (page: Page) => Promise<void>) {
        await settle(page);
        if (process.env.SHOTS) {
          pictures.push(await page.screenshot());
          await saveSideBySide(pictures, `${process.env.SHOTS}/${name}.png`);
        }
        await check(page);
      }
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await look(expectAccessible);
      }
      await page.setViewportSize({ width: 320, height: 568 });
      await look(expectNothingCutOff);
      await page.setViewportSize(viewport);
    },
  };
}

export type App = ReturnType<typeof appOn>;
