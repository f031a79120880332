// Who is syncing: a random secret in iCloud Keychain, which the account's devices share.
import type { Keychain } from '../types/sync';
import { isoNow, type Clock } from '../utils/clock';
import { newId } from '../utils/ids';

const PREFIX = 'sync-identity.';

export interface Identity {
  /** The secret's name in the keychain. It reveals nothing. */
  name: string;
  token: string;
}

/** Names sort by age, so devices that minted at once come to agree on the earliest. */
export async function findIdentity(
  keychain: Keychain,
): Promise<Identity | undefined> {
  const [name] = (await keychain.names())
    .filter(one => one.startsWith(PREFIX))
    .sort();
  return name ? { name, token: await keychain.read(name) } : undefined;
}

/** Mints only where the keychain has answered that it holds none. Nothing is ever overwritten. */
export async function ensureIdentity(
  keychain: Keychain,
  clock: Clock,
): Promise<Identity> {
  const found = await findIdentity(keychain);
  if (found) return found;
  const name = `${PREFIX}${isoNow(clock).replace(/\D/g, '')}.${newId()}`;
  const token = Array.from(crypto.getRandomValues(new Uint8Array(32)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await keychain.write(name, token);
  return { name, token };
}
