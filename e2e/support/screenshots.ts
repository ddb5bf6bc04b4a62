// Makes the README's picture from the demo: npm run screenshots
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { startTestServer } from "../../server/test/support/server";
import { appOn } from "./app";
import { LAUNCH_OPTIONS, PHONE } from "./browser";
import { watchLoading } from "./loading";

const FILE = "docs/screenshots.png";
const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP, CORNER] = [PHONE.viewport.width, PHONE.viewport.height, 20, 28].map(
  (points) => points * SCALE,
);

const outline = (paint: string) =>
  Buffer.from(
    `<svg width="${WIDTH}" height="${HEIGHT}"><rect x="1" y="1" width="${WIDTH - 2}" height="${HEIGHT - 2}" rx="${CORNER}" ${paint}/></svg>`,
  );

/** Round corners and an edge, so that both themes show on a white page and on a black one. */
function framed(picture: Buffer) {
  return sharp(picture)
    .composite([
      { input: outline(""), blend: "dest-in" },
      { input: outline('fill="none" stroke="#999" stroke-width="2"') },
    ])
    .png()
    .toBuffer();
}

const server = await startTestServer({ demo: true });
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  const samples = await server.visitor.get("/demo/members");
  const { loginId, password } = samples.find(({ kind }) => kind === "saver");
  const as = await server.visitor.post("/auth/sign-in", { loginId, password });
  const { items: plans } = await server.as(as.token).get("/plans");
  const daily = plans.find(({ frequency }) => frequency === "daily");
  const chart = "[data-testid=chart-line-0]";
  const screens = [
    { path: "/", language: "en", theme: "light", drawn: chart },
    { path: `/instrument/${daily.fundCode}`, language: "ja", theme: "dark", drawn: chart },
    { path: `/plan/${daily.id}`, language: "en", theme: "dark", drawn: chart },
    { path: "/community", language: "ja", theme: "light", drawn: "article" },
  ] as const;

  const pictures = [];
  for (const { path, drawn, ...look } of screens) {
    const page = await browser.newPage({ ...PHONE, deviceScaleFactor: SCALE });
    const app = appOn(page, server.url);
    const loaded = watchLoading(page);
    await app.open(path, { as, ...look });
    await page.locator(drawn).first().waitFor();
    await loaded();
    await app.settle();
    pictures.push(await framed(await page.screenshot()));
    await page.close();
  }
  const width = pictures.length * (WIDTH + GAP) - GAP;
  const { size } = await sharp({ create: { width, height: HEIGHT, channels: 4, background: "#0000" } })
    .composite(pictures.map((input, index) => ({ input, left: index * (WIDTH + GAP), top: 0 })))
    .png({ palette: true, dither: 0 })
    .toFile(FILE);
  console.log(`${FILE}: ${Math.round(size / 1000)} kB`);
} finally {
  await browser.close();
  await server.stop();
}
