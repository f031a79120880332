// iCloud Keychain. Secrets are internet credentials, the one kind that the library can list there.
import {
  ACCESSIBLE,
  getAllInternetCredentialServers,
  getInternetCredentials,
  setInternetCredentials,
} from 'react-native-keychain';
import type { Keychain } from '../types/sync';

const IN_ICLOUD = { cloudSync: true };

export const keychain: Keychain = {
  names: () => getAllInternetCredentialServers(IN_ICLOUD),
  async read(name) {
    const item = await getInternetCredentials(name, IN_ICLOUD);
    if (!item) throw new Error('The secret has left the keychain');
    return item.password;
  },
  async write(name, secret) {
    await setInternetCredentials(name, 'sync', secret, {
      ...IN_ICLOUD,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    });
  },
};
