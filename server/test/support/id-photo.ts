import sharp from "sharp";

const LINES = [
  "NAME   SAMPLE HANAKO",
  "BORN   1990-01-02",
  "1-1 CHIYODA, CHIYODA-KU, TOKYO",
  "VALID UNTIL 2031-02-02",
  "No. 0123 4567 8900",
  "SPECIMEN - NOT A REAL DOCUMENT",
];

/** Letters as strokes, so that the picture is the same whatever fonts a machine has. */
function lettering(text: string, x: number, y: number) {
  const strokes = ["v28", "m18 0v28", "h18", "m0 14h18", "m0 28h18", "l18 28", "m18 0l-18 28"];
  return [...text]
    .map((letter, place) =>
      (letter === " " ? [] : strokes.filter((_, bit) => (letter.charCodeAt(0) >> bit) & 1))
        .map((stroke) => `M${x + place * 27} ${y}${stroke}`)
        .join(""),
    )
    .join("");
}

/** A drawn card on a table, 1600 × 1200. `glare` is how soft the edge of a reflection is. */
export function drawnId({
  table = "#5b4a3a",
  paper = "#dfe5da",
  ink = "#1c1c22",
  tilt = 2,
  glare = 0,
  glareSize = 1,
} = {}) {
  const print = LINES.map((line, index) => lettering(line, 230, 330 + index * 95)).join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="${glare}"/></filter>
    <rect width="1600" height="1200" fill="${table}"/>
    <g transform="rotate(${tilt} 800 600)">
      <rect x="170" y="220" width="1260" height="780" rx="40" fill="${paper}"/>
      <path d="${print}" stroke="${ink}" stroke-width="4" fill="none"/>
      <rect x="1110" y="440" width="260" height="340" fill="#7fa6cf"/><circle cx="1240" cy="580" r="80" fill="#d9b08c"/>
    </g>
    ${glare ? `<ellipse cx="720" cy="600" rx="${270 * glareSize}" ry="${190 * glareSize}" fill="#fff" filter="url(#soft)"/>` : ""}
  </svg>`;
  return sharp(Buffer.from(svg));
}
