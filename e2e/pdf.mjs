// Reading an exported PDF back with poppler.
import { execFileSync } from 'node:child_process';

/** Ranges of hue, in degrees, that no newspaper's own ink falls in. */
const HUES = {
  orange: [22, 45],
  green: [70, 150],
  cyan: [170, 190],
  blue: [230, 250],
  purple: [265, 310],
};
const LEAST_CHROMA = 70;
/** A patch is this many pixels wide and tall, or more. */
const LEAST_SIDE = 6;

/** Each page, drawn at a pixel a point, as RGB bytes. */
export function pdfPages(file) {
  const drawn = execFileSync('pdftoppm', ['-r', '72', file], {
    maxBuffer: 2 ** 28,
  });
  const pages = [];
  for (let at = 0; at < drawn.length;) {
    const [header, width, height] = /^P6\n(\d+) (\d+)\n255\n/.exec(
      drawn.toString('latin1', at, at + 32),
    );
    const start = at + header.length;
    at = start + width * height * 3;
    pages.push({
      width: +width,
      height: +height,
      rgb: drawn.subarray(start, at),
    });
  }
  return pages;
}

function colourOf([r, g, b]) {
  if (Math.max(r, g, b) - Math.min(r, g, b) < LEAST_CHROMA) return undefined;
  const turn = Math.atan2(Math.sqrt(3) * (g - b), 2 * r - g - b);
  const hue = ((turn * 180) / Math.PI + 360) % 360;
  return Object.keys(HUES).find(
    name => hue >= HUES[name][0] && hue <= HUES[name][1],
  );
}

/** The colours of the patches in one column of a page, from top to bottom. */
function patches({ width, height, rgb }, left, right) {
  const found = [];
  const rowsOf = {};
  for (let y = 0; y < height; y++) {
    const counts = {};
    for (let x = left; x < right; x++) {
      const at = (y * width + x) * 3;
      const name = colourOf(rgb.subarray(at, at + 3));
      counts[name] = (counts[name] ?? 0) + 1;
    }
    for (const name of Object.keys(HUES)) {
      rowsOf[name] = counts[name] >= LEAST_SIDE ? (rowsOf[name] ?? 0) + 1 : 0;
      if (rowsOf[name] === LEAST_SIDE) found.push(name);
    }
  }
  return found;
}

/** The colours of all the patches, in the order that a reader of these columns meets them. */
export const readingOrder = (pages, columns) =>
  pages.flatMap(page => {
    const across = page.width / columns;
    return Array.from({ length: columns }, (_, column) =>
      patches(page, column * across, (column + 1) * across),
    ).flat();
  });
