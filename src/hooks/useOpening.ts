import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { openAttachment } from '../store/viewing';
import type { Attachment } from '../types/model';
import { DiskFullError } from '../types/storage';
import { announce } from '../utils/announce';
import { useAct } from './runtime';

/** Opens a photo or a file over the app, once however often it is tapped. */
export function useOpening(attachment: Attachment, title: string): () => void {
  const act = useAct();
  const { t } = useTranslation();
  const opening = useRef(false);
  return async () => {
    if (opening.current) return;
    opening.current = true;
    try {
      await act(openAttachment(attachment, title));
    } catch (error) {
      announce(
        t(
          error instanceof DiskFullError ? 'common.diskFull' : 'media.unopened',
        ),
      );
    }
    opening.current = false;
  };
}
