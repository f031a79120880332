import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '../backup/refusal';
import { dateLabel, timeLabel } from '../locales/dates';
import {
  backUp,
  restoreBackup,
  type Replacement,
  type Step,
} from '../store/backup';
import { selectSettings } from '../store/selectors';
import { announce } from '../utils/announce';
import { useAct, useJournal } from './runtime';
import { useConfirm } from './useConfirm';

const MEGABYTE = 1_000_000;

export interface Backups {
  /** From the tap until the end, the picker and the share sheet included. */
  busy: boolean;
  step?: Step;
  /** How the last backup or restore fell short. */
  note?: { title?: string; text: string; variant: 'danger' | 'warm' };
  backUp(): void;
  restore(): void;
  dismiss(): void;
}

function wordingOf(refusal: Refusal, t: TFunction): string {
  const values: Record<string, string | number> = { ...refusal };
  if (refusal.reason === 'noSpace') {
    values.needed = Math.ceil(refusal.needed / MEGABYTE);
    values.free = Math.floor(refusal.free / MEGABYTE);
  }
  if (refusal.reason === 'tooMuchText') values.most = refusal.most / MEGABYTE;
  return t(`settings.refusals.${refusal.reason}`, values);
}

/** The archiver reports each file. Only a new whole percent is worth drawing. */
const looksAlike = (a?: Step, b?: Step): boolean =>
  a?.stage === b?.stage &&
  Math.round((a?.fraction ?? 0) * 100) === Math.round((b?.fraction ?? 0) * 100);

export function useBackups(): Backups {
  const { t } = useTranslation();
  const act = useAct();
  const confirm = useConfirm();
  const syncing = useJournal(state => selectSettings(state).syncEnabled);
  const [busy, setBusy] = useState(false);
  const [step, setStep] = useState<Step>();
  const [note, setNote] = useState<Backups['note']>();

  const onStep = (next?: Step): void =>
    setStep(last => (looksAlike(last, next) ? last : next));
  const ideas = (count: number): string => t('settings.ideas', { count });
  const refused = (title: string, refusal: Refusal): Backups['note'] => ({
    title,
    text: wordingOf(refusal, t),
    variant: 'danger',
  });

  function ask(replacement: Replacement): Promise<boolean> {
    const question = t('settings.replaceQuestion', {
      date: dateLabel(replacement.createdAt),
      time: timeLabel(replacement.createdAt),
      backup: ideas(replacement.backupIdeas),
      current: ideas(replacement.currentIdeas),
    });
    return confirm({
      title: t('settings.replaceTitle'),
      message: syncing
        ? `${question} ${t('settings.replaceStopsSync')}`
        : question,
      yes: t('settings.replace'),
      destructive: true,
    });
  }

  const run = (job: () => Promise<Backups['note']>) => async () => {
    setBusy(true);
    setNote(undefined);
    setNote(await job());
    setStep(undefined);
    setBusy(false);
  };

  return {
    busy,
    step,
    note,
    dismiss: () => setNote(undefined),
    backUp: run(async () => {
      const outcome = await act(backUp(onStep));
      if ('refusal' in outcome)
        return refused(t('settings.notBackedUp'), outcome.refusal);
      const count = outcome.done.missing;
      if (count > 0)
        return { text: t('settings.missing', { count }), variant: 'warm' };
    }),
    restore: run(async () => {
      const outcome = await act(restoreBackup(ask, onStep));
      if ('refusal' in outcome)
        return refused(t('settings.notRestored'), outcome.refusal);
      if (outcome.done)
        announce(
          t('settings.restored', { ideas: ideas(outcome.done.backupIdeas) }),
        );
    }),
  };
}
