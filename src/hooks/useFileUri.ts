import { useEffect, useState } from 'react';
import type { Attachment } from '../types/model';
import { useRuntime } from './runtime';

/** Where a view can load the attachment: undefined while looking, null when its file is missing. */
export function useFileUri(attachment: Attachment): string | null | undefined {
  const { services, vault } = useRuntime();
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  // Sync commits the record again once its file has arrived, so look again for each new record.
  useEffect(() => {
    let wanted = true;
    const show = (uri?: string): void => {
      if (wanted) setFound({ id: attachment.id, uri: uri ?? null });
    };
    services.files.uri(vault.pathOf(attachment)).then(show, () => show());
    return () => {
      wanted = false;
    };
  }, [attachment, services, vault]);
  return found?.id === attachment.id ? found.uri : undefined;
}
