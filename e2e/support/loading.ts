/** Playwright's own "networkidle" can come and go before a slow machine has drawn anything. */
export function watchLoading(page) {
  const pending = new Set();
  let begun = 0;
  page.on("request", (request) => request.url().endsWith("/health") || (pending.add(request), begun++));
  for (const end of ["requestfinished", "requestfailed"]) page.on(end, (request) => pending.delete(request));
  return async () => {
    await page.locator("[role=main]").first().waitFor({ state: "attached", timeout: 60_000 });
    for (let seen; seen !== begun || pending.size > 0;) {
      seen = begun;
      await page.evaluate(
        () => new Promise((resolve) => setTimeout(() => requestIdleCallback(resolve), 500)),
      );
    }
  };
}
