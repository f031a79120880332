// Pictures of views in a browser, which draws a copy of the element inside an SVG image.
import type { Rendering } from '../types/rendering';

const dataUrlOf = (blob: Blob): Promise<string> =>
  new Promise((done, fail) => {
    const reader = new FileReader();
    reader.onload = () => done(String(reader.result));
    reader.onerror = () => fail(reader.error);
    reader.readAsDataURL(blob);
  });

/** An SVG image loads nothing, so the copy carries its styles and its photos. */
async function selfContained(view: HTMLElement): Promise<HTMLElement> {
  const copy = view.cloneNode(true) as HTMLElement;
  // react-native-web shows an image as a background, with an unseen img beside it.
  for (const image of copy.querySelectorAll('img')) {
    const photo = await dataUrlOf(await (await fetch(image.src)).blob());
    const shown = image.previousElementSibling as HTMLElement;
    shown.style.backgroundImage = `url("${photo}")`;
    image.remove();
  }
  const style = document.createElement('style');
  style.textContent = [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules].map(rule => rule.cssText))
    .join('');
  copy.append(style);
  return copy;
}

export const rendering: Rendering = {
  async capture(view, { width, height }) {
    const element = view as HTMLElement;
    const box = `0 0 ${element.offsetWidth} ${element.offsetHeight}`;
    const markup = new XMLSerializer().serializeToString(
      await selfContained(element),
    );
    const picture = new Image();
    picture.src = await dataUrlOf(
      new Blob(
        [
          `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${box}">`,
          `<foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`,
        ],
        { type: 'image/svg+xml' },
      ),
    );
    await picture.decode();
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    canvas.getContext('2d')?.drawImage(picture, 0, 0);
    const jpeg = await fetch(canvas.toDataURL('image/jpeg', 0.9));
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};
