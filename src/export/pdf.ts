// Binds page pictures into a PDF.
// Metro's inline requires keep pdf-lib off the app's launch.
import { PDFDocument } from 'pdf-lib';
import type { Size } from '../types/rendering';

export interface Binder {
  add(jpeg: Uint8Array, page: Size): Promise<void>;
  finish(): Promise<Uint8Array>;
}

export async function startPdf(): Promise<Binder> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  return {
    async add(jpeg, { width, height }) {
      // pdf-lib reads from the start of the array's buffer, so it gets a fresh one.
      const picture = await pdf.embedJpg(jpeg.slice());
      pdf.addPage([width, height]).drawImage(picture, { width, height });
      // Embedding now lets go of the picture's second copy.
      await picture.embed();
    },
    finish: () => pdf.save(),
  };
}
