// Showing a photo or a file in a dialog that fills the window.
import i18next from 'i18next';
import { hue } from '../constants/tokens';
import type { Viewer } from '../types/media';
import { readBlob } from './blobs.web';

function styled<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.style.cssText = cssText;
  return made;
}

const FILL = 'flex: 1; min-height: 0; width: 100%; object-fit: contain;';

/** Only kinds that cannot run a script: a web page or an SVG would run it as the app. */
async function pageFor(
  blob: Blob,
  title: string,
  mime: string,
): Promise<(HTMLElement & { src?: string }) | undefined> {
  const src = (): string => URL.createObjectURL(blob.slice(0, blob.size, mime));
  if (/^image\/(jpeg|png|gif|webp)$/.test(mime))
    return styled('img', FILL, { src: src(), alt: title });
  if (/^(audio|video)\//.test(mime))
    return styled('video', FILL, { src: src(), controls: true });
  if (mime === 'application/pdf')
    return styled('iframe', `${FILL} border: 0`, { src: src(), title });
  if (mime !== 'text/plain') return undefined;
  return styled(
    'div',
    'flex: 1; padding: 16px; overflow: auto; white-space: pre-wrap; text-align: start',
    { textContent: await blob.text(), tabIndex: 0 },
  );
}

export const viewer: Viewer = {
  async show(path, { title, mime }) {
    const page = await pageFor(await readBlob(path), title, mime);
    if (!page) return false;
    const header = styled(
      'form',
      'display: flex; align-items: center; padding: 4px 4px 4px 16px',
      { method: 'dialog' },
    );
    header.append(
      styled(
        'h2',
        'flex: 1; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; text-align: start',
        { textContent: title },
      ),
      styled('button', 'min-width: 72px; background: none; color: inherit', {
        textContent: i18next.t('common.done'),
      }),
    );
    const dialog = styled(
      'dialog',
      `display: flex; flex-direction: column; width: 100%; height: 100%; max-width: none; max-height: none;
       padding: 0; border-radius: 0; background: ${hue.night}; color: ${hue.onFill}`,
      { ariaLabel: title },
    );
    dialog.onclose = () => {
      dialog.remove();
      if (page.src) URL.revokeObjectURL(page.src);
    };
    dialog.append(header, page);
    document.body.append(dialog);
    dialog.showModal();
    return true;
  },
};
