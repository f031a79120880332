// The library, the camera and documents, through the browser's file input.
import { PHOTO_FORMAT, UNKNOWN_MIME } from '../constants/media';
import type { Captured, Chosen, Pickers } from '../types/media';

type Asked = Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>>;

const choose = (asked: Asked, capture?: string): Promise<File[]> =>
  new Promise(done => {
    const input = Object.assign(document.createElement('input'), asked);
    input.type = 'file';
    input.hidden = true;
    if (capture) input.setAttribute('capture', capture);
    input.onchange = input.oncancel = () => {
      input.remove();
      done([...(input.files ?? [])]);
    };
    document.body.append(input);
    input.click();
  });

const asFile = (file: File): Captured => ({
  kind: 'file',
  uri: URL.createObjectURL(file),
  name: file.name,
  mime: file.type || UNKNOWN_MIME,
});

/** Encoded again as on the phone, which turns it upright and drops its location. */
async function asPhoto(file: File): Promise<Captured> {
  const bitmap = await createImageBitmap(file);
  const { maxWidth, maxHeight, quality } = PHOTO_FORMAT;
  const scale = Math.min(1, maxWidth / bitmap.width, maxHeight / bitmap.height);
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  if (file.type === 'image/gif')
    return { ...asFile(file), kind: 'photo', width, height };
  const [type, extension] =
    file.type === 'image/png' ? [file.type, '.png'] : ['image/jpeg', '.jpg'];
  const encoded = new File(
    [await canvas.convertToBlob({ type, quality })],
    file.name.replace(/(\.\w+)?$/, extension),
    { type },
  );
  return { ...asFile(encoded), kind: 'photo', width, height };
}

const asVideo = (file: File): Promise<Captured> =>
  new Promise((done, fail) => {
    const captured = asFile(file);
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = () => {
      done({ ...captured, kind: 'video', durationMs: video.duration * 1000 });
      video.removeAttribute('src');
      video.load();
    };
    video.onerror = () => {
      URL.revokeObjectURL(captured.uri);
      fail(new Error('Not a video'));
    };
    video.src = captured.uri;
  });

/** One at a time, so that only one photo is ever decoded. */
async function asMedia(files: File[]): Promise<Chosen> {
  const chosen: Chosen = [];
  for (const file of files) {
    const read = file.type.startsWith('video/') ? asVideo : asPhoto;
    chosen.push(await read(file).catch(() => null));
  }
  return chosen;
}

export const pickers: Pickers = {
  library: async most =>
    asMedia(await choose({ accept: 'image/*,video/*', multiple: most > 1 })),
  camera: async kind =>
    asMedia(
      await choose(
        { accept: kind === 'photo' ? 'image/*' : 'video/*' },
        'environment',
      ),
    ),
  documents: async () => (await choose({ multiple: true })).map(asFile),
  discard: async uri => URL.revokeObjectURL(uri),
  // Object URLs end with the page.
  discardLeftovers: async () => {},
};
