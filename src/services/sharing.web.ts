// A browser downloads what a phone would share.
import type { Sharing } from '../types/device';
import { readBlob } from './blobs.web';

// Browsers drop downloads that start in a burst.
const BETWEEN_DOWNLOADS_MS = 150;

export const sharing: Sharing = {
  async share(paths) {
    for (const path of paths) {
      const link = document.createElement('a');
      // Copied, since the stored file is removed as soon as sharing ends.
      link.href = URL.createObjectURL(
        new Blob([await (await readBlob(path)).arrayBuffer()]),
      );
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      await new Promise(done => setTimeout(done, BETWEEN_DOWNLOADS_MS));
      URL.revokeObjectURL(link.href);
    }
  },
};
