// Opening a photo or a file.
import type { Attachment } from '../types/model';
import { SCRATCH } from '../types/storage';
import { newId } from '../utils/ids';
import type { Thunk } from './state';
import { hush } from './turns';

/** In UTF-16 units, each of which may take three of a file name's 255 bytes. */
const LONGEST_NAME = 80;

/** A name from a backup or the server could hold a path. The end is kept, for its extension. */
const asFileName = (name: string): string =>
  name.slice(-LONGEST_NAME).replace(/[/\\:\p{Cc}\p{Cs}]|^\./gu, '_') || '_';

/** Shows it in the viewer, or offers a kind that the viewer cannot show to other apps. */
export const openAttachment =
  (attachment: Attachment, title: string): Thunk<Promise<void>> =>
  async (dispatch, _getState, { services, vault }) => {
    const { files, media, sharing } = services;
    const { kind, mime, name } = attachment;
    const path = vault.pathOf(attachment);
    // A file may hold sound.
    if (kind === 'file') await dispatch(hush());
    if (await media.viewer.show(path, { title, mime })) return;
    const folder = `${SCRATCH}/${newId()}`;
    const copy = `${folder}/${asFileName(name)}`;
    try {
      await files.copy(path, copy);
      await sharing.share([copy]);
    } finally {
      await files.remove(folder);
    }
  };
