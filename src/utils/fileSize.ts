const UNITS = ['B', 'KB', 'MB', 'GB'];

/** A size as "980 KB" or "1.2 MB", in the decimal units that the Files app shows. */
export function sizeInWords(bytes: number): string {
  let size = bytes;
  let unit = 0;
  while (Math.round(size) >= 1000 && unit < UNITS.length - 1) {
    size /= 1000;
    unit++;
  }
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${UNITS[unit]}`;
}
