import type { Refusal } from '../../src/types/syncWire';

/** A call that the server will not carry out. Its message holds none of the user's text. */
export class Refused extends Error {
  constructor(
    readonly reason: Refusal,
    message: string,
  ) {
    super(message);
  }
}
