// Uploading and downloading attachments' files, a chunk a call.
import type { AxiosInstance } from 'axios';
import type { Backend } from '../types/sync';
import { progressSchema } from '../types/syncWire';
import { callOptions } from './client';

export const fileCalls = (
  http: AxiosInstance,
): Pick<Backend, 'upload' | 'download'> => ({
  async upload(caller, fileId, offset, chunk) {
    // axios would send the whole buffer behind a view, so the chunk gets its own.
    const { buffer } = new Uint8Array(chunk);
    const { data } = await http.put(`/v1/files/${fileId}`, buffer, {
      ...callOptions(caller, 'application/octet-stream'),
      params: { offset },
    });
    return progressSchema.parse(data).received;
  },
  async download(caller, fileId, offset) {
    const { data } = await http.get<ArrayBuffer>(`/v1/files/${fileId}`, {
      ...callOptions(caller),
      params: { offset },
      responseType: 'arraybuffer',
    });
    return new Uint8Array(data);
  },
});
