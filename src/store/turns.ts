// Using the microphone or the speaker for as long as nothing else asks for it.
import type { Thunk } from './state';

export interface Turn {
  /** Resolves at `end`, when another user of sound asks, or when the app goes to the background. */
  ended: Promise<void>;
  isOver(): boolean;
  end(): void;
}

/** Runs `work` once the last user of sound has finished, unless it is over by then. The next user waits for it. */
export const inTurn =
  <Result>(
    work: (turn: Turn) => Promise<Result>,
  ): Thunk<{ end(): void; done: Promise<Result | undefined> }> =>
  (_dispatch, _getState, { sound, services }) => {
    let over = false;
    let end = (): void => {};
    const ended = new Promise<void>(resolve => {
      end = () => {
        over = true;
        resolve();
      };
    });
    const stopListening = services.lifecycle.listen(phase => {
      if (phase === 'background') end();
    });
    const run = async (): Promise<Result | undefined> => {
      const giveBack = await sound.take(async () => {
        end();
        await done;
      });
      try {
        return over
          ? undefined
          : await work({ ended, end, isOver: () => over });
      } finally {
        stopListening();
        giveBack();
      }
    };
    const done: Promise<Result | undefined> = run();
    return { end, done };
  };

/** Has the current user of sound finish, before a system screen that may make or record sound. */
export const hush =
  (): Thunk<Promise<void>> =>
  async (_dispatch, _getState, { sound }) =>
    (await sound.take(() => {}))();
