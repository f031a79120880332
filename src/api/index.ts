// The sync server as a Backend.
import type { Backend } from '../types/sync';
import { changeCalls } from './changes';
import { createHttp } from './client';
import { fileCalls } from './files';

/** Undefined for no address, and outside development for one that is not HTTPS. */
export function backendAt(
  address: string,
  development: boolean,
): Backend | undefined {
  if (!(development ? /^https?:\/\/./ : /^https:\/\/./).test(address))
    return undefined;
  const http = createHttp(address);
  return { ...changeCalls(http), ...fileCalls(http) };
}
