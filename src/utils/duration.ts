/** A length of time as "1:05" or "1:02:05". */
export function clockFace(ms: number): string {
  const seconds = Math.round(ms / 1000);
  const two = (part: number): string => String(part % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes}:${two(seconds)}`
    : `${Math.floor(minutes / 60)}:${two(minutes)}:${two(seconds)}`;
}
