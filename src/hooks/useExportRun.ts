// Runs one export at a time, posing each page for its picture. Leaving the screen cancels it.
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { runExport } from '../export/job';
import type { Keepsake } from '../export/keepsake';
import { ExportError } from '../export/refusals';
import { pixelsOf, type Output } from '../export/styles';
import { clockFace } from '../utils/duration';
import { newId } from '../utils/ids';
import { useRuntime } from './runtime';
import { useConfirm } from './useConfirm';

/** A page to mount, and what to call once it and its photos are drawn. */
export interface Pose {
  key: string;
  keepsake: Keepsake;
  index: number;
  ready(view: object): void;
  fail(error: ExportError): void;
}

export interface ExportRun {
  /** From 0 to 1, while an export runs. */
  progress?: number;
  pose?: Pose;
  failure?: ExportError;
  start(keepsake: Keepsake, output: Output): Promise<void>;
  cancel(): void;
  dismiss(): void;
}

export function useExportRun(): ExportRun {
  const { t } = useTranslation();
  const { services, vault } = useRuntime();
  const confirm = useConfirm();
  const [progress, setProgress] = useState<number>();
  const [pose, setPose] = useState<Pose>();
  const [failure, setFailure] = useState<ExportError>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const start = async (keepsake: Keepsake, output: Output): Promise<void> => {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    let posed: Pose | undefined;
    signal.addEventListener('abort', () =>
      posed?.fail(new ExportError('cancelled')),
    );
    const draw = async (index: number): Promise<Uint8Array> => {
      const view = await new Promise<object>((ready, fail) =>
        setPose((posed = { key: newId(), keepsake, index, ready, fail })),
      );
      return services.rendering.capture(
        view,
        pixelsOf(keepsake.setup.style, keepsake.leaves[index]),
      );
    };

    setFailure(undefined);
    setProgress(0);
    const outcome = await runExport(
      {
        keepsake,
        output,
        signal,
        draw,
        pathOf: attachment => vault.pathOf(attachment),
        onProgress: setProgress,
        allowLong: durationMs =>
          confirm({
            title: t('exporting.longVideo', { length: clockFace(durationMs) }),
            message: t('exporting.longVideoHelp'),
            yes: t('exporting.save.video'),
          }),
      },
      services,
    );
    running.current = undefined;
    setFailure(outcome);
    setPose(undefined);
    setProgress(undefined);
  };

  return {
    progress,
    pose,
    failure,
    start,
    cancel: () => running.current?.abort(),
    dismiss: () => setFailure(undefined),
  };
}
