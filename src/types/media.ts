// Getting photos, videos, recordings and files from the device, and playing or showing them.
import type { Attachment } from './model';

/** A temporary file. Whoever receives it adopts it or discards it. */
export interface Captured extends Pick<
  Attachment,
  'kind' | 'name' | 'mime' | 'durationMs' | 'width' | 'height'
> {
  uri: string;
}

/** What the user chose, in order, with null for one that could not be read. Empty on Cancel. */
export type Chosen = (Captured | null)[];

export class NoCameraError extends Error {}

/** Photos come upright and without their location. */
export interface Pickers {
  library(most: number): Promise<Chosen>;
  /** Rejects with `NoCameraError` where there is none. */
  camera(kind: 'photo' | 'video'): Promise<Chosen>;
  documents(): Promise<Chosen>;
  /** Removes a captured file. A missing one is no error. */
  discard(uri: string): Promise<void>;
  /** Removes the copies that an earlier run of the app left outside the scratch folder. */
  discardLeftovers(): Promise<void>;
}

export interface RecorderProgress {
  elapsedMs: number;
  /** The loudness, 0 at most. */
  decibels: number;
}

export interface Recorder {
  /** Resolves once the microphone is open. `stop` must follow, also after an interruption. */
  start(listener: {
    onProgress(progress: RecorderProgress): void;
    /** A call, a lost microphone or a full disk ended it. */
    onInterrupted(): void;
  }): Promise<{ stop(): Promise<Captured> }>;
}

export interface Playback {
  seek(ms: number): Promise<void>;
  stop(): Promise<void>;
}

export interface Player {
  /** Rejects for a file that cannot be played. `stop` must follow, also after the end. */
  play(
    uri: string,
    fromMs: number,
    listener: {
      onProgress(ms: number): void;
      /** It reached the end, or else a call or a lost headset paused it. */
      onEnd(finished: boolean): void;
    },
  ): Promise<Playback>;
}

export interface Viewer {
  /** Shows a stored file over the app. False for a kind that it cannot show. */
  show(path: string, about: { title: string; mime: string }): Promise<boolean>;
}

export interface MediaServices {
  pickers: Pickers;
  player: Player;
  recorder: Recorder;
  viewer: Viewer;
}
