// A keychain in memory. Devices that are given the same one are on the same iCloud account.
import type { Keychain } from '../src/types/sync';

export function memoryKeychain(
  secrets = new Map<string, string>(),
): Keychain & { secrets: typeof secrets } {
  return {
    secrets,
    names: async () => [...secrets.keys()],
    async read(name) {
      const secret = secrets.get(name);
      if (!secret) throw new Error('No such secret');
      return secret;
    },
    write: async (name, secret) => {
      secrets.set(name, secret);
    },
  };
}
