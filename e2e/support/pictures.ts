import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import sharp from "sharp";

const GAP = 12;

export async function saveSideBySide(pictures: Buffer[], file: string) {
  const sizes = await Promise.all(pictures.map((picture) => sharp(picture).metadata()));
  const leftOf = (index: number) => sizes.slice(0, index).reduce((left, { width }) => left + width + GAP, 0);
  const height = Math.max(...sizes.map((size) => size.height));
  mkdirSync(dirname(file), { recursive: true });
  await sharp({ create: { width: leftOf(sizes.length) - GAP, height, channels: 3, background: "#888" } })
    .composite(pictures.map((input, index) => ({ input, left: leftOf(index), top: 0 })))
    .toFile(file);
}
