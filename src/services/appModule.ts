// The app's own native module, ios/IdeaJournal/JournalModule.swift.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface JournalModule extends TurboModule {
  isICloudAvailable(): Promise<boolean>;
  keepScreenAwake(on: boolean): void;
  /** Replaces the file that the recall widget reads, and redraws the widget. */
  publishRecall(json: string): Promise<void>;
}

export const appModule = (): JournalModule =>
  TurboModuleRegistry.getEnforcing<JournalModule>('JournalModule');
