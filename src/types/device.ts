// Small abilities of the device that several features use.

export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** Returns the function that removes the listener. */
  listen(listener: (phase: AppPhase) => void): () => void;
}

export interface Question {
  title: string;
  message?: string;
  yes: string;
  no: string;
  destructive?: boolean;
}

export interface Dialogs {
  confirm(question: Question): Promise<boolean>;
}

export interface Permissions {
  /** Whether access is granted. Prompts the first time. */
  request(ability: 'microphone' | 'camera' | 'speech'): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Sharing {
  /** Offers files of the app's folder in the share sheet. Resolves once it closes, shared or not. */
  share(paths: string[]): Promise<void>;
}
