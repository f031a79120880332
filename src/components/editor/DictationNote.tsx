// Why dictation stopped, and how to mend it.
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ViewProps } from 'react-native';
import type { Dictation } from '../../dictation/dictation';
import { useServices } from '../../hooks/runtime';
import { useView } from '../../hooks/useView';
import { Notice } from '../common/Notice';

interface Props extends Pick<ViewProps, 'style'> {
  dictation: Dictation;
}

export const DictationNote: React.FC<Props> = ({ dictation, style }) => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const trouble = useView(dictation, view => view.trouble);
  const text = trouble && t(`dictation.trouble.${trouble}`);
  // The microphone is closed by now, so VoiceOver may speak.
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;

  const passing = trouble === 'interrupted' || trouble === 'failed';
  const action = passing
    ? { label: t('dictation.again'), onPress: () => dictation.start() }
    : { label: t('common.openSettings'), onPress: permissions.openSettings };
  return (
    <Notice
      testID="dictation-note"
      text={text}
      action={trouble === 'full' ? undefined : action}
      onDismiss={() => dictation.dismissTrouble()}
      style={style}
    />
  );
};
