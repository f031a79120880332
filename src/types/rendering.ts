// Turning pages into pictures, and pictures and clips into video. Both run on the device.

export interface Size {
  width: number;
  height: number;
}

/** What a media file really holds. */
export interface ClipFacts {
  durationMs: number;
  /** The index of its moving picture, if it has one. */
  pictureStream?: number;
  sound?: {
    stream: number;
    codec: string;
    channels: number;
    durationMs: number;
  };
}

export interface Transcoder {
  /** The ffmpeg arguments that choose this device's video encoder. */
  encoder: string[];
  /** What ffmpeg calls a file of the app's folder. */
  locate(path: string): string;
  /** Undefined for a file that holds no readable sound or video. */
  inspect(path: string): Promise<ClipFacts | undefined>;
  /** Settles only once ffmpeg has stopped writing, and rejects unless it succeeded. */
  run(
    args: string[],
    onTime: (writtenMs: number) => void,
    signal: AbortSignal,
  ): Promise<void>;
}

export interface Rendering {
  /** A JPEG of a mounted, opaque view. It carries nothing of its photos' metadata. */
  capture(view: object, pixels: Size): Promise<Uint8Array>;
  /** Stops the phone from locking itself. Absent in a browser. */
  stayAwake?(on: boolean): void;
  /** Absent in a browser. */
  transcoder?: Transcoder;
}
