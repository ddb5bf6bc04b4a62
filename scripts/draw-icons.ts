// Redraws the app's icon and splash from its mark: npx tsx scripts/draw-icons.ts
import { join } from "node:path";
import sharp from "sharp";
import { MARK_GRAINS } from "../mobile/lib/welcome/mark";

const GREEN = "#00C805";
const INK = "#0E0F0C";

async function draw(name: string, fill: string, markShare: number, background?: string): Promise<void> {
  const side = 100 / markShare;
  const corner = (100 - side) / 2;
  const grains = MARK_GRAINS.map(
    ({ cx, cy, r }) => `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${corner} ${corner} ${side} ${side}">${grains.join("")}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background !== undefined && { background })
    .png({ palette: true })
    .toFile(join(import.meta.dirname, "../mobile/assets", name));
}

await draw("icon.png", INK, 0.6, GREEN);
// Android crops these two to a circle about two thirds as wide.
await draw("adaptive-icon.png", INK, 0.44);
await draw("splash.png", GREEN, 0.55);
