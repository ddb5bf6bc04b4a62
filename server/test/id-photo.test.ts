import { crc32 } from "node:zlib";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { checkIdPhoto } from "../src/accounts/photo/check";
import { drawnId } from "./support/id-photo";

const outcomeOf = (bytes: Buffer) =>
  checkIdPhoto(bytes).then(
    () => "accepted",
    (error) => error.code ?? error,
  );
const flat = (background: string, noise?) =>
  sharp({ create: { width: 1600, height: 1200, channels: 3, background, noise } });

/** With a sensor's grain, added after the lens has had its effect. */
async function grainy(picture) {
  const grain = await flat("#808080", { type: "gaussian", mean: 128, sigma: 8 }).jpeg().toBuffer();
  return sharp(await picture.png().toBuffer())
    .composite([{ input: grain, blend: "overlay" }])
    .jpeg();
}

const shaken = {
  width: 25,
  height: 3,
  kernel: [...Array(25).fill(0), ...Array(25).fill(1), ...Array(25).fill(0)],
};

describe("an ID photo", () => {
  test.each([
    ["on a dark table", () => drawnId().jpeg(), "accepted"],
    ["as a PNG", () => drawnId().png(), "accepted"],
    ["as a WebP", () => drawnId().webp(), "accepted"],
    ["at 12 megapixels", () => drawnId().resize(4032).jpeg(), "accepted"],
    ["at 640 × 480", () => drawnId().resize(640).jpeg(), "accepted"],
    ["askew on a white table", () => drawnId({ table: "#fff", tilt: 14 }).jpeg(), "accepted"],
    ["of a pure white card", () => drawnId({ paper: "#fff" }).jpeg(), "accepted"],
    ["scanned", () => drawnId({ paper: "#fff", table: "#fff", tilt: 0 }).jpeg(), "accepted"],
    ["a little soft and grainy", () => grainy(drawnId().blur(1.5)), "accepted"],
    ["in a dim room", () => drawnId().linear(0.5).jpeg(), "accepted"],
    ["as a thumbnail", () => drawnId().resize(400).jpeg(), "photo_too_small"],
    ["in the dark", () => drawnId().linear(0.2).jpeg(), "photo_dark"],
    ["out of focus", () => drawnId().blur(6).jpeg(), "photo_blurred"],
    ["out of focus and grainy", () => grainy(drawnId().blur(6)), "photo_blurred"],
    ["far out of focus", () => drawnId().blur(20).jpeg(), "photo_blurred"],
    ["shaken", () => drawnId().convolve(shaken).jpeg(), "photo_blurred"],
    ["of a bare wall", () => flat("#c8c8c0").jpeg(), "photo_blurred"],
    ["with a soft reflection", () => drawnId({ glare: 30 }).jpeg(), "photo_glare"],
    ["with a hard reflection", () => drawnId({ glare: 1 }).jpeg(), "photo_glare"],
    ["mostly under a reflection", () => drawnId({ glare: 1, glareSize: 1.9 }).jpeg(), "photo_glare"],
    ["burnt out by the flash", () => drawnId().linear(1, 170).jpeg(), "photo_glare"],
  ])("%s", async (_, picture, outcome) => {
    expect(await outcomeOf(await (await picture()).toBuffer())).toBe(outcome);
  });

  test.each([
    "",
    "a text file",
    "%PDF-1.7",
    '<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900"/>',
  ])("%j is not an image", async (text) =>
    expect(await outcomeOf(Buffer.from(text))).toBe("photo_not_image"),
  );

  test.each(["jpeg", "png", "webp"] as const)("a %s that is cut short is refused", async (format) => {
    const whole = await drawnId()[format]().toBuffer();
    for (const length of [20, whole.length / 2, whole.length * 0.9]) {
      expect(await outcomeOf(whole.subarray(0, length))).toBe("photo_damaged");
    }
  });

  test("too many pixels are refused from the header alone", async () => {
    const png = await drawnId().png().toBuffer();
    png.writeUInt32BE(30_000, 16);
    png.writeUInt32BE(30_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    expect(await outcomeOf(png)).toBe("photo_too_many_pixels");
  });

  test("is turned upright and loses its location", async () => {
    const located = await drawnId()
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "35/1 41/1 0/1" } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect((await sharp(located).metadata()).exif).toBeDefined();
    const { width, height, exif, xmp } = await sharp(await checkIdPhoto(located)).metadata();
    expect({ width, height, exif, xmp }).toEqual({
      width: 1200,
      height: 1600,
      exif: undefined,
      xmp: undefined,
    });
  });
});
