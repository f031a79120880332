// Finds the lines of long texts from a text engine that is only ever shown short samples of them.

/** A text view of a whole 200,000-character body would be slow to ask and too tall to exist. */
const SAMPLE_LENGTH = 2000;
const SAMPLE_PARAGRAPHS = 60;
/** The last lines of a sample that was cut inside a paragraph may break elsewhere in the whole. */
const DOUBTFUL_LINES = 2;
/** iOS reports a line only up to a NUL, and none that holds half a surrogate pair. */
const UNREPORTABLE = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

export interface Sample {
  /** Differs for every sample of one breaker. */
  key: string;
  text: string;
  /** Takes the length of each of the sample's lines. Only the first answer counts. */
  answer(lengths: readonly number[]): void;
}

/** Whole paragraphs, which break the same whatever surrounds them. */
interface Piece {
  id: number;
  text: string;
  done: number;
  lines: string[];
}

/** The same length as the text, with a replacement mark for what a text view cannot take. */
export const showable = (text: string): string =>
  text.replace(UNREPORTABLE, found => (found.length > 1 ? found : '\ufffd'));

function inPieces(text: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  let paragraphs = 0;
  for (let at = 0; at < text.length;) {
    const end = text.indexOf('\n', at) + 1 || text.length;
    if (
      at > start &&
      (end - start > SAMPLE_LENGTH || paragraphs === SAMPLE_PARAGRAPHS)
    ) {
      pieces.push(text.slice(start, at));
      start = at;
      paragraphs = 0;
    }
    paragraphs++;
    at = end;
  }
  return start < text.length ? [...pieces, text.slice(start)] : pieces;
}

export class LineBreaker {
  private readonly pieces: Piece[][];
  private readonly open = new Set<Piece>();

  constructor(texts: readonly string[]) {
    this.pieces = texts.map(whole =>
      inPieces(whole).map(text => {
        const piece = { id: this.open.size, text, done: 0, lines: [] };
        this.open.add(piece);
        return piece;
      }),
    );
  }

  /** Each text's lines, which join to it exactly; undefined while samples remain. */
  get lines(): string[][] | undefined {
    return this.open.size > 0
      ? undefined
      : this.pieces.map(pieces => pieces.flatMap(piece => piece.lines));
  }

  /** What to measure next. They can be measured side by side. */
  samples(most: number): Sample[] {
    const samples: Sample[] = [];
    for (const piece of this.open) {
      if (samples.length === most) break;
      const from = piece.done;
      samples.push({
        key: `${piece.id}:${from}`,
        text: showable(piece.text.slice(from, from + SAMPLE_LENGTH)),
        answer: lengths => {
          if (piece.done === from) this.take(piece, lengths);
        },
      });
    }
    return samples;
  }

  /** Lines are cut from the source, so a wrong or short answer can lose nothing. */
  private take(piece: Piece, lengths: readonly number[]): void {
    const left = piece.text.length - piece.done;
    const real = lengths.filter(length => length > 0);
    const sure =
      left > SAMPLE_LENGTH
        ? real.slice(0, Math.max(1, real.length - DOUBTFUL_LINES))
        : real;
    for (const length of sure.length > 0 ? sure : [left]) {
      const line = piece.text.slice(piece.done, piece.done + length);
      if (line !== '') piece.lines.push(line);
      piece.done += line.length;
    }
    if (piece.done === piece.text.length) this.open.delete(piece);
  }
}
