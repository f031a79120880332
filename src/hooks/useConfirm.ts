import { useTranslation } from 'react-i18next';
import type { Question } from '../types/device';
import { useServices } from './runtime';

/** Asks a question whose other answer is Cancel. */
export function useConfirm(): (
  question: Omit<Question, 'no'>,
) => Promise<boolean> {
  const { dialogs } = useServices();
  const { t } = useTranslation();
  return question => dialogs.confirm({ ...question, no: t('common.cancel') });
}
