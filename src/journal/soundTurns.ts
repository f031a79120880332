// One user of sound at a time: dictation, the recorder, a player or the camera.

export class SoundTurns {
  private holder?: { finish: () => Promise<void> | void };
  private handover: Promise<void> = Promise.resolve();

  /**
   * Has the current user finish and keep its work, then resolves with the function that gives
   * the turn back. `finish` is called if another user asks first, even before this resolves.
   */
  async take(finish: () => Promise<void> | void): Promise<() => void> {
    const previous = this.holder;
    const mine = { finish };
    this.holder = mine;
    this.handover = Promise.allSettled([
      this.handover,
      (async () => previous?.finish())(),
    ]).then(() => {});
    await this.handover;
    return () => {
      if (this.holder === mine) this.holder = undefined;
    };
  }
}
