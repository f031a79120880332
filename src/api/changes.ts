// Pushing and pulling records.
import type { AxiosInstance } from 'axios';
import type { Backend } from '../types/sync';
import { pageSchema, receiptSchema } from '../types/syncWire';
import { callOptions } from './client';

export const changeCalls = (
  http: AxiosInstance,
): Pick<Backend, 'push' | 'pull'> => ({
  async push(caller, changes) {
    const { data } = await http.post(
      '/v1/changes',
      { changes },
      callOptions(caller),
    );
    return receiptSchema.parse(data);
  },
  async pull(caller, cursor) {
    const { data } = await http.get('/v1/changes', {
      ...callOptions(caller),
      params: { cursor },
    });
    return pageSchema.parse(data);
  },
});
