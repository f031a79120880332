// Secrets in the browser's own storage, which no other device shares.
import { createStore, get, keys, set } from 'idb-keyval';
import type { Keychain } from '../types/sync';

const store = createStore('keychain', 'secrets');

export const keychain: Keychain = {
  names: () => keys<string>(store),
  async read(name) {
    const secret = await get<string>(name, store);
    if (!secret) throw new Error('No such secret');
    return secret;
  },
  write: (name, secret) => set(name, secret, store),
};
