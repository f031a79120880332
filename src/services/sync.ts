// What sync needs from the device and the build.
import { backendAt } from '../api';
import { buildConfig } from '../constants/config';
import type { SyncServices } from '../types/sync';
import { isICloudAvailable } from './icloud';
import { keychain } from './keychain';

export const sync: SyncServices = {
  backend: backendAt(buildConfig.syncServer, __DEV__),
  keychain,
  isSignedIn: isICloudAvailable,
};
