// Why a backup or a restore did not happen.

export type Refusal =
  | {
      reason:
        | 'notBackup'
        | 'truncated'
        | 'corrupt'
        | 'encrypted'
        | 'several'
        | 'unsafePath'
        | 'notUtf8'
        | 'notJson'
        | 'diskFull'
        | 'unloaded'
        | 'unsaved'
        | 'busy'
        | 'failed';
    }
  | { reason: 'newer'; version: number }
  /** `place` is where in the JSON, such as `ideas[3].body`. */
  | { reason: 'invalid' | 'duplicate'; place: string }
  | { reason: 'missingFile' | 'wrongSize'; file: string }
  | { reason: 'noSpace'; needed: number; free: number }
  | { reason: 'tooMuchText'; most: number };

export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.reason);
  }
}

export function refuse(refusal: Refusal): never {
  throw new RefusalError(refusal);
}
