// Pictures of screens in the demo, for judging by eye: npm run look -- [--as saver|beginner|moderator|new|visitor]
// [--click BUTTON_PATTERN]... [--height 844] [--out FOLDER] PATH...
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import { startTestServer } from "../../server/test/support/server";
import { appOn } from "./app";
import { LAUNCH_OPTIONS, PHONE } from "./browser";
import { accessibilityFaults, cutOffText } from "./checks";
import { watchLoading } from "./loading";
import { saveSideBySide } from "./pictures";

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    as: { type: "string", default: "new" },
    out: { type: "string", default: "test-results/look" },
    height: { type: "string", default: "844" },
    click: { type: "string", multiple: true, default: [] },
  },
});

const VARIANTS = [
  { language: "en", theme: "light", width: 390 },
  { language: "ja", theme: "dark", width: 390 },
  { language: "ja", theme: "light", width: 320 },
  { language: "en", theme: "dark", width: 320, textScale: 2 },
] as const;

async function memberOf(server) {
  if (values.as === "visitor") return undefined;
  if (values.as === "new") return server.newMember({ cashYen: 1_234_567_890 });
  const samples = await server.visitor.get("/demo/members");
  const { loginId, password } = samples.find((member) => member.kind === values.as);
  return server.visitor.post("/auth/sign-in", { loginId, password });
}

const server = await startTestServer({ demo: true });
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  const as = await memberOf(server);
  for (const path of positionals) {
    const pictures = [];
    for (const { width, ...variant } of VARIANTS) {
      const context = await browser.newContext({
        ...PHONE,
        viewport: { width, height: Number(values.height) },
      });
      const page = await context.newPage();
      page.on("pageerror", (error) => console.log(`${path} crashed: ${error.message}`));
      const loaded = watchLoading(page);
      const app = appOn(page, server.url);
      await app.open(path, { as, ...variant });
      await loaded();
      for (const name of values.click)
        await page
          .getByRole("button", { name: new RegExp(name) })
          .first()
          .click();
      await loaded();
      await app.settle();
      pictures.push(await page.screenshot());
      const faults = [
        ...(await cutOffText(page)).map((text) => `cut off: ${text}`),
        ...(width === 390 ? await accessibilityFaults(page) : []),
      ];
      for (const fault of faults) console.log(`${path} ${variant.language} ${width}: ${fault}`);
      await context.close();
    }
    const file = `${values.out}/${path.replace(/\W+/g, "-").slice(1) || "home"}.png`;
    await saveSideBySide(pictures, file);
    console.log(file);
  }
} finally {
  await browser.close();
  await server.stop();
}
