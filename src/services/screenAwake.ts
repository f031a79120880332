// Keeps the phone from locking itself during slow work.
import { appModule } from './appModule';

export const keepScreenAwake = (on: boolean): void =>
  appModule().keepScreenAwake(on);
