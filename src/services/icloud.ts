// Whether the phone is signed in to iCloud.
import { appModule } from './appModule';

export const isICloudAvailable = (): Promise<boolean> =>
  appModule().isICloudAvailable();
