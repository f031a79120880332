// Faults in the app's own code.

export interface Crashes {
  /** Sends the error's kind and stack, never its message, where the build has a DSN. Never rejects. */
  report(error: unknown): Promise<void>;
  /** Hands over each error that nothing caught, which would otherwise close the app. */
  listen(listener: (error: unknown) => void): () => void;
}
