// The bar that rides on the keyboard, with any notes above it.
import React, { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gap, hue } from '../../constants/tokens';
import { useAttaching } from '../../hooks/useAttaching';
import { useDictationLanguage } from '../../hooks/useDictationLanguage';
import type { Editing } from '../../hooks/useEditing';
import { useView } from '../../hooks/useView';
import { DockBar } from '../common/DockBar';
import { Notice } from '../common/Notice';
import { RoundButton } from '../common/RoundButton';
import { AttachSheet } from '../media/AttachSheet';
import { AttachStatus } from '../media/AttachStatus';
import { RecorderBar } from '../media/RecorderBar';
import { DictationNote } from './DictationNote';
import { DictationStatus } from './DictationStatus';
import { LanguageSwitch } from './LanguageSwitch';
import { MicButton } from './MicButton';

interface Props extends Editing {
  /** Start listening as soon as the language is known. */
  listen: boolean;
}

export const EditorDock: React.FC<Props> = ({ draft, dictation, listen }) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const attaching = useAttaching(draft);
  const language = useDictationLanguage();
  const { locale } = language;
  const canUndo = useView(dictation, view => view.canUndo);
  const dictating = useView(dictation, view => view.phase !== 'idle');
  const tooLong = useView(draft, view => view.tooLong);
  const full = useView(dictation, view => view.trouble === 'full');

  const asked = useRef(listen);
  useEffect(() => {
    if (!locale) return;
    dictation.setLocale(locale);
    if (asked.current) dictation.start();
    asked.current = false;
  }, [dictation, locale]);

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={styles.dock}>
      {tooLong && !full && (
        <Notice text={t('editor.tooLong')} style={styles.note} />
      )}
      <DictationNote dictation={dictation} style={styles.note} />
      <AttachStatus attaching={attaching} />
      {attaching.isRecording ? (
        <RecorderBar attaching={attaching} />
      ) : (
        <DockBar>
          <RoundButton
            testID="attach"
            glyph="add"
            label={t('editor.attach')}
            onPress={attaching.sheet.show}
          />
          {canUndo && (
            <RoundButton
              testID="undo-phrase"
              glyph="arrow-undo"
              label={t('dictation.undo')}
              onPress={() => dictation.undo()}
            />
          )}
          <DictationStatus dictation={dictation} />
          <LanguageSwitch language={language} />
          {(locale !== undefined || dictating) && (
            <MicButton dictation={dictation} />
          )}
        </DockBar>
      )}
      <AttachSheet attaching={attaching} />
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  dock: { backgroundColor: hue.card },
  note: { marginHorizontal: gap.m, marginBottom: gap.s },
});
