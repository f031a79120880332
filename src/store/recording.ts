// Recording sound into an idea. However it ends, what was recorded is kept unless the user says no.
import type { Chosen, RecorderProgress } from '../types/media';
import {
  attachCaptured,
  prepareCapture,
  Refusal,
  type Trouble,
} from './attachments';
import type { Thunk } from './state';
import { inTurn, type Turn } from './turns';

export interface Take {
  finish(): void;
  throwAway(): void;
  /** Resolves once the recording is in the idea, or will not be. */
  outcome: Promise<Trouble | undefined>;
}

export const recordInto =
  (
    ideaId: string,
    listener: {
      /** The microphone has opened, or closed. */
      onLive(live: boolean): void;
      onProgress(progress: RecorderProgress): void;
    },
  ): Thunk<Take> =>
  (dispatch, _getState, { services }) => {
    const { recorder, pickers } = services.media;
    let wish: 'keep' | 'throwAway' | undefined;
    let interrupted = false;
    let endTurn: (() => void) | undefined;

    const record = async (turn: Turn): Promise<Chosen> => {
      await prepareCapture(services, ['microphone']);
      if (turn.isOver()) return [];
      const recording = await recorder
        .start({ onProgress: listener.onProgress, onInterrupted: turn.end })
        .catch(() => Promise.reject(new Refusal('microphoneBusy')));
      listener.onLive(true);
      await turn.ended;
      interrupted = wish === undefined;
      listener.onLive(false);
      const captured = await recording.stop();
      if (wish !== 'throwAway') return [captured];
      await pickers.discard(captured.uri);
      return [];
    };

    const attached = dispatch(
      attachCaptured(ideaId, async () => {
        const turn = dispatch(inTurn(record));
        endTurn = turn.end;
        return (await turn.done) ?? [];
      }),
    );
    const endWith = (wanted: typeof wish) => () => {
      wish ??= wanted;
      endTurn?.();
    };
    return {
      finish: endWith('keep'),
      throwAway: endWith('throwAway'),
      outcome: attached.then(
        trouble =>
          trouble ?? (interrupted ? { reason: 'interrupted' } : undefined),
      ),
    };
  };
