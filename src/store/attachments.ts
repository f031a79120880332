// Adding media to an idea. A file is in the journal's folder before any record names it.
import type { Draft } from '../journal/draft';
import { localPathOf } from '../journal/format';
import { freshFields } from '../journal/records';
import { NoCameraError, type Captured, type Chosen } from '../types/media';
import type { Attachment } from '../types/model';
import type { Services } from '../types/services';
import { DiskFullError } from '../types/storage';
import { newId } from '../utils/ids';
import { stampNow } from './commit';
import { holdDraft } from './drafts';
import type { Thunk } from './state';
import { hush } from './turns';

/** The phone's picker holds every chosen photo in memory at once. */
const MOST_IN_ONE_PICK = 30;
/** With less than this free, a capture would fail half way, or leave no room for the text. */
const LEAST_FREE_BYTES = 20 * 1024 * 1024;

export type Source = 'library' | 'photo' | 'video' | 'documents';

export interface Trouble {
  reason:
    | 'camera'
    | 'microphone'
    | 'microphoneBusy'
    | 'noCamera'
    | 'diskFull'
    | 'limit'
    | 'unreadable'
    | 'interrupted';
  /** How many of the chosen items were left out. */
  dropped?: number;
}

/** Ends an attempt before anything was captured. */
export class Refusal extends Error {
  constructor(readonly reason: Trouble['reason']) {
    super(reason);
  }
}

const isNearlyFull = async ({ files }: Services): Promise<boolean> =>
  (await files.freeSpace()) < LEAST_FREE_BYTES;

/** Refuses before the user has said or filmed something that could not be kept. */
export async function prepareCapture(
  services: Services,
  abilities: ('camera' | 'microphone')[],
): Promise<void> {
  for (const ability of abilities) {
    if (!(await services.permissions.request(ability)))
      throw new Refusal(ability);
  }
  if (await isNearlyFull(services)) throw new Refusal('diskFull');
}

/** A fraction or a NaN would make the stored record read as damaged. */
const whole = (value?: number): number | undefined =>
  value !== undefined && Number.isSafeInteger(Math.round(value)) && value > 0
    ? Math.round(value)
    : undefined;

interface Stored {
  path: string;
  record: Omit<Attachment, 'order'>;
}

const storeFile =
  (ideaId: string, captured: Captured): Thunk<Promise<Stored>> =>
  async (dispatch, _getState, { services: { files }, vault }) => {
    const { uri, kind, name, mime } = captured;
    const id = newId();
    const localPath = localPathOf({ ideaId, id, name });
    const path = vault.pathOf({ localPath });
    try {
      await files.adopt(uri, path);
      const bytes = await files.size(path);
      // An empty document is still a document. Empty media cannot be shown or played.
      if (bytes === undefined || (bytes === 0 && kind !== 'file'))
        throw new Error('Nothing was captured');
      const record = {
        ...freshFields(dispatch(stampNow())),
        id,
        ideaId,
        localPath,
        kind,
        name,
        mime,
        bytes,
        durationMs: whole(captured.durationMs),
        width: whole(captured.width),
        height: whole(captured.height),
      };
      return { path, record };
    } catch (error) {
      await Promise.allSettled([files.remove(path)]);
      throw error;
    }
  };

async function reasonFor(
  error: unknown,
  services: Services,
): Promise<Trouble['reason']> {
  if (error instanceof Refusal) return error.reason;
  if (error instanceof NoCameraError) return 'noCamera';
  // The pickers do not say why they could not make their copy.
  return error instanceof DiskFullError ||
    (await isNearlyFull(services).catch(() => false))
    ? 'diskFull'
    : 'unreadable';
}

const lastAdded = new WeakMap<Draft, string>();

/** The id of the attachment that the user added last since the draft was opened. */
export const lastAddedTo = (draft: Draft): string | undefined =>
  lastAdded.get(draft);

const keep =
  (draft: Draft, chosen: Chosen): Thunk<Promise<Trouble | undefined>> =>
  async (dispatch, _getState, { services }) => {
    const stored: Stored[] = [];
    let reason: Trouble['reason'] | undefined;
    for (const captured of chosen) {
      try {
        if (!captured) throw new Error('The picker could not read it');
        if (!draft.isDiscarded && stored.length < draft.roomForAttachments)
          stored.push(await dispatch(storeFile(draft.id, captured)));
      } catch (error) {
        reason ??= await reasonFor(error, services);
      }
    }

    // Meanwhile the idea may have been deleted, or filled by another pick.
    const spare = stored.splice(
      draft.isDiscarded ? 0 : Math.max(0, draft.roomForAttachments),
    );
    if (stored.length > 0) {
      lastAdded.set(draft, stored[stored.length - 1].record.id);
      draft.attach(stored.map(({ record }) => record));
    }
    await Promise.allSettled([
      ...spare.map(({ path }) => services.files.remove(path)),
      ...chosen.map(item => item && services.media.pickers.discard(item.uri)),
    ]);
    const dropped = chosen.length - stored.length;
    return dropped === 0 || draft.isDiscarded
      ? undefined
      : { reason: reason ?? 'limit', dropped };
  };

/** Adds what `capture` gives to the idea, whether or not its Editor is still open by then. Never rejects. */
export const attachCaptured =
  (
    ideaId: string,
    capture: (room: number) => Promise<Chosen>,
  ): Thunk<Promise<Trouble | undefined>> =>
  async (dispatch, _getState, { services, watch }) => {
    const { draft, release } = dispatch(holdDraft(ideaId));
    let held = true;
    const letGo = (): void => {
      stopWatching();
      if (held) release();
      held = false;
    };
    // A draft of the old journal must not be saved into a restored one, or reopened there.
    const stopWatching = watch(
      state => state.journal.phase === 'opening',
      () => {
        draft.discard();
        letGo();
      },
    );
    try {
      if (draft.roomForAttachments <= 0) throw new Refusal('limit');
      return await dispatch(
        keep(draft, await capture(draft.roomForAttachments)),
      );
    } catch (error) {
      return { reason: await reasonFor(error, services) };
    } finally {
      letGo();
    }
  };

export const attachFrom =
  (ideaId: string, source: Source): Thunk<Promise<Trouble | undefined>> =>
  (dispatch, _getState, { services }) =>
    dispatch(
      attachCaptured(ideaId, async room => {
        const { pickers } = services.media;
        if (source === 'documents') return pickers.documents();
        if (source === 'library')
          return pickers.library(Math.min(room, MOST_IN_ONE_PICK));
        await prepareCapture(
          services,
          source === 'video' ? ['camera', 'microphone'] : ['camera'],
        );
        await dispatch(hush());
        return pickers.camera(source);
      }),
    );
