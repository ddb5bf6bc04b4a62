import type { RefusalCode } from "@kotsubu/core/refusal";

/** One byte of brightness to a pixel, row by row. */
interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

interface Tile {
  row: number;
  column: number;
  darkest: number;
  brightest: number;
  /** The largest change across two pixels, as a share of the tile's whole range. Near 1 for sharp print. */
  sharpnessAcross: number;
  sharpnessDown: number;
}

// At the size that photos are judged, a tile holds about one letter.
const TILE_SIDE = 16;
const DIM_PAPER = 85;
const PRINT_CONTRAST = 40;
const MIN_PRINT_SHARE = 0.02;
const MIN_SHARPNESS = 0.55;
const BURNT_OUT = 248;
const WASHED_OUT_INK = 175;
const MAX_GLARE_SHARE = 0.02;

function measureTile({ pixels, width }: GreyImage, row: number, column: number): Tile {
  let [darkest, brightest, across, down] = [255, 0, 0, 0];
  for (let y = 0; y < TILE_SIDE; y++) {
    for (let x = 0; x < TILE_SIDE; x++) {
      const at = (row * TILE_SIDE + y) * width + column * TILE_SIDE + x;
      const level = pixels[at]!;
      darkest = Math.min(darkest, level);
      brightest = Math.max(brightest, level);
      if (x >= 2) across = Math.max(across, Math.abs(level - pixels[at - 2]!));
      if (y >= 2) down = Math.max(down, Math.abs(level - pixels[at - 2 * width]!));
    }
  }
  const range = Math.max(1, brightest - darkest);
  return { row, column, darkest, brightest, sharpnessAcross: across / range, sharpnessDown: down / range };
}

function tilesOf(image: GreyImage): Tile[] {
  const columns = Math.floor(image.width / TILE_SIDE);
  const length = columns * Math.floor(image.height / TILE_SIDE);
  return Array.from({ length }, (_, index) =>
    measureTile(image, Math.floor(index / columns), index % columns),
  );
}

function quantile(tiles: Tile[], measure: keyof Tile, share: number): number {
  return (
    tiles.map((tile) => tile[measure]).sort((first, second) => first - second)[
      Math.floor(share * (tiles.length - 1))
    ] ?? 0
  );
}

/** Whether a tile has print or an edge on both sides, which a bright table around the document has not. */
function liesWithin(print: Tile[], tile: Tile): boolean {
  return (["row", "column"] as const).some((line) => {
    const along = line === "row" ? "column" : "row";
    const offsets = print
      .filter((other) => other[line] === tile[line])
      .map((other) => other[along] - tile[along]);
    return Math.min(...offsets) < 0 && Math.max(...offsets) > 0;
  });
}

/** Print with pure white all round it shows that the white is paper, as in a scan. A reflection has none inside. */
function isPrintedOnWhite(tiles: Tile[], print: Tile[]): boolean {
  const white = new Set(
    tiles.filter(({ brightest }) => brightest >= BURNT_OUT).map(({ row, column }) => `${row},${column}`),
  );
  const steps = [-1, 0, 1];
  const onWhite = print.filter(({ row, column }) =>
    steps.every((down) => steps.every((across) => white.has(`${row + down},${column + across}`))),
  );
  return onWhite.length > MIN_PRINT_SHARE * tiles.length;
}

function hasGlare(tiles: Tile[], print: Tile[]): boolean {
  if (quantile(tiles, "darkest", 0.02) > WASHED_OUT_INK)
    return quantile(tiles, "brightest", 0.5) >= BURNT_OUT;
  if (isPrintedOnWhite(tiles, print)) return false;
  const burnt = tiles.filter((tile) => tile.darkest >= BURNT_OUT && liesWithin(print, tile));
  return burnt.length > MAX_GLARE_SHARE * tiles.length;
}

/** Why the print in a photo could not be read, or null. It does not read the print or know what an ID is. */
export function legibilityRefusal(image: GreyImage): RefusalCode | null {
  const tiles = tilesOf(image);
  if (quantile(tiles, "brightest", 0.9) < DIM_PAPER) return "photo_dark";
  const print = tiles.filter(({ darkest, brightest }) => brightest - darkest >= PRINT_CONTRAST);
  if (hasGlare(tiles, print)) return "photo_glare";
  // A shaken camera blurs in one direction only.
  const sharpness = Math.min(quantile(print, "sharpnessAcross", 0.6), quantile(print, "sharpnessDown", 0.6));
  return print.length > MIN_PRINT_SHARE * tiles.length && sharpness >= MIN_SHARPNESS ? null : "photo_blurred";
}
