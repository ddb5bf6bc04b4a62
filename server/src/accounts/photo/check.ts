import { MAX_PHOTO_PIXELS } from "@kotsubu/core/api/application";
import { Refusal } from "@kotsubu/core/refusal";
import { Semaphore } from "async-mutex";
import sharp from "sharp";
import { legibilityRefusal } from "./legibility";

const MIN_LONG_SIDE = 600;
const MIN_SHORT_SIDE = 400;
const KEPT_SIDE = 2000;
const JUDGED_SIDE = 800;
// JPEG, PNG and WebP. Nothing else reaches a decoder.
const SIGNATURES = /^(\xff\xd8\xff|\x89PNG|RIFF....WEBP)/s;

// A large progressive JPEG is decoded whole, so memory is bounded by taking turns.
const decoders = new Semaphore(2);
// Otherwise libvips would keep people's documents in memory.
sharp.cache(false);

function refuseAsDamaged(): never {
  throw new Refusal("photo_damaged");
}

/** Gives a legible photo back as an upright JPEG with no metadata, so with no location. */
export async function checkIdPhoto(upload: Buffer): Promise<Buffer> {
  if (!SIGNATURES.test(upload.toString("latin1", 0, 12))) throw new Refusal("photo_not_image");
  const { width, height } = await sharp(upload, { limitInputPixels: false, failOn: "error" })
    .metadata()
    .catch(refuseAsDamaged);
  if (width * height > MAX_PHOTO_PIXELS) throw new Refusal("photo_too_many_pixels");
  if (Math.max(width, height) < MIN_LONG_SIDE || Math.min(width, height) < MIN_SHORT_SIDE)
    throw new Refusal("photo_too_small");

  return decoders.runExclusive(async () => {
    const jpeg = await sharp(upload, { autoOrient: true, failOn: "error" })
      .resize(KEPT_SIDE, KEPT_SIDE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 88 })
      .toBuffer()
      .catch(refuseAsDamaged);
    const { data, info } = await sharp(jpeg)
      .resize(JUDGED_SIDE, JUDGED_SIDE, { fit: "inside", withoutEnlargement: true })
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const refusal = legibilityRefusal({ pixels: data, width: info.width, height: info.height });
    if (refusal) throw new Refusal(refusal);
    return jpeg;
  });
}
