import { useFocusEffect } from '@react-navigation/native';
import i18next from 'i18next';
import { useCallback, useRef, useState } from 'react';
import { MAX_ATTACHMENTS } from '../constants/limits';
import type { Draft } from '../journal/draft';
import { attachFrom, type Source, type Trouble } from '../store/attachments';
import { recordInto, type Take } from '../store/recording';
import type { RecorderProgress } from '../types/media';
import { announce } from '../utils/announce';
import { Emitter } from '../utils/emitter';
import { useAct } from './runtime';
import { useSheet, type SheetControl } from './useSheet';

export interface Attaching {
  sheet: SheetControl;
  /** Closes the sheet, and opens a picker or starts recording. */
  add(source: Source | 'audio'): Promise<void>;
  /** Something is being picked or stored. */
  isBusy: boolean;
  trouble?: Trouble;
  dismiss(): void;
  isRecording: boolean;
  /** Outside React's state, so that the Editor is not drawn again ten times a second. */
  progress: Emitter<RecorderProgress>;
  finishRecording(): void;
  throwRecordingAway(): void;
}

export function describeTrouble({ reason, dropped }: Trouble): {
  title?: string;
  text: string;
} {
  return {
    title: dropped ? i18next.t('media.dropped', { count: dropped }) : undefined,
    text: i18next.t(`media.troubles.${reason}`, { most: MAX_ATTACHMENTS }),
  };
}

/** Adding photos, videos, recordings and files to a draft. Leaving the screen keeps a recording. */
export function useAttaching(draft: Draft): Attaching {
  const act = useAct();
  const sheet = useSheet();
  const [tasks, setTasks] = useState(0);
  const [trouble, setTrouble] = useState<Trouble>();
  const [isRecording, setRecording] = useState(false);
  const [progress] = useState(() => new Emitter<RecorderProgress>());
  const take = useRef<Take>(undefined);
  const inFront = useRef(false);

  useFocusEffect(
    useCallback(() => {
      inFront.current = true;
      return () => {
        inFront.current = false;
        take.current?.finish();
      };
    }, []),
  );

  const record = (): Take['outcome'] => {
    take.current?.finish();
    take.current = act(
      recordInto(draft.id, {
        onLive: setRecording,
        onProgress: event => progress.emit(event),
      }),
    );
    return take.current.outcome;
  };

  const add: Attaching['add'] = async source => {
    await sheet.hide();
    if (!inFront.current) return;
    setTrouble(undefined);
    setTasks(count => count + 1);
    const met = await (source === 'audio'
      ? record()
      : act(attachFrom(draft.id, source)));
    setTasks(count => count - 1);
    if (!met) return;
    if (inFront.current) return setTrouble(met);
    const { title, text } = describeTrouble(met);
    announce(title ? `${title}\n${text}` : text);
  };

  const show = (): void => {
    if (draft.roomForAttachments <= 0) return setTrouble({ reason: 'limit' });
    sheet.show();
  };

  return {
    sheet: { ...sheet, show },
    add,
    isBusy: tasks > (isRecording ? 1 : 0),
    trouble,
    dismiss: () => setTrouble(undefined),
    isRecording,
    progress,
    finishRecording: () => take.current?.finish(),
    throwRecordingAway: () => take.current?.throwAway(),
  };
}
